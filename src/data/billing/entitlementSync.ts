import type { SessionContext, SessionService } from '../session/sessionContext';

export function startEntitlementSync(_context: SessionContext): SessionService {
  return { synchronize: async () => {}, stop() {} };
}
