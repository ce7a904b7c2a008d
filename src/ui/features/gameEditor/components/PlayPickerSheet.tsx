import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventInput } from '@domain/games/events';
import { TEAMS } from '@domain/games/score';
import type { Game, GamePlayer } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Chip, Column, Row, Sheet, Text } from '@ui/shared/components';
import { getShortPlayerName } from '@ui/shared/games/playerNames';
import { StatButtons } from '@ui/shared/games/StatButtons';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { spacing } from '@ui/shared/theme';

interface PlayPickerSheetProps {
  game: Game;
  onSelect: (input: EventInput) => void;
  onClose: () => void;
}

/** Asks for a player and then their stat, or for a team's points. */
export function PlayPickerSheet({ game, onSelect, onClose }: PlayPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedPlayer, setSelectedPlayer] = useState<GamePlayer | null>(null);

  function selectPlay(input: EventInput): void {
    onClose();
    onSelect(input);
  }

  if (selectedPlayer) {
    return (
      <Sheet
        title={t('gameEditor.plays.statTitle', { name: getShortPlayerName(selectedPlayer, game.players) })}
        onClose={onClose}
      >
        <StatButtons
          sport={game.sport}
          team={selectedPlayer.team}
          onSelect={statKey => selectPlay({ playerRef: selectedPlayer.id, statKey })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('gameEditor.plays.playerTitle')} onClose={onClose}>
      {TEAMS.map(team => (
        <Column key={team} gap="xs">
          <Text role="heading" variant="label" color={TEAM_COLORS[team]}>
            {t(`common.teams.${team}`)}
          </Text>
          <Row wrap style={{ columnGap: spacing.sm }}>
            {game.players
              .filter(player => player.team === team)
              .map(player => (
                <Chip
                  key={player.id}
                  role="button"
                  label={getShortPlayerName(player, game.players)}
                  onPress={() => setSelectedPlayer(player)}
                />
              ))}
          </Row>
          <Row wrap style={{ columnGap: spacing.sm }}>
            <Text variant="secondary" color="textSecondary">
              {t('summary.boxScore.uncredited')}
            </Text>
            {getSportConfig(game.sport).teamPointValues.map(points => (
              <Chip
                key={points}
                role="button"
                label={t('games.addedPoints', { points })}
                accessibilityLabel={t('gameEditor.plays.teamPoints', { points, team: t(`common.teams.${team}`) })}
                onPress={() => selectPlay({ team, points })}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
