import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from 'i18next';
import { useSession } from '@data/session/contexts';
import { calculateTeamBoxScore, hasPlayerStats, type BoxScoreRow, type TeamBoxScore } from '@domain/games/boxScore';
import type { Game, GamePlayer, Team } from '@domain/generated/api';
import type { StatType } from '@domain/sports';
import { Avatar, Card, Column, Row, Text, Touchable } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';
import { useBoxScoreRowStyle } from '../hooks/useBoxScoreRowStyle';
import { BoxScoreStats } from './BoxScoreStats';

/** Gives screen readers a whole row: "Ana Bell, Points 2, Rebound 1". */
function formatRowLabel(name: string, { points, statCounts }: TeamBoxScore['total'], columns: StatType[]): string {
  const statLabels = columns
    .filter(({ key }) => statCounts[key])
    .map(({ key, label }) => `${label} ${statCounts[key]}`);
  return [name, `${t('summary.boxScore.points')} ${points}`, ...statLabels].join(', ');
}

interface PlayerCellProps {
  player: GamePlayer;
  label: string;
  isHost: boolean;
}

/** Opens a user's profile. For the host, a named guest leads to the screen that offers them their games. */
function PlayerCell({ player, label, isHost }: PlayerCellProps): ReactNode {
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const style = [useBoxScoreRowStyle().getRowStyle(player), styles.nameCell];
  const { user, guestName } = player;
  const name = getPlayerName(player);

  const content = (
    <>
      {!isNarrowLayout && <Avatar name={name} url={user?.avatarUrl} size={28} />}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </>
  );

  return user || (isHost && guestName !== null) ? (
    <Touchable
      role="button"
      label={label}
      onPress={() => (user ? navigation.push('PlayerProfile', { userId: user.id }) : navigation.push('Guests'))}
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

/** The name cell of a row that belongs to the whole team. */
function TeamCell({ title, accessibilityLabel }: { title: string; accessibilityLabel: string }): ReactNode {
  const { getRowStyle } = useBoxScoreRowStyle();
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={[getRowStyle(), styles.nameCell]}>
      <Text variant="secondaryStrong" color="textSecondary" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

/** One team's table. The names stay in place while the stats scroll sideways. Without stats it is a list of names. */
export function BoxScore({ game, team }: { game: Game; team: Team }): ReactNode {
  const { headerStyle } = useBoxScoreRowStyle();
  const isHost = useSession().userId === game.hostId;
  const hasStats = hasPlayerStats(game);
  const boxScore = calculateTeamBoxScore(game, team);
  const { rows, columns, uncreditedPoints, total } = boxScore;
  const uncreditedTitle = t('summary.boxScore.uncredited');
  const totalTitle = t('summary.boxScore.total');

  function formatPlayerLabel(row: BoxScoreRow): string {
    const name = getPlayerName(row.player);
    return hasStats ? formatRowLabel(name, row, columns) : name;
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fill>
          <View style={[headerStyle, styles.nameCell]}>
            <Text role="heading" variant="label" color={TEAM_COLORS[team]}>
              {t(`common.teams.${team}`)}
            </Text>
          </View>
          {rows.map(row => (
            <PlayerCell key={row.player.id} player={row.player} label={formatPlayerLabel(row)} isHost={isHost} />
          ))}
          {hasStats && uncreditedPoints > 0 && (
            <TeamCell title={uncreditedTitle} accessibilityLabel={`${uncreditedTitle} ${uncreditedPoints}`} />
          )}
          {hasStats && rows.length > 1 && (
            <TeamCell title={totalTitle} accessibilityLabel={formatRowLabel(totalTitle, total, columns)} />
          )}
        </Column>
        {hasStats && <BoxScoreStats {...boxScore} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  nameCell: { gap: spacing.sm, paddingLeft: spacing.lg },
  name: { flex: 1 },
});
