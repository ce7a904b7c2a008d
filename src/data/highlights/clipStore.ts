import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { RecordedClip } from '@device/media';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore, type RecordsById } from '../sync/recordStore';
import { deleteClipFiles, findClipUris, storeClipFiles, type ClipUris } from './clipFiles';
import { clipRecordSchema, type ClipRecord } from './clipRecord';

/** The records and the files of the clips on this phone. */
export interface ClipStore {
  records: StoreApi<RecordsById<ClipRecord>>;
  listRecords: () => ClipRecord[];
  getClipUris: (clipId: string) => ClipUris;
  insertClip: (record: ClipRecord, recording: RecordedClip) => Promise<void>;
  /** Does nothing when `clipId` has no record. */
  updateRecord: (clipId: string, changes: Partial<ClipRecord>) => Promise<void>;
  deleteClip: (clipId: string) => Promise<void>;
}

export async function openClipStore(context: SessionContext): Promise<ClipStore> {
  const { files } = context.device;
  const { store: records, ...storage } = await openRecordStore(context, {
    keyPrefix: 'clip:',
    version: 1,
    parseRecord: value => v.parse(clipRecordSchema, value),
  });

  const urisByClipId = new Map<string, ClipUris>();
  for (const clipId of Object.keys(records.getState())) {
    urisByClipId.set(clipId, await findClipUris(files, clipId));
  }

  return {
    records,
    listRecords: () => Object.values(records.getState()),
    getClipUris: clipId => urisByClipId.get(clipId) ?? { videoUri: null, thumbnailUri: null },
    async insertClip(record, recording) {
      await storeClipFiles(files, record.id, recording);
      urisByClipId.set(record.id, await findClipUris(files, record.id));
      await storage.saveRecord(record.id, record);
    },
    async updateRecord(clipId, changes) {
      const record = records.getState()[clipId];
      if (record) {
        await storage.saveRecord(clipId, { ...record, ...changes });
      }
    },
    async deleteClip(clipId) {
      // In the other order, a crash would leave files that no record refers to.
      await deleteClipFiles(files, clipId);
      await storage.deleteRecord(clipId);
      urisByClipId.delete(clipId);
    },
  };
}
