import { hash, randomBytes } from 'node:crypto';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { DAY_MS } from '../../lib/clock.ts';
import type { Queryable } from '../../lib/database.ts';
import { findTokenIdentity, insertToken, updateTokenLastUse, type TokenIdentity } from './queries.ts';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function issueToken(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertToken(database, hashToken(token), userId, now);
  return token;
}

/** Returns undefined for an unknown or expired `token`. The last use is written at most once a day. */
export async function authenticateToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<TokenIdentity | undefined> {
  const identity = await findTokenIdentity(database, hashToken(token));
  if (!identity) {
    return undefined;
  }
  const now = clock.getCurrentTime();
  const idleDays = (now.getTime() - Date.parse(identity.lastUsedAt)) / DAY_MS;
  if (idleDays >= LIMITS.signIn.tokenIdleLifetimeDays) {
    return undefined;
  }
  if (idleDays >= 1) {
    await updateTokenLastUse(database, identity.authTokenId, now);
  }
  return identity;
}
