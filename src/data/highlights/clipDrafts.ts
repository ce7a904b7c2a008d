import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { Files } from '@device/files';
import type { UserSummary } from '@domain/generated/api';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore, type RecordsById } from '../sync/recordStore';
import { deleteClipFiles, findClipUris, storeClipFiles } from './clipFiles';
import { clipRecordSchema, createClipRecord, type ClipRecord, type NewClip } from './clipRecord';

/** The recordings that the user has neither saved nor discarded. They survive a restart and are never uploaded. */
export interface ClipDrafts {
  records: StoreApi<RecordsById<ClipRecord>>;
  listDrafts: () => NewClip[];
  /** Returns `clip` with the URIs of its stored files, or unchanged when they cannot be stored. */
  createDraft: (clip: NewClip) => Promise<NewClip>;
  updateTags: (clipId: string, taggedUsers: UserSummary[]) => Promise<void>;
  /** Keeps the files, for the upload queue. */
  deleteRecord: (clipId: string) => Promise<void>;
  discardDraft: (clip: NewClip) => Promise<void>;
}

/** Returns null when a file is missing. */
async function loadDraft(files: Files, record: ClipRecord): Promise<NewClip | null> {
  const { id, game, recordedAt, taggedUsers, durationSec } = record;
  const { videoUri, thumbnailUri } = await findClipUris(files, id);
  if (videoUri === null || thumbnailUri === null) {
    return null;
  }
  return { id, game, recordedAt, taggedUsers, recording: { videoUri, thumbnailUri, durationSec } };
}

export async function openClipDrafts(context: SessionContext, queuedClipIds: string[]): Promise<ClipDrafts> {
  const { files } = context.device;
  const { store: records, ...storage } = await openRecordStore(context, {
    keyPrefix: 'clipDraft:',
    version: 1,
    parseRecord: value => v.parse(clipRecordSchema, value),
  });
  const draftsById = new Map<string, NewClip>();

  function saveDraft(draft: NewClip): Promise<void> {
    draftsById.set(draft.id, draft);
    return storage.saveRecord(draft.id, createClipRecord(draft));
  }

  function deleteRecord(clipId: string): Promise<void> {
    draftsById.delete(clipId);
    return storage.deleteRecord(clipId);
  }

  for (const record of Object.values(records.getState())) {
    const draft = await loadDraft(files, record);
    if (draft && !queuedClipIds.includes(record.id)) {
      draftsById.set(record.id, draft);
    } else {
      // The app was killed during a discard or a save.
      await deleteRecord(record.id);
    }
  }

  return {
    records,
    deleteRecord,
    listDrafts: () => [...draftsById.values()],
    async createDraft(clip) {
      // `addClip` stores the files again, and reports a failure.
      await Promise.allSettled([storeClipFiles(files, clip.id, clip.recording)]);
      const draft = await loadDraft(files, createClipRecord(clip));
      if (draft) {
        await saveDraft(draft);
      }
      return draft ?? clip;
    },
    async updateTags(clipId, taggedUsers) {
      const draft = draftsById.get(clipId);
      if (draft) {
        await saveDraft({ ...draft, taggedUsers });
      }
    },
    async discardDraft({ id, recording }) {
      await deleteClipFiles(files, id);
      await deleteRecord(id);
      // These exist only when `createDraft` could not store them.
      await files.deleteTemporaryFile(recording.videoUri);
      await files.deleteTemporaryFile(recording.thumbnailUri);
    },
  };
}
