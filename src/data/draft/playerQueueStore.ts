import { differenceInHours } from 'date-fns/differenceInHours';
import * as v from 'valibot';
import type { Participant } from '@domain/draft/participants';
import { isSamePlayDay } from '@domain/draft/playDay';
import { participantSchema } from '../games/recordSchema';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore } from '../sync/recordStore';

const RECORD_ID = 'current';
const RECENT_QUEUE_HOURS = 2;
const EMPTY_QUEUE: Participant[] = [];

const recordSchema = v.object({ savedAt: v.string(), participants: v.array(participantSchema) });

/** The participants who wait for the next game. The queue exists only on this phone, and expires with its play day. */
export interface PlayerQueueStore {
  getQueue: () => Participant[];
  /** Empty when the queue was last saved RECENT_QUEUE_HOURS ago or more. */
  getRecentQueue: () => Participant[];
  /** `getQueue` returns `participants` at once. Resolves after the storage write. */
  saveQueue: (participants: Participant[]) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

export async function openPlayerQueueStore(context: SessionContext): Promise<PlayerQueueStore> {
  const { store, saveRecord } = await openRecordStore(context, {
    keyPrefix: 'playerQueue:',
    version: 1,
    parseRecord: value => v.parse(recordSchema, value),
  });
  return {
    getQueue() {
      const record = store.getState()[RECORD_ID];
      return record && isSamePlayDay(record.savedAt, new Date()) ? record.participants : EMPTY_QUEUE;
    },
    getRecentQueue() {
      const record = store.getState()[RECORD_ID];
      const isRecent = record && differenceInHours(new Date(), record.savedAt) < RECENT_QUEUE_HOURS;
      return isRecent ? record.participants : EMPTY_QUEUE;
    },
    saveQueue: participants => saveRecord(RECORD_ID, { savedAt: new Date().toISOString(), participants }),
    subscribe: store.subscribe,
  };
}
