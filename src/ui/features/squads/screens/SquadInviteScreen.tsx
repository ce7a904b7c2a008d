import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSentInvites } from '@data/squads/queries';
import type { Squad } from '@domain/generated/api';
import { Button, Screen, ScreenHeader, Tabs, type Tab } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { InviteCodeTab } from '../components/InviteCodeTab';
import { InvitePlayersTab } from '../components/InvitePlayersTab';
import { PendingInvitesTab } from '../components/PendingInvitesTab';
import { SquadBoundary } from '../components/SquadBoundary';
import { useShareInviteButton } from '../hooks/useShareInviteButton';

type InviteTab = 'code' | 'players' | 'pending';

function ShareInviteButton({ squad }: { squad: Squad }): ReactNode {
  return <Button {...useShareInviteButton(squad)} />;
}

export function SquadInviteScreen({ route }: ScreenProps<'SquadInvite'>): ReactNode {
  const { t } = useTranslation();
  const { squadId } = route.params;
  const [selectedTab, setSelectedTab] = useState<InviteTab>('code');
  const pendingCount = useSentInvites(squadId).data?.length;
  const tabs: Tab<InviteTab>[] = [
    { key: 'code', label: t('squads.invite.tabs.code') },
    { key: 'players', label: t('squads.invite.tabs.players') },
    { key: 'pending', label: t('squads.invite.tabs.pending'), count: pendingCount },
  ];

  return (
    <SquadBoundary squadId={squadId}>
      {squad => (
        <Screen
          header={
            <>
              <ScreenHeader title={t('squads.invite.title')} />
              <Tabs tabs={tabs} selectedKey={selectedTab} onSelect={setSelectedTab} />
            </>
          }
          footer={selectedTab === 'code' && <ShareInviteButton squad={squad} />}
        >
          {selectedTab === 'code' && <InviteCodeTab squad={squad} />}
          {selectedTab === 'players' && <InvitePlayersTab squad={squad} />}
          {selectedTab === 'pending' && (
            <PendingInvitesTab squad={squad} onFindPlayers={() => setSelectedTab('players')} />
          )}
        </Screen>
      )}
    </SquadBoundary>
  );
}
