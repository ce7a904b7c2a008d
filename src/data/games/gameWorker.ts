import { hasErrorCode } from '../api/errors';
import type { SessionContext } from '../session/sessionContext';
import { createQueueWorker, type QueueWorker } from '../sync/queueWorker';
import { cacheHostedGame, removeCachedGame } from './gameCache';
import type { GameRecord } from './gameRecord';
import type { GameStore } from './gameStore';
import { acknowledgeOperation, getNextOperation, type GameOperation } from './operations';
import { rebaseRecord } from './rebase';
import { fetchGame, sendOperation } from './requests';

/** Sends the operations of one game, and moves the game to the query cache once it is final on the server. */
export function createGameWorker(
  context: SessionContext,
  store: GameStore,
  gameId: string,
  isStopped: () => boolean,
): QueueWorker {
  /** True until the worker has checked whether another phone of the host ended or deleted the game. */
  let isStatusCheckDue = false;

  async function updateRecord(update: (record: GameRecord) => GameRecord): Promise<void> {
    const record = store.getRecord(gameId);
    if (record) {
      store.setRecord(update(record));
      await store.persistRecords();
    }
  }

  async function performOperation(operation: GameOperation): Promise<void> {
    // After a crash, the server must not hold a change that the phone has lost.
    await store.persistRecords();
    await sendOperation(context.api, operation);
    if (isStopped()) {
      return;
    }
    if (operation.type === 'deleteGame') {
      removeCachedGame(context, gameId);
      await store.deleteRecord(gameId);
    } else {
      await updateRecord(record => acknowledgeOperation(record, operation));
    }
  }

  /** The rebased revisions stay unsent, so the worker sends them next. */
  async function rebaseOnConflict(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'conflict')) {
      throw error;
    }
    const serverGame = await fetchGame(context.api, gameId);
    if (serverGame.revision === store.getRecord(gameId)?.serverRevision) {
      // The conflict has another cause, and the same request would get it again.
      throw error;
    }
    if (!isStopped()) {
      await updateRecord(record => rebaseRecord(record, serverGame));
    }
  }

  async function releaseIfFinal(record: GameRecord): Promise<void> {
    isStatusCheckDue = false;
    const game = await fetchGame(context.api, gameId);
    const isUnchanged = store.getRecord(gameId) === record;
    if (!isStopped() && isUnchanged && game.status === 'final') {
      cacheHostedGame(context, game);
      await store.deleteRecord(gameId);
    }
  }

  function hasWork(record: GameRecord): boolean {
    return getNextOperation(record) !== undefined || record.serverStatus === 'final' || isStatusCheckDue;
  }

  const worker = createQueueWorker<GameRecord>({
    getNextItem() {
      const record = store.getRecord(gameId);
      return !isStopped() && record?.rejectionCode === null && hasWork(record) ? record : undefined;
    },
    sendItem(record) {
      const operation = getNextOperation(record);
      return operation ? performOperation(operation).catch(rebaseOnConflict) : releaseIfFinal(record);
    },
    onRejection(sentRecord, { code }) {
      // A deletion during the request makes the rejected operation obsolete.
      void updateRecord(record =>
        record.isDeleted === sentRecord.isDeleted ? { ...record, rejectionCode: code } : record,
      );
    },
    reportError: context.reportError,
  });

  return {
    ...worker,
    flushQueue() {
      isStatusCheckDue = true;
      return worker.flushQueue();
    },
  };
}
