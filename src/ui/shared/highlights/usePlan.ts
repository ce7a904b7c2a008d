import { useCurrentUser } from '@data/currentUser/queries';
import { getPlan, type Plan } from '@domain/plans';

/** The signed-in user's plan. It changes to the free plan when Pro expires, also without a connection. */
export function usePlan(): Plan {
  return getPlan(useCurrentUser().isPro);
}
