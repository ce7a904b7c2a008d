import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../lib/database.ts';
import { createFieldError, createNotFoundError } from '../../lib/errors.ts';
import { lockUsers, type UserPair } from './queries.ts';

/**
 * Runs a change to the friendship or the blocks between two users, and then publishes `friends.updated` to both.
 * Both users are locked, which serializes crossing requests, blocks and the checks of the friend limit.
 */
export async function runPairTransaction<Result>(
  { database, eventPublisher }: Dependencies,
  pair: UserPair,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { userId, otherUserId } = pair;
  if (userId === otherUserId) {
    throw createFieldError('userId', 'expected a user other than the signed-in user');
  }

  const result = await database.runTransaction(async transaction => {
    const lockedUserCount = await lockUsers(transaction, pair);
    if (lockedUserCount < 2) {
      throw createNotFoundError('user', otherUserId);
    }
    return callback(transaction);
  });
  eventPublisher.publishEvent({ audience: { userIds: [userId, otherUserId] }, change: { type: 'friends.updated' } });
  return result;
}
