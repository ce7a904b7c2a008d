import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore, type RecordsById } from '../sync/recordStore';
import type { GameRecord } from './gameRecord';
import { gameRecordSchema } from './recordSchema';

const DEBOUNCE_MS = 500;

type GameRecordStore = StoreApi<RecordsById<GameRecord>>;

export interface GameStore {
  records: GameRecordStore;
  /** Follows `records`, debounced for edits of a live game, so that a tap does not render the lists under the scoreboard. */
  listedRecords: GameRecordStore;
  getRecord: (gameId: string) => GameRecord | undefined;
  /** Changes only memory. `persistRecords` writes the record to storage. */
  setRecord: (record: GameRecord) => void;
  /** Resolves when storage holds every earlier change. */
  persistRecords: () => Promise<void>;
  deleteRecord: (gameId: string) => Promise<void>;
  close: () => void;
}

function isLive(record: GameRecord | undefined): boolean {
  return record?.game.status === 'live' && !record.isDeleted;
}

export async function openGameStore(context: SessionContext): Promise<GameStore> {
  const { store: records, ...storage } = await openRecordStore(context, {
    keyPrefix: 'game:',
    version: 1,
    parseRecord: value => v.parse(gameRecordSchema, value),
  });
  const listedRecords = createStore(() => records.getState());
  const unsavedRecords = new Map<string, GameRecord>();
  let lastWrite = Promise.resolve();
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;

  function getRecord(gameId: string): GameRecord | undefined {
    return records.getState()[gameId];
  }

  function updateListedRecords(): void {
    clearTimeout(debounceTimeout);
    listedRecords.setState(records.getState(), true);
  }

  function setRecord(record: GameRecord): void {
    const gameId = record.game.id;
    const isLiveEdit = isLive(getRecord(gameId)) && isLive(record);
    unsavedRecords.set(gameId, record);
    records.setState({ [gameId]: record });
    if (isLiveEdit) {
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(updateListedRecords, DEBOUNCE_MS);
    } else {
      updateListedRecords();
    }
  }

  function persistRecords(): Promise<void> {
    for (const [gameId, record] of unsavedRecords) {
      lastWrite = storage.saveRecord(gameId, record);
    }
    unsavedRecords.clear();
    return lastWrite;
  }

  function deleteRecord(gameId: string): Promise<void> {
    unsavedRecords.delete(gameId);
    lastWrite = storage.deleteRecord(gameId);
    updateListedRecords();
    return lastWrite;
  }

  function close(): void {
    clearTimeout(debounceTimeout);
    void persistRecords();
  }

  return { records, listedRecords, getRecord, setRecord, persistRecords, deleteRecord, close };
}
