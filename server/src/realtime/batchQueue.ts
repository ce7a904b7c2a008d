interface BatchQueue<Item> {
  addItem(item: Item): void;
  /** Resolves when every item added so far has been processed. */
  flushItems(): Promise<void>;
}

/** Processes one batch at a time. Items that are added while a batch is in progress form the next batch. */
export function createBatchQueue<Item>(
  processBatch: (items: Item[]) => Promise<unknown>,
  onError: (error: unknown) => void,
): BatchQueue<Item> {
  const pendingItems: Item[] = [];
  let lastBatch: Promise<unknown> = Promise.resolve();

  return {
    addItem(item) {
      pendingItems.push(item);
      if (pendingItems.length === 1) {
        lastBatch = lastBatch.then(() => processBatch(pendingItems.splice(0))).catch(onError);
      }
    },
    async flushItems() {
      await lastBatch;
    },
  };
}
