import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../lib/clock.ts';
import type { Transaction } from '../../lib/database.ts';
import type { RealtimeEvent } from '../../realtime/events.ts';
import { propagateGameChanges } from '../games/changes.ts';
import { EDIT_WINDOW_MS } from '../games/guards.ts';
import { lockGames } from '../games/locks.ts';
import { markGameFinal, replaceGameWithTombstone } from '../games/queries.ts';
import { publishHighlightUpdates } from '../highlights/service.ts';
import { deleteMessagesOfUser } from '../messages/deletion.ts';
import { cancelFutureRunsOfHost } from '../runs/cancellation.ts';
import { publishSquadUpdate } from '../squads/events.ts';
import { removeUserFromSquads } from '../squads/memberService.ts';
import {
  deleteRequestNotifications,
  deleteUser,
  getAccountRelations,
  listHostedLiveGames,
  lockUserForDeletion,
  removeUserFromIdArrays,
  type AccountRelations,
} from './queries.ts';

interface DeletionChanges extends AccountRelations {
  squadIds: string[];
  messageEvents: RealtimeEvent[];
}

/**
 * Only a host can end a game. An unfinished game is deleted, so that it enters no career, unless that would delete
 * another user's highlight: then it ends at its current score.
 */
async function endHostedLiveGames(
  transaction: Transaction,
  { clock, eventPublisher }: Dependencies,
  hostId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const gameIds = (await listHostedLiveGames(transaction, hostId)).map(game => game.id);
  const lockedGames = await lockGames(transaction, gameIds);

  // The second read includes a highlight that was created before the locks were held.
  for (const game of await listHostedLiveGames(transaction, hostId)) {
    if (game.hasOtherUsersHighlights) {
      await markGameFinal(transaction, game.id, { ...game, editableUntil: addMilliseconds(now, EDIT_WINDOW_MS) }, now);
    } else {
      await replaceGameWithTombstone(transaction, { gameId: game.id, userId: hostId });
    }
  }
  await propagateGameChanges(transaction, eventPublisher, lockedGames);
}

/** The user is locked first, so that no concurrent request adds a membership, a game or a message that this misses. */
async function deleteAccountRows(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
): Promise<DeletionChanges | undefined> {
  if (!(await lockUserForDeletion(transaction, userId))) {
    return undefined;
  }
  const relations = await getAccountRelations(transaction, userId);
  const squadIds = await removeUserFromSquads(transaction, userId);
  await cancelFutureRunsOfHost(transaction, dependencies, userId);
  await endHostedLiveGames(transaction, dependencies, userId);
  const messageEvents = await deleteMessagesOfUser(transaction, userId);
  await deleteRequestNotifications(transaction, userId);
  await removeUserFromIdArrays(transaction, userId);
  await deleteUser(transaction, userId);
  return { ...relations, squadIds, messageEvents };
}

async function publishDeletion(dependencies: Dependencies, userId: string, changes: DeletionChanges): Promise<void> {
  const { eventPublisher } = dependencies;
  eventPublisher.publishEvent({ audience: { userIds: [userId] }, change: { type: 'token.revoked' } });
  for (const event of changes.messageEvents) {
    eventPublisher.publishEvent(event);
  }
  for (const squadId of changes.squadIds) {
    publishSquadUpdate(eventPublisher, squadId);
  }
  for (const friendId of changes.friendIds) {
    eventPublisher.publishEvent({ audience: { userIds: [friendId] }, change: { type: 'friends.updated' } });
  }
  await publishHighlightUpdates(dependencies, changes.highlightGameIds);
}

/** Jobs delete the user's files afterwards. Does nothing when `userId` does not exist. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const changes = await dependencies.database.runTransaction(transaction =>
    deleteAccountRows(transaction, dependencies, userId),
  );
  if (changes) {
    await publishDeletion(dependencies, userId, changes);
  }
}
