import sql from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildProCondition } from '../../lib/pro.ts';

export interface TokenIdentity {
  authTokenId: string;
  userId: string;
  hasProfile: boolean;
  isPro: boolean;
  lastUsedAt: string;
}

export interface CodeRequest {
  email: string;
  ipAddress: string;
}

interface NewSignInCode extends CodeRequest {
  code: string;
  createdAt: Date;
  expiresAt: Date;
}

/** Serializes transactions on `key`, an email or an IP address, which has no row to lock. */
export async function acquireSignInLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.executeStatement(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

export function countRecentCodes(
  database: Queryable,
  { email, ipAddress }: CodeRequest,
  since: Date,
): Promise<{ emailCount: number; ipAddressCount: number }> {
  return database.queryRow(sql`
    SELECT
      (SELECT count(*) FROM sign_in_codes WHERE email = ${email} AND created_at > ${since}) AS "emailCount",
      (SELECT count(*) FROM sign_in_codes WHERE ip_address = ${ipAddress} AND created_at > ${since}) AS "ipAddressCount"`);
}

export function insertSignInCode(database: Queryable, signInCode: NewSignInCode): Promise<{ id: string }> {
  const { email, code, ipAddress, createdAt, expiresAt } = signInCode;
  return database.queryRow(sql`
    INSERT INTO sign_in_codes (email, code, ip_address, created_at, expires_at)
    VALUES (${email}, ${code}, ${ipAddress}, ${createdAt}, ${expiresAt})
    RETURNING id`);
}

export function findUsableCode(
  database: Queryable,
  id: string,
  now: Date,
): Promise<{ email: string; code: string } | undefined> {
  return database.queryOptionalRow(
    sql`SELECT email, code FROM sign_in_codes WHERE id = ${id} AND NOT is_used AND expires_at > ${now}`,
  );
}

/** Counts one attempt against every usable code of `email`, and returns those codes. */
export function recordCodeAttempt(
  database: Queryable,
  email: string,
  now: Date,
): Promise<{ id: string; code: string }[]> {
  return database.queryRows(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND NOT is_used AND expires_at > ${now} AND attempt_count < ${LIMITS.signIn.maxAttemptCount}
    RETURNING id, code`);
}

export async function markCodeUsed(database: Queryable, id: string): Promise<void> {
  await database.executeStatement(sql`UPDATE sign_in_codes SET is_used = true WHERE id = ${id}`);
}

export function upsertUser(database: Queryable, email: string, now: Date): Promise<{ id: string }> {
  return database.queryRow(sql`
    WITH inserted AS (
      INSERT INTO users (email, created_at) VALUES (${email}, ${now}) ON CONFLICT (email) DO NOTHING RETURNING id
    )
    SELECT id FROM inserted UNION ALL SELECT id FROM users WHERE email = ${email}`);
}

export async function insertToken(database: Queryable, tokenHash: Buffer, userId: string, now: Date): Promise<void> {
  await database.executeStatement(
    sql`INSERT INTO auth_tokens (token_hash, user_id, last_used_at) VALUES (${tokenHash}, ${userId}, ${now})`,
  );
}

/** Returns the identity of each of `tokenHashes`, in order, or undefined for an unknown one. */
export async function findTokenIdentities(
  database: Queryable,
  tokenHashes: readonly Buffer[],
  now: Date,
): Promise<(TokenIdentity | undefined)[]> {
  const rows = await database.queryRows<TokenIdentity & { index: number }>(sql`
    SELECT requested.position - 1 AS index, auth_tokens.id AS "authTokenId", user_id AS "userId",
      handle IS NOT NULL AS "hasProfile", ${buildProCondition(now)} AS "isPro", last_used_at AS "lastUsedAt"
    FROM unnest(${tokenHashes}::bytea[]) WITH ORDINALITY AS requested (token_hash, position)
    JOIN auth_tokens USING (token_hash)
    JOIN users ON users.id = user_id`);
  return tokenHashes.map((_, index) => rows.find(row => row.index === index));
}

export async function updateTokenLastUse(database: Queryable, authTokenId: string, now: Date): Promise<void> {
  await database.executeStatement(sql`UPDATE auth_tokens SET last_used_at = ${now} WHERE id = ${authTokenId}`);
}

export async function deleteToken(database: Queryable, authTokenId: string): Promise<void> {
  await database.executeStatement(sql`DELETE FROM auth_tokens WHERE id = ${authTokenId}`);
}
