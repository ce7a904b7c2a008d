import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { calculateBoxScore, type BoxScoreRow } from '@domain/games/boxScore';
import { getTeamScore } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';
import { getSportConfig, type StatType } from '@domain/sports';
import { Avatar, Card, Text, Touchable } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { applyOpacity, createThemedStyles, sizes, spacing, type TextVariant } from '@ui/shared/theme';

const CELL_WIDTH = 38;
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
      align="right"
      style={{ minWidth: CELL_WIDTH * fontScale }}
    >
      {children}
    </Text>
  );
}

function PlayerRow({
  row: { player, points, statCounts },
  columns,
}: {
  row: BoxScoreRow;
  columns: StatType[];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { user } = player;
  const name = getPlayerName(player);
  const statLabels = columns
    .filter(({ key }) => key in statCounts)
    .map(({ key, label }) => `${label} ${statCounts[key]}`);
  const label = [name, `${t('summary.boxScore.points')} ${points}`, ...statLabels].join(', ');

  const content = (
    <>
      <View style={styles.name}>
        <Avatar name={name} url={user?.avatarUrl} size={28} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.nameText}>
          {name}
        </Text>
      </View>
      <Cell variant="tableCellStrong">{points}</Cell>
      {columns.map(({ key }) => (
        <Cell key={key} variant="tableCell">
          {statCounts[key] ?? 0}
        </Cell>
      ))}
    </>
  );

  if (!user) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
      style={[styles.row, user.id === userId && styles.ownRow]}
    >
      {content}
    </Touchable>
  );
}

/** One team's table, highest scorer first. It scrolls sideways when the stats do not fit. */
export function BoxScore({ game, team }: { game: Game; team: Team }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = listColumns(game);
  const rows = calculateBoxScore(game)
    .filter(row => row.player.team === team)
    .sort((first, second) => second.points - first.points);
  const uncreditedPoints = rows.reduce((remainder, row) => remainder - row.points, getTeamScore(game, team));
  return (
    <Card style={styles.card}>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.table}>
        <View style={[styles.row, styles.headerRow]}>
          <View style={styles.name}>
            <Text role="heading" variant="label" color={TEAM_COLORS[team]}>
              {t(`common.teams.${team}`)}
            </Text>
          </View>
          <Cell variant="label">{t('summary.boxScore.pointsAbbreviation')}</Cell>
          {columns.map(({ key, abbreviation }) => (
            <Cell key={key} variant="label">
              {abbreviation}
            </Cell>
          ))}
        </View>
        {rows.map(row => (
          <PlayerRow key={row.player.id} row={row} columns={columns} />
        ))}
        {uncreditedPoints > 0 && (
          <View accessible style={styles.row}>
            <View style={styles.name}>
              <Text variant="secondary" color="textSecondary">
                {t('summary.boxScore.uncredited')}
              </Text>
            </View>
            <Cell variant="tableCellStrong">{uncreditedPoints}</Cell>
            {columns.map(({ key }) => (
              <Cell key={key} variant="tableCell">
                {''}
              </Cell>
            ))}
          </View>
        )}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  table: { flexDirection: 'column', minWidth: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  headerRow: { minHeight: 40, borderTopWidth: 0 },
  ownRow: { backgroundColor: applyOpacity(colors.primary, 0.08) },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, width: 132, flexGrow: 1 },
  nameText: { flexShrink: 1 },
}));
