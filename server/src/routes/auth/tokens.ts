import { hash, randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { DAY_MS } from '../../lib/clock.ts';
import type { Queryable } from '../../lib/database.ts';
import { findTokenIdentities, insertToken, updateTokenLastUse, type TokenIdentity } from './queries.ts';

/** Returns undefined for an unknown or expired `token`. The last use is written at most once a day. */
type TokenAuthenticator = (token: string) => Promise<TokenIdentity | undefined>;

const TOKEN_BYTE_COUNT = 32;
const MAX_TOKENS_PER_LOOKUP = 100;
/** A lookup on a stalled connection delays the next one by at most this long. */
const MAX_BATCH_DELAY_MS = 20;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function issueToken(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertToken(database, hashToken(token), userId, now);
  return token;
}

export function createTokenAuthenticator({ database, clock }: Dependencies): TokenAuthenticator {
  let runningLookup: Promise<unknown> = Promise.resolve();

  function loadIdentities(tokenHashes: readonly Buffer[]): Promise<(TokenIdentity | undefined)[]> {
    const lookup = findTokenIdentities(database, tokenHashes, clock.getCurrentTime());
    runningLookup = Promise.race([Promise.allSettled([lookup]), setTimeout(MAX_BATCH_DELAY_MS)]);
    return lookup;
  }

  // Requests that arrive during a lookup share the next one. Nothing is cached, so a revocation applies at once.
  const identityLoader = new DataLoader(loadIdentities, {
    cache: false,
    maxBatchSize: MAX_TOKENS_PER_LOOKUP,
    batchScheduleFn: dispatchBatch => void runningLookup.then(() => setImmediate(dispatchBatch)),
  });

  return async token => {
    const identity = await identityLoader.load(hashToken(token));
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
  };
}
