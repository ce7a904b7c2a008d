import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from 'i18next';
import { getStatAverage, listFeaturedStatKeys, POINTS_STAT_KEY } from '@domain/career';
import { findStatType } from '@domain/games/statTypes';
import type { CareerSplit } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Card, CardList, Column, ProgressBar, Row, Sheet, StatRow, Text, TextButton } from '@ui/shared/components';
import { formatDecimal, formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { RecentForm } from '@ui/shared/stats/RecentForm';
import { spacing } from '@ui/shared/theme';
import { formatStatName } from '../formatStatName';

function hasExcludedGames(split: CareerSplit): boolean {
  return split.averagedGameCount < split.gameCount;
}

function formatAveragesCaption(split: CareerSplit): string {
  return hasExcludedGames(split)
    ? t('profile.career.perGameFrom', { count: split.averagedGameCount })
    : t('profile.career.perGame');
}

function AveragesSheet({ split, onClose }: { split: CareerSplit; onClose: () => void }): ReactNode {
  const { label, statTypes } = getSportConfig(split.sport);
  const statKeys = [POINTS_STAT_KEY, ...statTypes.map(statType => statType.key)];
  return (
    <Sheet title={t('profile.career.averagesTitle', { sport: label })} onClose={onClose}>
      <Text color="textSecondary">{formatAveragesCaption(split)}</Text>
      <CardList>
        {statKeys.map(statKey => (
          <Row key={statKey} accessible justify="space-between" style={styles.averageRow}>
            <Text>{formatStatName(statKey)}</Text>
            <Text variant="tableCellStrong">{formatDecimal(getStatAverage(split, statKey))}</Text>
          </Row>
        ))}
      </CardList>
      {hasExcludedGames(split) && (
        <Text variant="secondary" color="textSecondary">
          {t('profile.career.excludedGames')}
        </Text>
      )}
    </Sheet>
  );
}

export function CareerSplitCard({ split }: { split: CareerSplit }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const averages = listFeaturedStatKeys(split.sport).map(statKey => ({
    label: findStatType(split.sport, statKey)?.abbreviation ?? t('profile.career.pointsAbbreviation'),
    value: formatDecimal(getStatAverage(split, statKey)),
  }));
  return (
    <Card style={styles.card}>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="statLarge">{formatPercentage(split.winPercentage)}</Text>
          <RecentForm outcomes={split.recentOutcomes} />
        </Row>
        <Text variant="secondary" color="textSecondary">
          {formatRecord(split)} · {t('common.gameCount', { count: split.gameCount })}
        </Text>
      </Column>
      <ProgressBar fraction={(split.winPercentage ?? 0) / 100} />
      <StatRow variant="stat" stats={averages} />
      <Row gap="md" style={styles.footer}>
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          {formatAveragesCaption(split)}
        </Text>
        <TextButton label={t('profile.career.allAverages')} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && <AveragesSheet split={split} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xxs },
  footer: { marginTop: -spacing.md },
  caption: { flex: 1 },
  averageRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
});
