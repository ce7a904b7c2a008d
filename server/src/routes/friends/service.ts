import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/errors.ts';
import { createNotifications } from '../notifications/service.ts';
import { runPairTransaction } from './pairTransaction.ts';
import {
  countFriendships,
  deleteFriendRequest,
  deleteFriendships,
  getPairState,
  insertFriendRequest,
  upsertAcceptedFriendship,
  type UserPair,
} from './queries.ts';
import type { FriendshipStatus } from './schemas.ts';

function createFriendLimitError(userId: string): ApiError {
  const message = `user ${userId} has reached the limit of ${LIMITS.friends.maxCount} friends`;
  return createFieldError('userId', message, 'friend_limit_reached');
}

async function createFriendship(transaction: Transaction, pair: UserPair, now: Date): Promise<void> {
  for (const userId of [pair.userId, pair.otherUserId]) {
    const { friendCount } = await countFriendships(transaction, userId);
    if (friendCount >= LIMITS.friends.maxCount) {
      throw createFriendLimitError(userId);
    }
  }
  await upsertAcceptedFriendship(transaction, pair, now);
}

/** Unanswered requests count toward the sender's limit, which bounds how many users one account can solicit. */
async function createFriendRequest(transaction: Transaction, pair: UserPair, now: Date): Promise<void> {
  const { friendCount, outgoingRequestCount } = await countFriendships(transaction, pair.userId);
  if (friendCount + outgoingRequestCount >= LIMITS.friends.maxCount) {
    throw createFriendLimitError(pair.userId);
  }
  await insertFriendRequest(transaction, pair, now);
  await createNotifications(transaction, {
    kind: 'friend_request',
    userIds: [pair.otherUserId],
    actorId: pair.userId,
    createdAt: now,
  });
}

/** A repeated request changes nothing. A request that crosses one from `otherUserId` creates the friendship. */
export function sendFriendRequest(dependencies: Dependencies, pair: UserPair): Promise<FriendshipStatus> {
  const now = dependencies.clock.getCurrentTime();
  return runPairTransaction(dependencies, pair, async transaction => {
    const { outgoingStatus, incomingStatus, isBlocked } = await getPairState(transaction, pair);
    if (isBlocked) {
      throw new ApiError('user_unavailable', `user ${pair.otherUserId} cannot receive a request from ${pair.userId}`);
    }
    if (outgoingStatus) {
      return outgoingStatus;
    }
    if (incomingStatus === 'pending') {
      await createFriendship(transaction, pair, now);
      return 'accepted';
    }
    await createFriendRequest(transaction, pair, now);
    return 'pending';
  });
}

export function acceptFriendRequest(dependencies: Dependencies, pair: UserPair): Promise<void> {
  return runPairTransaction(dependencies, pair, async transaction => {
    const { incomingStatus } = await getPairState(transaction, pair);
    if (!incomingStatus) {
      throw createNotFoundError('friend request from user', pair.otherUserId);
    }
    if (incomingStatus === 'pending') {
      await createFriendship(transaction, pair, dependencies.clock.getCurrentTime());
    }
  });
}

export function declineFriendRequest(dependencies: Dependencies, pair: UserPair): Promise<void> {
  return runPairTransaction(dependencies, pair, transaction =>
    deleteFriendRequest(transaction, { senderId: pair.otherUserId, recipientId: pair.userId }),
  );
}

export function cancelFriendRequest(dependencies: Dependencies, pair: UserPair): Promise<void> {
  return runPairTransaction(dependencies, pair, transaction =>
    deleteFriendRequest(transaction, { senderId: pair.userId, recipientId: pair.otherUserId }),
  );
}

export function removeFriend(dependencies: Dependencies, pair: UserPair): Promise<void> {
  return runPairTransaction(dependencies, pair, transaction => deleteFriendships(transaction, pair, ['accepted']));
}
