import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannels, useOrphanedChannelIds } from '@data/chat/queries';
import { useRuns } from '@data/runs/queries';
import { useReceivedInvites, useSquads } from '@data/squads/queries';
import { sortSquadsByActivity } from '@domain/squads/activity';
import { Button, QueryList, Row, Screen, SectionHeader, Skeleton, StateView, TabHeader } from '@ui/shared/components';
import { mdiAccountGroup, mdiPlus } from '@ui/shared/generated/icons';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { OrphanedMessagesCard } from '../components/OrphanedMessagesCard';
import { ReceivedInviteCard } from '../components/ReceivedInviteCard';
import { SquadCard } from '../components/SquadCard';

function CreateButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon={mdiPlus}
      label={t(isCompact ? 'squads.list.createShort' : 'squads.list.create')}
      accessibilityLabel={t(isCompact ? 'squads.editor.createTitle' : 'squads.list.create')}
      isCompact={isCompact}
      onPress={() => navigation.navigate('SquadEditor')}
    />
  );
}

function JoinButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      label={t(isCompact ? 'squads.list.joinShort' : 'squads.list.join')}
      accessibilityLabel={t('squads.list.join')}
      isCompact={isCompact}
      onPress={() => navigation.navigate('JoinSquad')}
    />
  );
}

export function SquadsScreen(): ReactNode {
  const { t } = useTranslation();
  const squadsQuery = useSquads();
  const channelsQuery = useChannels();
  const invitesQuery = useReceivedInvites();
  const runsQuery = useRuns({ filter: 'upcoming' });
  const orphanedChannelIds = useOrphanedChannelIds();
  const now = useCurrentTime();
  const isNarrow = useIsNarrowLayout();
  const activities = squadsQuery.data && sortSquadsByActivity(squadsQuery.data, channelsQuery.data ?? []);
  const invites = invitesQuery.data ?? [];
  const hasInvites = invites.length > 0;
  const hasOrphanedMessages = orphanedChannelIds.length > 0;
  const isEmpty = activities?.length === 0 && !hasInvites;

  const headerActions = (
    <Row gap="sm">
      <JoinButton isCompact />
      <CreateButton isCompact />
    </Row>
  );
  const footerActions = (
    <>
      <CreateButton />
      <JoinButton />
    </>
  );
  const listHeader = (
    <>
      {orphanedChannelIds.map(channelId => (
        <OrphanedMessagesCard key={channelId} channelId={channelId} />
      ))}
      {hasInvites && (
        <>
          <SectionHeader title={t('squads.receivedInvites.title')} />
          {invites.map(invite => (
            <ReceivedInviteCard key={invite.squad.id} invite={invite} />
          ))}
          <SectionHeader title={t('squads.list.title')} />
        </>
      )}
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Squads')} actions={!isEmpty && headerActions} />}
      footer={isEmpty && footerActions}
    >
      <QueryList
        query={{ ...squadsQuery, data: activities }}
        otherQueries={[channelsQuery, invitesQuery, runsQuery]}
        layout="plain"
        getKey={({ squad }) => squad.id}
        renderItem={activity => <SquadCard activity={activity} now={now} />}
        header={(hasInvites || hasOrphanedMessages) && listHeader}
        skeleton={<Skeleton cardHeights={[76]} rowCount={2} />}
        emptyState={
          <StateView
            icon={mdiAccountGroup}
            title={t('squads.list.emptyTitle')}
            message={t('squads.list.emptyMessage')}
            isCompact={hasInvites || (hasOrphanedMessages && isNarrow)}
          />
        }
      />
    </Screen>
  );
}
