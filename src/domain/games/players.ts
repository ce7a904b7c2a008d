import { toParticipant, type Participant } from '../draft/participants';
import type { Game, GamePlayer, StatEvent, Team } from '../generated/api';
import { LIMITS, TEAM_POINTS_STAT_KEY } from '../generated/catalog';
import { setEvents } from './events';
import { getOpposingTeam, TEAMS } from './score';

export function findPlayerByUserId(game: Pick<Game, 'players'>, userId: string): GamePlayer | undefined {
  return game.players.find(player => player.user?.id === userId);
}

export function removePlayer(players: GamePlayer[], player: GamePlayer): GamePlayer[] {
  return players.filter(({ id }) => id !== player.id);
}

/** Makes `player` the last of the team that opposes `player.team`. */
export function switchTeam(players: GamePlayer[], player: GamePlayer): GamePlayer[] {
  return [...removePlayer(players, player), { ...player, team: getOpposingTeam(player.team) }];
}

export function setGuestName<Item extends Participant>(items: Item[], guestId: string, guestName: string): Item[] {
  return items.map(item => (item.guestId === guestId ? { ...item, guestName } : item));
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

/** True when each team has a player, nobody is listed twice, and the count is within the limit. */
export function isValidPlayerList(players: GamePlayer[]): boolean {
  const participantIds = new Set(players.map(player => toParticipant(player).id));
  return (
    TEAMS.every(team => players.some(player => player.team === team)) &&
    participantIds.size === players.length &&
    players.length <= LIMITS.game.maxPlayerCount
  );
}
