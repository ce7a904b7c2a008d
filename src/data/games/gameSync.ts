import type { QueueService, SessionContext } from '../session/sessionContext';
import type { QueueWorker } from '../sync/queueWorker';
import { removeCachedGame } from './gameCache';
import type { GameRecord } from './gameRecord';
import { openGameStore, type GameStore } from './gameStore';
import { createGameWorker } from './gameWorker';
import { createGameWrites, type GameWrites } from './gameWrites';
import { getSyncStatus } from './operations';

/** Two frames, so that the new score is drawn before the record is serialized and sent. */
const SUBMIT_DELAY_MS = 32;

export interface GameSync extends QueueService, GameWrites, Pick<GameStore, 'records' | 'listedRecords'> {
  /** Sends a rejected game again. */
  retryRejectedGame: (gameId: string) => Promise<void>;
  /** Removes the phone's record. What the server has acknowledged stays there. */
  discardRejectedGame: (gameId: string) => Promise<void>;
  /** False while this phone has yet to create the game on the server. */
  isGameOnServer: (gameId: string) => boolean;
  /** Calls `listener` whenever `isGameOnServer` becomes true for a game. Returns the function that unsubscribes. */
  subscribeToGameCreation: (listener: () => void) => () => void;
}

function isOnServer(record: GameRecord | undefined): boolean {
  return record?.serverStatus !== null;
}

export async function startGameSync(context: SessionContext): Promise<GameSync> {
  const store = await openGameStore(context);
  const { records, listedRecords, getRecord } = store;
  const workers = new Map<string, QueueWorker>();
  const submitTimeouts = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function listGameIds(): string[] {
    return Object.keys(records.getState());
  }

  function getWorker(gameId: string): QueueWorker {
    const worker = workers.get(gameId) ?? createGameWorker(context, store, gameId, () => isStopped);
    workers.set(gameId, worker);
    return worker;
  }

  function persistAndSend(gameId: string): void {
    submitTimeouts.delete(gameId);
    void store.persistRecords();
    getWorker(gameId).requestFlush();
  }

  function submitRecord(record: GameRecord): void {
    const gameId = record.game.id;
    store.setRecord(record);
    if (!submitTimeouts.has(gameId)) {
      const timeout = setTimeout(() => persistAndSend(gameId), SUBMIT_DELAY_MS);
      submitTimeouts.set(gameId, timeout);
    }
  }

  return {
    ...createGameWrites(context, { getRecord, submitRecord }),
    records,
    listedRecords,
    async retryRejectedGame(gameId) {
      const record = getRecord(gameId);
      if (record) {
        store.setRecord({ ...record, rejectionCode: null });
        await getWorker(gameId).flushQueue();
      }
    },
    discardRejectedGame(gameId) {
      removeCachedGame(context, gameId);
      return store.deleteRecord(gameId);
    },
    isGameOnServer: gameId => isOnServer(getRecord(gameId)),
    subscribeToGameCreation: listener =>
      records.subscribe((current, previous) => {
        if (Object.keys(previous).some(gameId => !isOnServer(previous[gameId]) && isOnServer(current[gameId]))) {
          listener();
        }
      }),
    async synchronize() {
      await Promise.all([store.persistRecords(), ...listGameIds().map(gameId => getWorker(gameId).flushQueue())]);
    },
    stop() {
      isStopped = true;
      submitTimeouts.forEach(timeout => clearTimeout(timeout));
      workers.forEach(worker => worker.stop());
      store.close();
    },
    countUnsentItems: () => listGameIds().filter(gameId => getSyncStatus(getRecord(gameId)) !== 'synced').length,
    async discardUnsentItems() {
      await Promise.all(listGameIds().map(store.deleteRecord));
    },
  };
}
