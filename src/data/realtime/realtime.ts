import type { SessionContext, SessionService } from '../session/sessionContext';

export type Realtime = SessionService;

export function startRealtime(_context: SessionContext): Realtime {
  return { synchronize: async () => {}, stop() {} };
}
