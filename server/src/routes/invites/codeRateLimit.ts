import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { App } from '../../app.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { ApiError } from '../../lib/errors.ts';

const MAX_FAILED_ATTEMPT_COUNT = 40;
const WINDOW_MINUTES = 15;

/** Runs `attempt`, which uses an invite code. Throws rate_limited once too many attempts of the client have failed. */
export type CodeAttemptRunner = <Result>(request: FastifyRequest, attempt: () => Promise<Result>) => Promise<Result>;

/** Each instance counts for itself: by user, or by IP address on the public page. */
export async function createCodeAttemptRunner(app: App): Promise<CodeAttemptRunner> {
  await app.register(rateLimit, { global: false });
  const countAttempt = app.createRateLimit({
    max: MAX_FAILED_ATTEMPT_COUNT,
    timeWindow: WINDOW_MINUTES * MINUTE_MS,
    keyGenerator: request => request.userId || normalizeIP(request.ip),
  });

  // Counting first and refunding a success also limits attempts that are in flight together.
  return async (request, attempt) => {
    const limit = await countAttempt(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApiError(
        'rate_limited',
        `${MAX_FAILED_ATTEMPT_COUNT} invite codes failed within ${WINDOW_MINUTES} minutes`,
      );
    }
    const result = await attempt();
    await countAttempt(request, { refund: true });
    return result;
  };
}
