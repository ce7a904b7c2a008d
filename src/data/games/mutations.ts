import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';
import { invalidateGameDependents } from './gameCache';

/** Replaces the signed-in user in the game with an unnamed guest. The game may no longer be visible to them afterwards. */
export async function removeSelfFromGame({ api, queryClient }: SessionContext, gameId: string): Promise<void> {
  await api.DELETE('/games/{id}/players/me', { params: { path: { id: gameId } } });
  invalidateQueries(queryClient, queryKeys.games.detail(gameId));
  invalidateGameDependents(queryClient);
}
