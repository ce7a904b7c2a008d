import sql from 'sql-template-tag';
import { buildBlockCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { DESCENDING_START_CURSOR } from '../../lib/pagination.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import type { FriendRequestQuery, FriendshipStatus } from './schemas.ts';

export interface UserPair {
  userId: string;
  otherUserId: string;
}

interface PairState {
  /** The status of the `friendships` row from `userId` to `otherUserId`. */
  outgoingStatus: FriendshipStatus | null;
  /** The status of the `friendships` row from `otherUserId` to `userId`. */
  incomingStatus: FriendshipStatus | null;
  /** True when either user has blocked the other. */
  isBlocked: boolean;
}

/** Locks both users in id order, which prevents deadlocks. Returns how many of them exist and have a profile. */
export function lockUsers(transaction: Transaction, { userId, otherUserId }: UserPair): Promise<number> {
  return transaction.executeStatement(sql`
    SELECT FROM users WHERE id IN (${userId}, ${otherUserId}) AND handle IS NOT NULL ORDER BY id FOR NO KEY UPDATE`);
}

export function getPairState(database: Queryable, { userId, otherUserId }: UserPair): Promise<PairState> {
  return database.queryRow(sql`
    SELECT
      (SELECT status FROM friendships WHERE user_id = ${userId} AND friend_id = ${otherUserId}) AS "outgoingStatus",
      (SELECT status FROM friendships WHERE user_id = ${otherUserId} AND friend_id = ${userId}) AS "incomingStatus",
      ${buildBlockCondition(userId, otherUserId)} OR ${buildBlockCondition(otherUserId, userId)} AS "isBlocked"`);
}

export function countFriendships(
  database: Queryable,
  userId: string,
): Promise<{ friendCount: number; outgoingRequestCount: number }> {
  return database.queryRow(sql`
    SELECT count(*) FILTER (WHERE status = 'accepted') AS "friendCount",
      count(*) FILTER (WHERE status = 'pending') AS "outgoingRequestCount"
    FROM friendships
    WHERE user_id = ${userId}`);
}

export function listFriends(database: Queryable, userId: string): Promise<{ user: UserSummaryRow }[]> {
  return database.queryRows(sql`
    SELECT ${buildUserSummaryJson('users')} AS "user"
    FROM friendships
    JOIN users ON users.id = friendships.friend_id
    WHERE friendships.user_id = ${userId} AND friendships.status = 'accepted'
    ORDER BY lower(users.display_name), users.handle`);
}

export function listFriendRequests(
  database: Queryable,
  userId: string,
  { direction, limit, cursor = DESCENDING_START_CURSOR }: FriendRequestQuery,
): Promise<{ user: UserSummaryRow; createdAt: string }[]> {
  const senderId = sql`friendships.user_id`;
  const recipientId = sql`friendships.friend_id`;
  const [ownColumn, otherColumn] = direction === 'outgoing' ? [senderId, recipientId] : [recipientId, senderId];
  return database.queryRows(sql`
    SELECT ${buildUserSummaryJson('users')} AS "user", friendships.created_at AS "createdAt"
    FROM friendships
    JOIN users ON users.id = ${otherColumn}
    WHERE ${ownColumn} = ${userId} AND friendships.status = 'pending'
      AND (friendships.created_at, ${otherColumn}) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY friendships.created_at DESC, ${otherColumn} DESC
    LIMIT ${limit + 1}`);
}

export async function insertFriendRequest(
  transaction: Transaction,
  { userId, otherUserId }: UserPair,
  now: Date,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO friendships (user_id, friend_id, status, created_at)
    VALUES (${userId}, ${otherUserId}, 'pending', ${now})`);
}

export async function upsertAcceptedFriendship(
  transaction: Transaction,
  { userId, otherUserId }: UserPair,
  now: Date,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO friendships (user_id, friend_id, status, created_at)
    VALUES (${userId}, ${otherUserId}, 'accepted', ${now}), (${otherUserId}, ${userId}, 'accepted', ${now})
    ON CONFLICT (user_id, friend_id) DO UPDATE SET status = excluded.status, created_at = excluded.created_at`);
}

export async function deleteFriendRequest(
  transaction: Transaction,
  { senderId, recipientId }: { senderId: string; recipientId: string },
): Promise<void> {
  await transaction.executeStatement(
    sql`DELETE FROM friendships WHERE user_id = ${senderId} AND friend_id = ${recipientId} AND status = 'pending'`,
  );
}

/** Deletes the rows in both directions whose status is one of `statuses`. */
export async function deleteFriendships(
  transaction: Transaction,
  { userId, otherUserId }: UserPair,
  statuses: FriendshipStatus[],
): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM friendships
    WHERE (user_id, friend_id) IN ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))
      AND status = ANY(${statuses})`);
}
