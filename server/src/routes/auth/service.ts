import { randomInt } from 'node:crypto';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/clock.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import {
  acquireSignInLock,
  countRecentCodes,
  insertSignInCode,
  markCodeUsed,
  recordCodeAttempt,
  upsertUser,
  type CodeRequest,
} from './queries.ts';
import type { Credentials } from './schemas.ts';
import { issueToken } from './tokens.ts';

const { codeLength, codeLifetimeMinutes } = LIMITS.signIn;

function generateCode(): string {
  return String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
}

export function requestSignInCode(
  { database, clock, signInRateLimits }: Dependencies,
  request: CodeRequest,
): Promise<void> {
  const { maxHourlyCodesPerEmail, maxHourlyCodesPerIpAddress } = signInRateLimits;
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    await acquireSignInLock(transaction, request.ipAddress);
    await acquireSignInLock(transaction, request.email);

    const { emailCount, ipAddressCount } = await countRecentCodes(transaction, request, addMilliseconds(now, -HOUR_MS));
    if (emailCount >= maxHourlyCodesPerEmail) {
      throw createFieldError('email', `at most ${maxHourlyCodesPerEmail} codes an hour`, 'rate_limited');
    }
    if (ipAddressCount >= maxHourlyCodesPerIpAddress) {
      throw new ApiError('rate_limited', `at most ${maxHourlyCodesPerIpAddress} codes an hour per IP address`);
    }

    const expiresAt = addMilliseconds(now, codeLifetimeMinutes * MINUTE_MS);
    const { id } = await insertSignInCode(transaction, { ...request, code: generateCode(), createdAt: now, expiresAt });
    await enqueueJob(transaction, 'sendSignInCode', { signInCodeId: id });
  });
}

/** The first verification of `email` creates its user. */
export async function verifySignInCode(
  { database, clock }: Dependencies,
  email: string,
  code: string,
): Promise<Credentials> {
  const now = clock.getCurrentTime();
  // A mismatch returns instead of throwing, because a rollback would undo the attempt count.
  const credentials = await database.runTransaction(async transaction => {
    await acquireSignInLock(transaction, email);
    const usableCodes = await recordCodeAttempt(transaction, email, now);
    const match = usableCodes.find(usableCode => usableCode.code === code);
    if (!match) {
      return undefined;
    }
    await markCodeUsed(transaction, match.id);
    const user = await upsertUser(transaction, email, now);
    return { userId: user.id, token: await issueToken(transaction, user.id, now) };
  });
  if (!credentials) {
    throw createFieldError('code', 'incorrect, expired, used or out of attempts', 'invalid_sign_in_code');
  }
  return credentials;
}
