import type { Dependencies } from '../../dependencies.ts';
import { lockUser } from '../../lib/access.ts';
import { ApiError } from '../../lib/errors.ts';
import { appendPin, clearPin, getPinState, markHiddenPins, type ReelEntryKey } from './pinQueries.ts';
import { getHighlight } from './service.ts';

export async function pinHighlight(dependencies: Dependencies, key: ReelEntryKey): Promise<void> {
  const { database, clock } = dependencies;
  const { userId, highlightId } = key;
  await getHighlight(dependencies, userId, highlightId);

  await database.runTransaction(async transaction => {
    await lockUser(transaction, userId);
    const { visiblePinIds, maxPinCount, isInReel } = await getPinState(transaction, key, clock.getCurrentTime());
    if (!isInReel) {
      throw new ApiError('forbidden', `highlight ${highlightId} is not in the reel of user ${userId}`);
    }
    if (visiblePinIds.includes(highlightId)) {
      return;
    }
    if (visiblePinIds.length >= maxPinCount) {
      throw new ApiError('pin_limit_reached', `user ${userId} has the maximum of ${maxPinCount} pins`);
    }
    await appendPin(transaction, key);
  });
}

/** After Pro has expired, unpinning makes room for a pin of the user's choice: no hidden pin replaces the removed one. */
export async function unpinHighlight(dependencies: Dependencies, key: ReelEntryKey): Promise<void> {
  const { database, clock } = dependencies;
  await getHighlight(dependencies, key.userId, key.highlightId);

  await database.runTransaction(async transaction => {
    await lockUser(transaction, key.userId);
    await markHiddenPins(transaction, key.userId, clock.getCurrentTime());
    await clearPin(transaction, key);
  });
}
