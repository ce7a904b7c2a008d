import { hasErrorCode, isRejection, type RequestError } from '../api/errors';
import type { ErrorReporter } from '../session/sessionContext';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

interface QueueWorkerOptions<Item> {
  /** Returns undefined when nothing is ready to send. */
  getNextItem: () => Item | undefined;
  /** Sends `item` and removes it from the queue. Must be idempotent. */
  sendItem: (item: Item) => Promise<void>;
  /** Marks `item`, so that `getNextItem` skips it until the user retries or discards it. */
  onRejection: (item: Item, error: RequestError) => void;
  reportError: ErrorReporter;
}

export interface QueueWorker {
  /** Starts sending, unless a backoff is in progress. */
  requestFlush: () => void;
  /** Sends at once. Resolves when the queue is empty or an attempt has failed; never rejects. */
  flushQueue: () => Promise<void>;
  stop: () => void;
}

function getBackoffMs(failureCount: number): number {
  const upperBoundMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return upperBoundMs * (0.5 + Math.random() / 2);
}

/** Sends a queue's items one at a time. Every failure except a rejection is retried indefinitely, with jittered backoff. */
export function createQueueWorker<Item>({
  getNextItem,
  sendItem,
  onRejection,
  reportError,
}: QueueWorkerOptions<Item>): QueueWorker {
  let isStopped = false;
  let isSending = false;
  let lastFlush = Promise.resolve();
  let backoffTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasReportedError = false;

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    backoffTimeout = setTimeout(() => void flushQueue(), getBackoffMs(failureCount));
    if (!hasReportedError && !hasErrorCode(error, 'network', 'timeout', 'unauthenticated')) {
      hasReportedError = true;
      reportError(error, () => void flushQueue());
    }
  }

  async function sendItems(): Promise<void> {
    isSending = true;
    for (let item = getNextItem(); item !== undefined && !isStopped; item = getNextItem()) {
      try {
        await sendItem(item);
        failureCount = 0;
        hasReportedError = false;
      } catch (error) {
        if (isStopped) {
          break;
        }
        if (!isRejection(error)) {
          scheduleRetry(error);
          break;
        }
        onRejection(item, error);
      }
    }
    isSending = false;
  }

  function flushQueue(): Promise<void> {
    clearTimeout(backoffTimeout);
    backoffTimeout = undefined;
    if (!isSending) {
      lastFlush = sendItems();
    }
    return lastFlush;
  }

  return {
    flushQueue,
    requestFlush() {
      if (backoffTimeout === undefined) {
        void flushQueue();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(backoffTimeout);
    },
  };
}
