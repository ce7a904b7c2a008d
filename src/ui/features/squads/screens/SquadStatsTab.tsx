import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquadStats } from '@data/squads/queries';
import type { Sport, SquadStats } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import {
  Card,
  getVisibleData,
  QueryList,
  SectionHeader,
  Skeleton,
  SportChips,
  StateView,
  StatGroup,
  Text,
} from '@ui/shared/components';
import { mdiAccountGroupOutline, mdiChartBar, mdiFire, mdiPlay } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { ContributorRow } from '../components/ContributorRow';
import { TopScorerCard } from '../components/TopScorerCard';

const { minTopScorerGameCount } = LIMITS.squad;

function StatsSummary({
  squadId,
  stats,
  sport,
}: {
  squadId: string;
  stats: SquadStats;
  sport: Sport | null;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const [mostPlayedSport] = stats.sports;
  return (
    <>
      {stats.topScorer ? (
        <TopScorerCard topScorer={stats.topScorer} sport={sport ?? mostPlayedSport} />
      ) : (
        <StateView
          isCompact
          icon={mdiFire}
          title={t('squads.stats.noTopScorerTitle')}
          message={t('squads.stats.noTopScorerMessage', { count: minTopScorerGameCount })}
        />
      )}
      <Card>
        <StatGroup
          stats={[
            {
              label: t('squads.stats.games', { count: stats.gameCount }),
              value: stats.gameCount.toLocaleString(i18n.language),
            },
            { label: t('squads.stats.maxWinCount'), value: stats.maxWinCount.toLocaleString(i18n.language) },
            {
              label: t('squads.stats.points', { count: stats.totalPoints }),
              value: stats.totalPoints.toLocaleString(i18n.language),
            },
          ]}
        />
      </Card>
      <SectionHeader
        title={t('squads.stats.contributors')}
        action={{ label: t('squads.stats.gameLog'), onPress: () => navigation.push('GameLog', { squadId }) }}
      />
    </>
  );
}

function EmptyStats({ squadId, hasGames }: { squadId: string; hasGames: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (hasGames) {
    return (
      <StateView
        isCompact
        icon={mdiAccountGroupOutline}
        title={t('squads.stats.noContributorsTitle')}
        message={t('squads.stats.noContributorsMessage')}
      />
    );
  }
  return (
    <StateView
      icon={mdiChartBar}
      title={t('squads.stats.emptyTitle')}
      message={t('squads.stats.emptyMessage')}
      action={{
        label: t('squads.stats.startGame'),
        icon: mdiPlay,
        onPress: () => navigation.navigate('StartGame', { squadId }),
      }}
    />
  );
}

export function SquadStatsTab({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const [selectedSport, setSelectedSport] = useState<Sport | null>(null);
  // The unfiltered query keeps the chips on screen while one sport loads.
  const sports = useSquadStats(squadId, null).data?.sports ?? [];
  const sport = sports.find(playedSport => playedSport === selectedSport) ?? null;
  const statsQuery = useSquadStats(squadId, sport);
  const stats = getVisibleData(statsQuery);
  const hasGames = stats !== undefined && stats.gameCount > 0;

  return (
    <QueryList
      query={{ ...statsQuery, data: stats?.contributors }}
      getKey={contributor => contributor.user.id}
      header={
        <>
          {sports.length > 1 && (
            <SportChips
              sports={sports}
              selectedSport={sport}
              onSelect={setSelectedSport}
              onSelectAll={() => setSelectedSport(null)}
            />
          )}
          {hasGames && <StatsSummary squadId={squadId} stats={stats} sport={sport} />}
        </>
      }
      renderItem={contributor => (
        <ContributorRow contributor={contributor} maxPointsPerGame={stats?.topScorer?.pointsPerGame ?? 0} />
      )}
      footer={
        <Text variant="secondary" color="textSecondary" align="center">
          {t('squads.stats.footnote', { count: minTopScorerGameCount })}
        </Text>
      }
      emptyState={<EmptyStats squadId={squadId} hasGames={hasGames} />}
      skeleton={<Skeleton cardHeights={[98, 86]} rowCount={5} />}
    />
  );
}
