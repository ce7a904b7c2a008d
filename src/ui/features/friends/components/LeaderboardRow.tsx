import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { LeaderboardEntry } from '@domain/generated/api';
import type { RankedEntry } from '@domain/leaderboard';
import { CardRow, SectionHeader, Text, UserRow } from '@ui/shared/components';
import { formatRecord } from '@ui/shared/format/stats';
import { RecordTableHeader, RecordTableRow } from '@ui/shared/stats/RecordTable';
import { describeRecord } from '@ui/shared/stats/recordText';
import { spacing } from '@ui/shared/theme';

/** `index` and `rowCount` refer to the row's own section, whose first row also draws the section's header. */
interface RowProps<Entry> {
  entry: Entry;
  index: number;
  rowCount: number;
}

export function RankedRow({ entry, index, rowCount }: RowProps<RankedEntry>): ReactNode {
  return (
    <>
      {index === 0 && (
        <CardRow index={0} rowCount={rowCount + 1}>
          <RecordTableHeader />
        </CardRow>
      )}
      <CardRow index={index + 1} rowCount={rowCount + 1}>
        <RecordTableRow rank={entry.rank} user={entry.user} record={entry} sortColumn="winPercentage" />
      </CardRow>
    </>
  );
}

export function UnrankedRow({ entry, index, rowCount }: RowProps<LeaderboardEntry>): ReactNode {
  const { t } = useTranslation();
  const missingGames = t('friends.leaderboard.missingGames', { count: entry.missingGameCount });
  return (
    <>
      {index === 0 && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t('friends.leaderboard.unrankedTitle')} />
        </View>
      )}
      <CardRow index={index} rowCount={rowCount}>
        <UserRow
          user={entry.user}
          subtitle={missingGames}
          accessibilityLabel={`${entry.user.displayName}, ${describeRecord(entry)}, ${missingGames}`}
          trailing={
            <Text variant="tableCell" color="textSecondary">
              {formatRecord(entry)}
            </Text>
          }
        />
      </CardRow>
    </>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingVertical: spacing.md } });
