import type { Realtime } from '../realtime/realtime';
import type { SessionContext, SessionService } from '../session/sessionContext';

export type NotificationFormatter = object;

export function startNotificationSync(
  _context: SessionContext,
  _realtime: Realtime,
  _formatter: NotificationFormatter,
): SessionService {
  return { synchronize: async () => {}, stop() {} };
}
