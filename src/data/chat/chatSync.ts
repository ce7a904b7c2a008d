import type { Realtime } from '../realtime/realtime';
import type { SessionContext, QueueService } from '../session/sessionContext';

export type ChatSync = QueueService;

export async function startChatSync(_context: SessionContext, _realtime: Realtime): Promise<ChatSync> {
  return { synchronize: async () => {}, stop() {}, countUnsentItems: () => 0, discardUnsentItems: async () => {} };
}
