import { useCallback, useMemo, type ReactNode } from 'react';
import { calculateBoxScore } from '@domain/games/boxScore';
import { TEAMS } from '@domain/games/score';
import type { Game, GamePlayer } from '@domain/generated/api';
import { Column, Row } from '@ui/shared/components';
import { getShortPlayerName } from '@ui/shared/games/playerNames';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { ScoreboardControls } from '../hooks/useScoreboard';
import { PlayerTile } from './PlayerTile';

interface RostersProps {
  game: Game;
  controls?: ScoreboardControls;
}

/** With `controls`, a player opens the stat sheet. Without, a player who has an account opens their profile. */
export function Rosters({ game, controls }: RostersProps): ReactNode {
  const navigation = useAppNavigation();
  const { players } = game;
  const shortNames = useMemo(() => players.map(player => getShortPlayerName(player, players)), [players]);
  const rows = calculateBoxScore(game).map((row, index) => ({ ...row, shortName: shortNames[index] ?? '' }));

  const selectPlayer = useCallback(
    (player: GamePlayer) => {
      if (controls) {
        controls.openSheet({ name: 'stats', player });
      } else if (player.user) {
        navigation.push('PlayerProfile', { userId: player.user.id });
      }
    },
    [controls, navigation],
  );

  return (
    <Row gap="md" align="flex-start">
      {TEAMS.map(team => (
        <Column key={team} fill gap="sm">
          {rows
            .filter(({ player }) => player.team === team)
            .map(({ player, shortName, points }) => (
              <PlayerTile
                key={player.id}
                player={player}
                shortName={shortName}
                points={points}
                onPress={controls || player.user ? selectPlayer : undefined}
              />
            ))}
        </Column>
      ))}
    </Row>
  );
}
