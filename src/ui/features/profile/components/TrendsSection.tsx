import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareer, useCareerInsights } from '@data/stats/queries';
import type { CareerInsights, Sport, Streak } from '@domain/generated/api';
import { CardList, QueryContent, Row, SectionHeader, Skeleton, SportChips, Text, UserRow } from '@ui/shared/components';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { mdiFire, mdiPulse } from '@ui/shared/generated/icons';
import { describeRecord } from '@ui/shared/stats/recordText';
import { PersonalBests } from './PersonalBests';
import { StatTile } from './StatTile';
import { WinPercentageChart } from './WinPercentageChart';

function Streaks({ insights }: { insights: CareerInsights }): ReactNode {
  const { t } = useTranslation();

  function formatStreak(streak: Streak | null): string {
    return streak ? t(`profile.trends.streaks.${streak.outcome}`, { count: streak.gameCount }) : t('common.noValue');
  }

  return (
    <Row wrap gap="md" align="stretch">
      <StatTile
        label={t('profile.trends.currentStreak')}
        value={formatStreak(insights.currentStreak)}
        icon={mdiPulse}
        iconColor={insights.currentStreak?.outcome === 'loss' ? 'danger' : 'primary'}
      />
      <StatTile
        label={t('profile.trends.longestStreak')}
        value={formatStreak(insights.longestWinStreak)}
        icon={mdiFire}
        iconColor="warning"
      />
    </Row>
  );
}

function BestTeammate({ user, record }: NonNullable<CareerInsights['bestTeammate']>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.trends.bestTeammate')} />
      <CardList>
        <UserRow
          user={user}
          subtitle={t('profile.trends.together', { record: formatRecord(record) })}
          accessibilityLabel={`${user.displayName}, ${describeRecord(record)}`}
          trailing={<Text variant="stat">{formatPercentage(record.winPercentage)}</Text>}
        />
      </CardList>
    </>
  );
}

/** Renders nothing until the player has a game. */
export function TrendsSection({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const sports = useCareer(userId).data?.splits.map(split => split.sport) ?? [];
  // An edit can remove the only game of the chosen sport.
  const selectedSport = sports.find(sport => sport === chosenSport) ?? null;
  const insightsQuery = useCareerInsights(userId, selectedSport);
  if (sports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('profile.trends.title')} />
      {sports.length > 1 && (
        <SportChips
          sports={sports}
          selectedSport={selectedSport}
          onSelect={setChosenSport}
          onSelectAll={() => setChosenSport(null)}
        />
      )}
      <QueryContent query={insightsQuery} skeleton={<Skeleton cardHeights={[84, 262]} rowCount={4} />} isCompact>
        {insights => (
          <>
            <Streaks insights={insights} />
            <WinPercentageChart points={insights.winPercentageHistory} />
            <PersonalBests personalBests={insights.personalBests} />
            {insights.bestTeammate && <BestTeammate {...insights.bestTeammate} />}
          </>
        )}
      </QueryContent>
    </>
  );
}
