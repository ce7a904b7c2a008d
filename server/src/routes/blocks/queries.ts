import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { DESCENDING_START_CURSOR, type PageQuery } from '../../lib/pagination.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import type { UserPair } from '../friends/queries.ts';

export function listBlocks(
  database: Queryable,
  userId: string,
  { limit, cursor = DESCENDING_START_CURSOR }: PageQuery,
): Promise<{ user: UserSummaryRow; createdAt: string }[]> {
  return database.queryRows(sql`
    SELECT ${buildUserSummaryJson('users')} AS "user", blocks.created_at AS "createdAt"
    FROM blocks
    JOIN users ON users.id = blocks.blocked_user_id
    WHERE blocks.user_id = ${userId}
      AND (blocks.created_at, blocks.blocked_user_id) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY blocks.created_at DESC, blocks.blocked_user_id DESC
    LIMIT ${limit + 1}`);
}

export async function insertBlock(
  transaction: Transaction,
  { userId, otherUserId }: UserPair,
  now: Date,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO blocks (user_id, blocked_user_id, created_at)
    VALUES (${userId}, ${otherUserId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export async function deleteBlock(transaction: Transaction, { userId, otherUserId }: UserPair): Promise<void> {
  await transaction.executeStatement(
    sql`DELETE FROM blocks WHERE user_id = ${userId} AND blocked_user_id = ${otherUserId}`,
  );
}
