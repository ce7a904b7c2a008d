import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveSeason, useEndedSeasons } from '@data/seasons/queries';
import { useSquad } from '@data/squads/queries';
import { Button, getVisibleData, QueryFallback, ScrollContent, Skeleton, StateView } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { mdiCrown, mdiFlagCheckered, mdiTrophyOutline } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { PastSeasons } from '../components/PastSeasons';
import { StandingsList } from '../components/StandingsList';

export function SquadSeasonsTab({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const role = useSquad(squadId).data?.role ?? 'member';
  const activeQuery = useActiveSeason(squadId);
  const endedQuery = useEndedSeasons(squadId);
  const season = getVisibleData(activeQuery);
  const isAdmin = role === 'admin';

  if (season === undefined) {
    return (
      <ScrollContent>
        <QueryFallback query={activeQuery} skeleton={<Skeleton cardHeights={[102]} rowCount={5} />} />
      </ScrollContent>
    );
  }

  if (season === null) {
    const startAction = {
      label: t('seasons.editor.start'),
      onPress: () => navigation.navigate('SeasonEditor', { squadId }),
    };
    return (
      <ScrollContent queries={[activeQuery, endedQuery]}>
        <StateView
          icon={mdiTrophyOutline}
          title={t('seasons.noSeason.title')}
          message={t(`seasons.noSeason.${role}`)}
          action={isAdmin ? { ...startAction, variant: 'primary' } : undefined}
          isCompact={endedQuery.data?.length !== 0}
        />
        <PastSeasons query={endedQuery} />
      </ScrollContent>
    );
  }

  const isOverdue = season.progress?.phase === 'overdue';
  const endAction = {
    label: t('seasons.end.action'),
    icon: isNarrow ? undefined : mdiCrown,
    onPress: () => navigation.navigate('EndSeason', { seasonId: season.id }),
  };
  return (
    <StandingsList
      season={season}
      query={activeQuery}
      otherQueries={[endedQuery]}
      startsCollapsed
      onEditSeason={isAdmin ? () => navigation.navigate('SeasonEditor', { squadId, seasonId: season.id }) : undefined}
      notice={
        isOverdue && (
          <StateView
            isCompact
            icon={mdiFlagCheckered}
            iconColor="warning"
            title={t(`seasons.overdue.${role}Title`)}
            message={t(`seasons.overdue.${role}Message`, { date: formatDate(season.endsOn) })}
            action={isAdmin ? { ...endAction, variant: 'pro' } : undefined}
          />
        )
      }
      footer={
        <>
          {isAdmin && !isOverdue && <Button variant="secondary" iconColor="warning" {...endAction} />}
          <PastSeasons query={endedQuery} />
        </>
      }
    />
  );
}
