import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from './database.ts';
import { ApiError, createNotFoundError } from './errors.ts';

/** An id to bind as a parameter, or a column such as sql`games.host_id`. */
type IdExpression = string | Sql;

/** The signed-in user of a read, and the time at which it is evaluated. */
export interface Viewer {
  viewerId: string;
  now: Date;
}

export type SquadRole = 'admin' | 'member';

export function buildFriendCondition(userId: IdExpression, otherUserId: IdExpression): Sql {
  return sql`EXISTS (
    SELECT FROM friendships access_friendship
    WHERE access_friendship.user_id = ${userId} AND access_friendship.friend_id = ${otherUserId}
      AND access_friendship.status = 'accepted'
  )`;
}

export function buildFriendIdsQuery(userId: string): Sql {
  return sql`SELECT friend_id FROM friendships WHERE user_id = ${userId} AND status = 'accepted'`;
}

/** True when `userId` has blocked `blockedUserId`. */
export function buildBlockCondition(userId: IdExpression, blockedUserId: IdExpression): Sql {
  return sql`EXISTS (
    SELECT FROM blocks access_block
    WHERE access_block.user_id = ${userId} AND access_block.blocked_user_id = ${blockedUserId}
  )`;
}

export function buildMemberCondition(squadId: IdExpression, userId: IdExpression): Sql {
  return sql`EXISTS (
    SELECT FROM squad_members access_member
    WHERE access_member.squad_id = ${squadId} AND access_member.user_id = ${userId}
  )`;
}

export function buildSquadIdsQuery(userId: string): Sql {
  return sql`SELECT squad_id FROM squad_members WHERE user_id = ${userId}`;
}

/** The squad name of the `games` row in scope. Null unless `viewerId` is a member of that squad. */
export function buildGameSquadName(viewerId: string): Sql {
  // The subquery runs once however many games a list has.
  return sql`(
    (SELECT jsonb_object_agg(id, name) FROM squads WHERE id IN (${buildSquadIdsQuery(viewerId)})) ->> games.squad_id::text
  )`;
}

/**
 * A game and its highlights are visible to its host, its players, their friends and its squad.
 * The enclosing statement must have the `games` table in scope under that name.
 */
export function buildGameVisibilityCondition(viewerId: string): Sql {
  // Unlike a correlated EXISTS, each IN subquery runs once however many games a list checks.
  return sql`(
    games.squad_id IN (${buildSquadIdsQuery(viewerId)})
    OR EXISTS (
      SELECT FROM (SELECT unnest(games.participant_ids) AS participant_id) participants
      WHERE participant_id = ${viewerId} OR participant_id IN (${buildFriendIdsQuery(viewerId)})
    )
  )`;
}

/** Throws not_found unless `userId` is a member of `squadId`. */
export async function requireSquadMember(database: Queryable, squadId: string, userId: string): Promise<SquadRole> {
  const member = await database.queryOptionalRow<{ role: SquadRole }>(
    sql`SELECT role FROM squad_members WHERE squad_id = ${squadId} AND user_id = ${userId}`,
  );
  if (!member) {
    throw createNotFoundError('squad', squadId);
  }
  return member.role;
}

/** Throws not_found for a non-member and admin_required for a member whose role is not admin. */
export async function requireSquadAdmin(database: Queryable, squadId: string, userId: string): Promise<void> {
  const role = await requireSquadMember(database, squadId, userId);
  if (role !== 'admin') {
    throw new ApiError('admin_required', `user ${userId} has role ${role} in squad ${squadId}`);
  }
}

/** Serializes the changes to one user's subscription and pins, and orders them against the account's deletion. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.executeStatement(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}

/** Serializes the rules that count a squad's rows. The lock order is user, squad, run, game. */
export async function lockSquad(transaction: Transaction, squadId: string): Promise<void> {
  await transaction.executeStatement(sql`SELECT FROM squads WHERE id = ${squadId} FOR NO KEY UPDATE`);
}
