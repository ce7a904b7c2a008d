import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from 'i18next';
import { getStatAverage, listFeaturedStatKeys } from '@domain/career';
import { findStatType } from '@domain/games/statTypes';
import type { CareerSplit } from '@domain/generated/api';
import { Card, Column, ProgressBar, Row, StatGroup, Text, TextButton } from '@ui/shared/components';
import { formatDecimal, formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { RecentForm } from '@ui/shared/stats/RecentForm';
import { spacing } from '@ui/shared/theme';
import { formatAveragesCaption } from '../careerText';
import { AveragesSheet } from './AveragesSheet';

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
      <StatGroup variant="stat" stats={averages} />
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
});
