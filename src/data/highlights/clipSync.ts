import type { GameSync } from '../games/gameSync';
import type { SessionContext, QueueService } from '../session/sessionContext';

export type ClipSync = QueueService;

export async function startClipSync(_context: SessionContext, _games: GameSync): Promise<ClipSync> {
  return { synchronize: async () => {}, stop() {}, countUnsentItems: () => 0, discardUnsentItems: async () => {} };
}
