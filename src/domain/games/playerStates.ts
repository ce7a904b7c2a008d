import type { GamePlayer, Team } from '../generated/api';

/** What an edit can change of one player. */
export interface PlayerState {
  id: string;
  /** Null while the player is not in the game. */
  team: Team | null;
  guestName: string | null;
}

export function getPlayerState(players: GamePlayer[], id: string): PlayerState {
  const player = players.find(candidate => candidate.id === id);
  return { id, team: player?.team ?? null, guestName: player?.guestName ?? null };
}

/** A guest loses `guestName` without any edit when they are linked to a user, so null equals every name. */
export function isSamePlayerState(first: PlayerState, second: PlayerState): boolean {
  const isRenamed = first.guestName !== null && second.guestName !== null && first.guestName !== second.guestName;
  return first.id === second.id && first.team === second.team && !isRenamed;
}

/** Returns the ids of the players who were added, removed, renamed or moved to the other team. */
export function listChangedPlayerIds(previousPlayers: GamePlayer[], players: GamePlayer[]): string[] {
  const playerIds = new Set([...previousPlayers, ...players].map(player => player.id));
  return [...playerIds].filter(
    id => !isSamePlayerState(getPlayerState(previousPlayers, id), getPlayerState(players, id)),
  );
}

/**
 * Takes the state of each player of `changedIds` from `editedPlayers`, and of each other player from `basePlayers`. A
 * player in both keeps the user or guest of `editedPlayers`, which the server ignores for a stored id.
 */
export function mergePlayers(
  basePlayers: GamePlayer[],
  editedPlayers: GamePlayer[],
  changedIds: string[],
): GamePlayer[] {
  const baseOnlyPlayers = basePlayers.filter(player => !editedPlayers.some(({ id }) => id === player.id));
  return [...editedPlayers, ...baseOnlyPlayers].flatMap(player => {
    const { team, guestName } = getPlayerState(changedIds.includes(player.id) ? editedPlayers : basePlayers, player.id);
    return team ? [{ ...player, team, guestName: guestName ?? player.guestName }] : [];
  });
}
