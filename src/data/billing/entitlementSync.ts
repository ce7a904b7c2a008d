import type { SessionContext, SessionService } from '../session/sessionContext';
import { sendCurrentProof } from './mutations';

/**
 * Brings renewals, revocations and unverified purchases to the server. When the store or the server is unreachable,
 * the last known entitlement stays in effect.
 */
export function startEntitlementSync(context: SessionContext): SessionService {
  return {
    async synchronize() {
      await sendCurrentProof(context);
    },
    stop() {
      // This service holds no timer and no subscription.
    },
  };
}
