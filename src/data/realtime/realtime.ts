import { onlineManager, type Query } from '@tanstack/react-query';
import type { ClientFrame, ServerFrame } from '@domain/generated/api';
import { RequestError } from '../api/errors';
import type { GameSync } from '../games/gameSync';
import type { SessionContext, SessionService } from '../session/sessionContext';
import { listChangedQueries } from './changedQueries';
import { createConnection, type Disconnection } from './connection';
import { createFrameEmitter, type FrameEmitter } from './frameEmitter';
import { createInvalidationQueue, type InvalidationQueue } from './invalidationQueue';

const TOKEN_REVOKED_CLOSE_CODE = 4401;

/** A response that arrives this soon before the session's first `ready` frame belongs to the same cold start. */
const COLD_START_WINDOW_MS = 1000;

export interface Realtime
  extends SessionService, Pick<FrameEmitter, 'subscribeToFrames'>, Omit<InvalidationQueue, 'stop'> {
  /** Rejects with a RequestError when the current connection attempt fails. */
  waitUntilReady: () => Promise<void>;
  /** Sends `frame` and resolves with the first frame that satisfies `isReply`. Rejects with a RequestError without one. */
  sendRequest: (frame: ClientFrame, isReply: (frame: ServerFrame) => boolean) => Promise<ServerFrame>;
}

function createStoppedError(): RequestError {
  return new RequestError('network', 'the session has stopped');
}

function predatesColdStart(query: Query): boolean {
  const { state } = query;
  const refetchesOnMount = state.isInvalidated && !query.isActive();
  return !refetchesOnMount && state.fetchStatus === 'idle' && Date.now() - state.dataUpdatedAt > COLD_START_WINDOW_MS;
}

/** Owns the session's socket, and invalidates the queries that its frames make stale. */
export function startRealtime(context: SessionContext, games: Pick<GameSync, 'records' | 'synchronize'>): Realtime {
  const emitter = createFrameEmitter();
  const invalidationQueue = createInvalidationQueue(context.queryClient);
  const connection = createConnection(context, { onFrame: handleFrame, onDisconnect: handleDisconnect });
  const { enqueueInvalidation, deferInvalidations } = invalidationQueue;
  let isColdStart = true;
  let isStopped = false;

  function applyChange(frame: ServerFrame): void {
    if (frame.type === 'game.updated' && frame.gameId in games.records.getState()) {
      // This phone scores the game, so a live update repeats what it already shows.
      if (frame.status === 'live') {
        return;
      }
      // The host may have ended or deleted the game on another phone.
      void games.synchronize();
    }
    listChangedQueries(frame).forEach(enqueueInvalidation);
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      enqueueInvalidation(isColdStart ? { predicate: predatesColdStart } : {});
      isColdStart = false;
    }
    applyChange(frame);
    emitter.emitFrame(frame);
  }

  function handleDisconnect({ code, wasReady }: Disconnection): void {
    isColdStart = false;
    emitter.rejectWaits(new RequestError('network', `the socket closed with code ${code}`));
    // A handshake that got a 401 looks like any other failure. On a 401 to this request, the client ends the session.
    if (code === TOKEN_REVOKED_CLOSE_CODE || (!wasReady && onlineManager.isOnline())) {
      void Promise.allSettled([context.api.GET('/me')]);
    }
  }

  async function waitUntilReady(): Promise<void> {
    if (isStopped) {
      throw createStoppedError();
    }
    if (!connection.isReady()) {
      await emitter.waitForFrame(frame => frame.type === 'ready');
    }
  }

  return {
    subscribeToFrames: emitter.subscribeToFrames,
    enqueueInvalidation,
    deferInvalidations,
    waitUntilReady,
    async sendRequest(frame, isReply) {
      await waitUntilReady();
      connection.sendFrame(frame);
      return emitter.waitForFrame(isReply);
    },
    synchronize() {
      if (!isStopped) {
        connection.ensureConnection();
      }
      return Promise.resolve();
    },
    stop() {
      isStopped = true;
      connection.closeConnection();
      invalidationQueue.stop();
      emitter.rejectWaits(createStoppedError());
    },
  };
}
