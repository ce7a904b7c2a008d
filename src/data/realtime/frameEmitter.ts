import type { ServerFrame } from '@domain/generated/api';
import { RequestError } from '../api/errors';

const FRAME_TIMEOUT_MS = 15_000;

type FrameListener = (frame: ServerFrame) => void;

export interface FrameEmitter {
  emitFrame: FrameListener;
  /** Returns the function that unsubscribes. */
  subscribeToFrames: (listener: FrameListener) => () => void;
  /** Resolves with the next frame that satisfies `isExpected`. Rejects after FRAME_TIMEOUT_MS or on `rejectWaits`. */
  waitForFrame: (isExpected: (frame: ServerFrame) => boolean) => Promise<ServerFrame>;
  rejectWaits: (error: RequestError) => void;
}

export function createFrameEmitter(): FrameEmitter {
  const listeners = new Set<FrameListener>();
  const rejecters = new Set<(error: RequestError) => void>();

  function subscribeToFrames(listener: FrameListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function waitForFrame(isExpected: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => rejectWait(new RequestError('timeout', `the expected frame did not arrive in ${FRAME_TIMEOUT_MS} ms`)),
        FRAME_TIMEOUT_MS,
      );
      const unsubscribe = subscribeToFrames(frame => {
        if (isExpected(frame)) {
          endWait();
          resolve(frame);
        }
      });
      rejecters.add(rejectWait);

      function endWait(): void {
        clearTimeout(timeout);
        unsubscribe();
        rejecters.delete(rejectWait);
      }

      function rejectWait(error: RequestError): void {
        endWait();
        reject(error);
      }
    });
  }

  return {
    emitFrame: frame => [...listeners].forEach(listener => listener(frame)),
    subscribeToFrames,
    waitForFrame,
    rejectWaits: error => rejecters.forEach(rejectWait => rejectWait(error)),
  };
}
