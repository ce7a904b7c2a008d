import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { calculateBoxScore, type BoxScoreRow } from '@domain/games/boxScore';
import { getTeamScore } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';
import { getSportConfig, type StatType } from '@domain/sports';
import { Avatar, Card, Row, Text, Touchable } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { applyOpacity, createThemedStyles, sizes, spacing, type TextVariant } from '@ui/shared/theme';

const CELL_WIDTH = 38;
const MIN_ROW_HEIGHT = 46;
/** One line of text with its padding, at the default text size. */
const TEXT_ROW_HEIGHT = 28;
const MIN_STAT_COLUMN_COUNT = 3;

/** The sport's leading non-scoring stats, and every other stat that occurred in `game`. */
function listColumns({ sport, events }: Game): StatType[] {
  const { statTypes } = getSportConfig(sport);
  const recordedKeys = new Set(events.map(event => event.statKey));
  const orderedStatTypes = [
    ...statTypes.filter(({ points }) => points === 0),
    ...statTypes.filter(({ points }) => points > 0),
  ];
  return orderedStatTypes.filter(({ key }, index) => index < MIN_STAT_COLUMN_COUNT || recordedKeys.has(key));
}

function Cell({ variant, children }: { variant: TextVariant; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant={variant}
      color={variant === 'tableCellStrong' ? 'text' : 'textSecondary'}
      align="center"
      style={{ minWidth: CELL_WIDTH * fontScale }}
    >
      {children}
    </Text>
  );
}

interface NameCellProps {
  row: BoxScoreRow;
  columns: StatType[];
  style: StyleProp<ViewStyle>;
}

/** Its label gives screen readers the whole row. */
function NameCell({ row: { player, points, statCounts }, columns, style }: NameCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { user } = player;
  const name = getPlayerName(player);
  const statLabels = columns
    .filter(({ key }) => key in statCounts)
    .map(({ key, label }) => `${label} ${statCounts[key]}`);
  const label = [name, `${t('summary.boxScore.points')} ${points}`, ...statLabels].join(', ');

  const content = (
    <>
      {!isNarrowLayout && <Avatar name={name} url={user?.avatarUrl} size={28} />}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </>
  );

  return user ? (
    <Touchable
      role="button"
      label={label}
      onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

function useRowStyle(): (row?: BoxScoreRow) => StyleProp<ViewStyle> {
  const styles = useStyles();
  const { userId } = useSession();
  const height = Math.max(MIN_ROW_HEIGHT, TEXT_ROW_HEIGHT * useWindowDimensions().fontScale);
  return row => [styles.row, { height }, row?.player.user?.id === userId && styles.ownRow];
}

interface Table {
  rows: BoxScoreRow[];
  columns: StatType[];
  uncreditedPoints: number;
}

function NameColumn({ team, rows, columns, uncreditedPoints }: Table & { team: Team }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getRowStyle = useRowStyle();
  const uncreditedLabel = t('summary.boxScore.uncredited');
  return (
    <View style={styles.nameColumn}>
      <View style={[getRowStyle(), styles.nameCell, styles.headerRow]}>
        <Text role="heading" variant="label" color={TEAM_COLORS[team]}>
          {t(`common.teams.${team}`)}
        </Text>
      </View>
      {rows.map(row => (
        <NameCell key={row.player.id} row={row} columns={columns} style={[getRowStyle(row), styles.nameCell]} />
      ))}
      {uncreditedPoints > 0 && (
        <View
          accessible
          role="group"
          aria-label={`${uncreditedLabel} ${uncreditedPoints}`}
          style={[getRowStyle(), styles.nameCell]}
        >
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {uncreditedLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

function StatColumns({ rows, columns, uncreditedPoints }: Table): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getRowStyle = useRowStyle();
  return (
    <ScrollView horizontal bounces={false} persistentScrollbar style={styles.statColumns}>
      <View aria-hidden>
        <View style={[getRowStyle(), styles.statCells, styles.headerRow]}>
          <Cell variant="label">{t('summary.boxScore.pointsAbbreviation')}</Cell>
          {columns.map(({ key, abbreviation }) => (
            <Cell key={key} variant="label">
              {abbreviation}
            </Cell>
          ))}
        </View>
        {rows.map(row => (
          <View key={row.player.id} style={[getRowStyle(row), styles.statCells]}>
            <Cell variant="tableCellStrong">{row.points}</Cell>
            {columns.map(({ key }) => (
              <Cell key={key} variant="tableCell">
                {row.statCounts[key] ?? 0}
              </Cell>
            ))}
          </View>
        ))}
        {uncreditedPoints > 0 && (
          <View style={getRowStyle()}>
            <Cell variant="tableCellStrong">{uncreditedPoints}</Cell>
          </View>
        )}
      </View>
    </ScrollView>
  );
}

/** One team's table, highest scorer first. The names stay in place while the stats scroll sideways. */
export function BoxScore({ game, team }: { game: Game; team: Team }): ReactNode {
  const styles = useStyles();
  const rows = calculateBoxScore(game)
    .filter(row => row.player.team === team)
    .sort((first, second) => second.points - first.points);
  const uncreditedPoints = rows.reduce((remainder, row) => remainder - row.points, getTeamScore(game, team));
  const table = { rows, columns: listColumns(game), uncreditedPoints };
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <NameColumn team={team} {...table} />
        <StatColumns {...table} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  nameColumn: { flex: 1 },
  statColumns: { flexGrow: 0, maxWidth: '48%' },
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: sizes.border, borderColor: colors.border },
  headerRow: { borderTopWidth: 0 },
  ownRow: { backgroundColor: applyOpacity(colors.primary, 0.08) },
  nameCell: { gap: spacing.sm, paddingLeft: spacing.lg },
  statCells: { paddingRight: spacing.sm },
  name: { flex: 1 },
}));
