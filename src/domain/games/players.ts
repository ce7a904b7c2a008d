import type { Game, GamePlayer, StatEvent, Team } from '../generated/api';
import { TEAM_POINTS_STAT_KEY } from '../generated/catalog';
import { setEvents } from './events';
import { getOpposingTeam } from './score';

export function findPlayerByUserId(game: Pick<Game, 'players'>, userId: string): GamePlayer | undefined {
  return game.players.find(player => player.user?.id === userId);
}

function findPlayerTeam(players: GamePlayer[], playerId: string | null): Team | undefined {
  return players.find(player => player.id === playerId)?.team;
}

function applyPlayerChange(event: StatEvent, previousPlayers: GamePlayer[], players: GamePlayer[]): StatEvent[] {
  const team = findPlayerTeam(players, event.playerRef);
  if (team === findPlayerTeam(previousPlayers, event.playerRef)) {
    return [event];
  }
  if (team !== undefined) {
    return [{ ...event, team: getOpposingTeam(event.team) }];
  }
  return event.points > 0 ? [{ ...event, playerRef: null, statKey: TEAM_POINTS_STAT_KEY }] : [];
}

/**
 * The events of a player who changes team follow that player. The scoring events of a removed player become team events,
 * so that the score does not change, and their other events are deleted.
 */
export function replacePlayers(game: Game, players: GamePlayer[]): Game {
  const events = game.events.flatMap(event => applyPlayerChange(event, game.players, players));
  return setEvents({ ...game, players }, events);
}
