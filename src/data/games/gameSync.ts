import type { SessionContext, QueueService } from '../session/sessionContext';

export type GameSync = QueueService;

export async function startGameSync(_context: SessionContext): Promise<GameSync> {
  return { synchronize: async () => {}, stop() {}, countUnsentItems: () => 0, discardUnsentItems: async () => {} };
}
