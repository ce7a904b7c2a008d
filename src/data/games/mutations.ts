import { toParticipant } from '@domain/draft/participants';
import { setGuestName } from '@domain/games/players';
import type { GamePlayer } from '@domain/generated/api';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { Session } from '../session/session';
import { invalidateGameDependents } from './gameCache';

/** Replaces the signed-in user in the game with an unnamed guest. The game may no longer be visible to them afterwards. */
export function removeSelfFromGame({ api, queryClient, realtime }: Session, gameId: string): Promise<void> {
  return realtime.deferInvalidations(async () => {
    await api.DELETE('/games/{id}/players/me', { params: { path: { id: gameId } } });
    invalidateQueries(queryClient, queryKeys.games.detail(gameId));
    invalidateGameDependents(queryClient);
  });
}

/** Also renames `guest` in the player queue, from which the next game would otherwise take the old name. */
export async function renameGuest(
  { games, playerQueue }: Session,
  { gameId, guest, guestName }: { gameId: string; guest: GamePlayer; guestName: string },
): Promise<void> {
  const guestId = toParticipant(guest).id;
  await games.updatePlayer(gameId, guest, players => setGuestName(players, guestId, guestName));
  await playerQueue.saveQueue(setGuestName(playerQueue.getQueue(), guestId, guestName));
}
