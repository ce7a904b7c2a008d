import { createHmac, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { HOUR_MS, type Clock } from './clock.ts';
import { ApiError } from './errors.ts';

/** A URL is identical throughout one period, so that image caches work, and expires at the end of the next. */
const SIGNING_PERIOD_MS = 12 * HOUR_MS;
const MAX_CACHED_URL_COUNT = 10_000;

export const signatureQuerySchema = z.object({ expires: z.coerce.number().int(), signature: z.string() });

export interface UrlSigner {
  /** Returns an absolute URL that grants access to `path` for 12 to 24 hours. */
  signPath(path: string): string;
  /** Throws forbidden unless `query` is an unexpired signature of `path`. */
  verifySignature(path: string, query: z.infer<typeof signatureQuerySchema>): void;
}

export function createUrlSigner(publicUrl: string, secret: string, clock: Clock): UrlSigner {
  // A list repeats the same avatars, and one HMAC costs more than serializing the row that holds it.
  const signedUrlsByPath = new LRUCache<string, { expires: number; url: string }>({ max: MAX_CACHED_URL_COUNT });

  function computeSignature(path: string, expires: number): string {
    return createHmac('sha256', secret).update(`${expires}:${path}`).digest('base64url');
  }

  return {
    signPath(path) {
      const periodIndex = Math.floor(clock.getCurrentTime().getTime() / SIGNING_PERIOD_MS);
      const expires = (periodIndex + 2) * SIGNING_PERIOD_MS;
      const cached = signedUrlsByPath.get(path);
      if (cached?.expires === expires) {
        return cached.url;
      }
      const url = `${publicUrl}${path}?expires=${expires}&signature=${computeSignature(path, expires)}`;
      signedUrlsByPath.set(path, { expires, url });
      return url;
    },

    verifySignature(path, { expires, signature }) {
      const expected = Buffer.from(computeSignature(path, expires));
      const actual = Buffer.from(signature);
      const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
      if (!isAuthentic || expires <= clock.getCurrentTime().getTime()) {
        throw new ApiError('forbidden', `signature of ${path} is invalid or expired`);
      }
    },
  };
}
