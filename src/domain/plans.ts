import type { CurrentUser } from './generated/api';
import { LIMITS } from './generated/catalog';

export interface Plan {
  isPro: boolean;
  maxHighlightsPerGame: number;
  maxClipDurationSec: number;
}

/** `user` can come from the cache, where `isPro` stays true after `proExpiresAt`. */
export function hasProExpired(user: Pick<CurrentUser, 'proExpiresAt'>, now: Date): boolean {
  return user.proExpiresAt !== null && Date.parse(user.proExpiresAt) <= now.getTime();
}

export function getPlan(isPro: boolean): Plan {
  const { maxHighlightsPerGame, maxClipDurationSec } = isPro ? LIMITS.plans.pro : LIMITS.plans.free;
  return { isPro, maxHighlightsPerGame, maxClipDurationSec };
}
