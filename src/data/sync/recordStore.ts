import { createStore, type StoreApi } from 'zustand';
import type { SessionContext } from '../session/sessionContext';

export class StorageError extends Error {
  readonly code: 'storage_write_failed' | 'storage_record_corrupt';

  constructor(code: StorageError['code'], key: string, cause: unknown) {
    super(`${code} for key ${key}: ${String(cause)}`);
    this.code = code;
  }
}

export type RecordsById<Item> = Record<string, Item>;

/** Records that exist only on this phone. Each is one versioned storage value, so that one write is atomic. */
export interface RecordStore<Item> {
  store: StoreApi<RecordsById<Item>>;
  /** Updates `store` synchronously. Resolves after the storage write; a failed write is reported and not thrown. */
  saveRecord: (id: string, record: Item) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
}

interface RecordFormat<Item> {
  keyPrefix: string;
  version: number;
  /** Throws when `value` is not a valid record. */
  parseRecord: (value: unknown) => Item;
}

type StorageContext = Pick<SessionContext, 'storage' | 'reportError'>;

function parseStoredValue<Item>(value: string | null, format: RecordFormat<Item>): Item {
  const { version, record } = JSON.parse(value ?? '') as { version: number; record: unknown };
  if (version !== format.version) {
    throw new Error(`version is ${version}, expected ${format.version}`);
  }
  return format.parseRecord(record);
}

/** Reports `key` at one launch only. While the marker cannot be read or written, every launch reports it. */
async function reportCorruptRecord(
  { storage, reportError }: StorageContext,
  key: string,
  cause: unknown,
): Promise<void> {
  const markerKey = `reportedCorruption:${key}`;
  const marker = await storage.getItem(markerKey).catch(() => null);
  if (marker === null) {
    reportError(new StorageError('storage_record_corrupt', key, cause));
    await Promise.allSettled([storage.setItem(markerKey, 'true')]);
  }
}

/** An unreadable record stays in storage, where a later launch may be able to read it. The other records still load. */
async function loadRecords<Item>(context: StorageContext, format: RecordFormat<Item>): Promise<RecordsById<Item>> {
  const { storage } = context;
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(format.keyPrefix));
  const records: RecordsById<Item> = {};
  for (const key of keys) {
    try {
      records[key.slice(format.keyPrefix.length)] = parseStoredValue(await storage.getItem(key), format);
    } catch (error) {
      await reportCorruptRecord(context, key, error);
    }
  }
  return records;
}

export async function openRecordStore<Item>(
  context: StorageContext,
  format: RecordFormat<Item>,
): Promise<RecordStore<Item>> {
  const { storage, reportError } = context;
  const initialRecords = await loadRecords(context, format);
  const store = createStore<RecordsById<Item>>(() => initialRecords);
  const unwrittenIds = new Set<string>();
  let lastWrite = Promise.resolve();

  async function writeUnwrittenRecords(): Promise<void> {
    for (const id of [...unwrittenIds]) {
      const key = format.keyPrefix + id;
      const record = store.getState()[id];
      unwrittenIds.delete(id);
      try {
        await (record === undefined
          ? storage.removeItem(key)
          : storage.setItem(key, JSON.stringify({ version: format.version, record })));
      } catch (error) {
        unwrittenIds.add(id);
        reportError(new StorageError('storage_write_failed', key, error), () => void scheduleWrite(id));
      }
    }
  }

  /** Writes run one at a time and store the latest value, so an older value never replaces a newer one. */
  function scheduleWrite(id: string): Promise<void> {
    unwrittenIds.add(id);
    lastWrite = lastWrite.then(writeUnwrittenRecords);
    return lastWrite;
  }

  return {
    store,
    saveRecord(id, record) {
      store.setState({ [id]: record });
      return scheduleWrite(id);
    },
    deleteRecord(id) {
      const records = { ...store.getState() };
      delete records[id];
      store.setState(records, true);
      return scheduleWrite(id);
    },
  };
}
