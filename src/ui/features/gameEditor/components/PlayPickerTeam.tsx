import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game, GamePlayer, Team } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Avatar, Column, Row, Text, Touchable } from '@ui/shared/components';
import { getPlayerName, getShortPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { createThemedStyles, getTint, radius, spacing, useTheme } from '@ui/shared/theme';

interface PlayPickerTeamProps {
  game: Game;
  team: Team;
  onSelectPlayer: (player: GamePlayer) => void;
  onSelectPoints: (points: number) => void;
}

/** One team's column, in the order of the scoreboard: its point buttons above its players. */
export function PlayPickerTeam({ game, team, onSelectPlayer, onSelectPoints }: PlayPickerTeamProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const color = TEAM_COLORS[team];
  const teamName = t(`common.teams.${team}`);

  function renderPlayer(player: GamePlayer): ReactNode {
    const shortName = getShortPlayerName(player, game.players);
    return (
      <Touchable
        key={player.id}
        role="button"
        label={shortName}
        onPress={() => onSelectPlayer(player)}
        style={styles.player}
      >
        {!isNarrowLayout && <Avatar name={getPlayerName(player)} url={player.user?.avatarUrl} size={28} />}
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {shortName}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column fill gap="sm">
      <Text role="heading" variant="label" color={color}>
        {teamName}
      </Text>
      <Row gap={isNarrowLayout ? 'xxs' : 'xs'}>
        {getSportConfig(game.sport).teamPointValues.map(points => (
          <Touchable
            key={points}
            role="button"
            label={t('gameEditor.plays.teamPoints', { points, team: teamName })}
            onPress={() => onSelectPoints(points)}
            style={[styles.points, { backgroundColor: getTint(colors[color]) }]}
          >
            <Text variant="button" color={color}>
              {t('games.addedPoints', { points })}
            </Text>
          </Touchable>
        ))}
      </Row>
      {game.players.filter(player => player.team === team).map(renderPlayer)}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  points: { flex: 1, alignItems: 'center', borderRadius: radius.chip },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm + spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flex: 1 },
}));
