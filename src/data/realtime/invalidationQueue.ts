import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

const FLUSH_DELAY_MS = 100;

export interface InvalidationQueue {
  enqueueInvalidation: (filters: QueryFilters) => void;
  /**
   * Invalidates nothing until `performWrite` settles. The frame of a write can arrive before its response, and a refetch
   * would then take a deleted resource from the screen that is deleting it.
   */
  deferInvalidations: (performWrite: () => Promise<void>) => Promise<void>;
  stop: () => void;
}

/**
 * Invalidates a query once for a burst of changes. A query that is fetching stays queued until its response arrives:
 * that response may predate the change, and cancelling it on every change would starve a slow request.
 */
export function createInvalidationQueue(queryClient: QueryClient): InvalidationQueue {
  const queuedQueries = new Set<Query>();
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;
  let pendingWriteCount = 0;

  function scheduleFlush(): void {
    if (queuedQueries.size > 0) {
      flushTimeout ??= setTimeout(flushQueue, FLUSH_DELAY_MS);
    }
  }

  function flushQueue(): void {
    flushTimeout = undefined;
    if (pendingWriteCount > 0) {
      return;
    }
    const dueQueries = new Set([...queuedQueries].filter(query => query.state.fetchStatus !== 'fetching'));
    dueQueries.forEach(query => queuedQueries.delete(query));
    void queryClient.invalidateQueries({ predicate: query => dueQueries.has(query) });
    scheduleFlush();
  }

  // A query that is removed during a request keeps the status 'fetching'.
  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'removed') {
      queuedQueries.delete(event.query as Query);
    }
  });

  return {
    enqueueInvalidation(filters) {
      for (const query of queryClient.getQueryCache().findAll(filters)) {
        queuedQueries.add(query);
      }
      scheduleFlush();
    },
    async deferInvalidations(performWrite) {
      pendingWriteCount++;
      try {
        await performWrite();
      } finally {
        pendingWriteCount--;
        scheduleFlush();
      }
    },
    stop() {
      unsubscribe();
      clearTimeout(flushTimeout);
    },
  };
}
