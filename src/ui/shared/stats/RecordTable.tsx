import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { UserSummary, WinLossRecord } from '@domain/generated/api';
import { Avatar, Row, Text, Touchable } from '../components';
import { formatDecimal } from '../format/stats';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { createThemedStyles, getTint, spacing } from '../theme';
import { describeRecord } from './recordText';

/** Widths are for a font scale of 1. Under larger text, the numbers wrap to their own line. */
const MIN_PLAYER_WIDTH = 110;
const COLUMNS = [
  { key: 'winCount', width: 26 },
  { key: 'lossCount', width: 34 },
  { key: 'winPercentage', width: 48 },
  { key: 'gameCount', width: 36 },
] as const;

/** The largest scale at which the columns fit the narrowest phone. */
const MAX_WIDTH_SCALE = 1.8;

function useWidthScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
}

export function RecordTableHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const widthScale = useWidthScale();
  return (
    <Row aria-hidden style={[styles.row, styles.header]}>
      <Text variant="label" color="textSecondary" style={[styles.player, { flexBasis: MIN_PLAYER_WIDTH * widthScale }]}>
        {t('profile.table.player')}
      </Text>
      <Row>
        {COLUMNS.map(({ key, width }) => (
          <Text key={key} variant="label" color="textSecondary" align="right" style={{ minWidth: width * widthScale }}>
            {t(`profile.table.${key}`)}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

interface RecordTableRowProps {
  rank: number;
  /** Null for a deleted user. */
  user: UserSummary | null;
  record: WinLossRecord;
  /** The column that orders the table, which is drawn in bold. */
  sortColumn: 'winCount' | 'winPercentage';
}

export function RecordTableRow({ rank, user, record, sortColumn }: RecordTableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const widthScale = useWidthScale();
  const isNarrow = useIsNarrowLayout();
  const name = user?.displayName ?? t('games.formerPlayer');
  return (
    <Touchable
      role="button"
      label={t('profile.table.row', { rank, name, record: describeRecord(record) })}
      disabled={!user}
      onPress={() => user && navigation.push('PlayerProfile', { userId: user.id })}
      style={user?.id === userId && styles.ownRow}
    >
      <Row style={styles.row}>
        <Row gap="sm" style={[styles.player, { flexBasis: MIN_PLAYER_WIDTH * widthScale }]}>
          <Text variant="tableCell" color="textSecondary" align="center" style={styles.rank}>
            {rank}
          </Text>
          {!isNarrow && <Avatar name={name} url={user?.avatarUrl} size={28} />}
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
        </Row>
        <Row>
          {COLUMNS.map(({ key, width }) => (
            <Text
              key={key}
              variant={key === sortColumn ? 'tableCellStrong' : 'tableCell'}
              color={key === sortColumn ? 'text' : 'textSecondary'}
              align="right"
              style={[styles.cell, { minWidth: width * widthScale }]}
            >
              {key === 'winPercentage' ? formatDecimal(record[key]) : record[key]}
            </Text>
          ))}
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  header: { paddingVertical: spacing.md },
  ownRow: { backgroundColor: getTint(colors.primary) },
  player: { flexGrow: 1 },
  rank: { minWidth: 18 },
  name: { flex: 1, minWidth: 0 },
  cell: { paddingLeft: spacing.xs + spacing.xxs },
}));
