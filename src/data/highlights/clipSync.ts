import type { GameSync } from '../games/gameSync';
import type { QueueService, SessionContext } from '../session/sessionContext';
import { openClipDrafts, type ClipDrafts } from './clipDrafts';
import { deleteClipFiles } from './clipFiles';
import { createClipRecord, type NewClip } from './clipRecord';
import { openClipStore, type ClipStore } from './clipStore';
import { createClipWorker, type ClipWorker } from './clipWorker';

export interface ClipSync
  extends QueueService, Pick<ClipStore, 'records' | 'getClipUris'>, Pick<ClipWorker, 'activeUpload'> {
  drafts: ClipDrafts;
  /** Resolves when the clip is stored on the phone. It does not wait for the upload. */
  addClip: (clip: NewClip) => Promise<void>;
  /** Sends a failed or rejected clip again, without waiting for the backoff. */
  retryClip: (clipId: string) => Promise<void>;
  discardClip: (clipId: string) => Promise<void>;
}

export async function startClipSync(context: SessionContext, games: GameSync): Promise<ClipSync> {
  const store = await openClipStore(context);
  const drafts = await openClipDrafts(context, Object.keys(store.records.getState()));
  const worker = createClipWorker(context, store, games.isGameOnServer);
  const unsubscribeFromGames = games.subscribeToGameCreation(worker.requestFlush);

  return {
    drafts,
    records: store.records,
    getClipUris: store.getClipUris,
    activeUpload: worker.activeUpload,
    async addClip(clip) {
      await store.insertClip(createClipRecord(clip), clip.recording);
      await drafts.deleteRecord(clip.id);
      worker.requestFlush();
    },
    async retryClip(clipId) {
      await store.updateRecord(clipId, { rejectionCode: null, lastFailureTimeMs: null });
      await worker.flushQueue();
    },
    async discardClip(clipId) {
      worker.abortUpload(clipId);
      await store.updateRecord(clipId, { isDiscarded: true });
      await deleteClipFiles(context.device.files, clipId);
      worker.requestFlush();
    },
    async synchronize() {
      // A background fetch ends when this resolves, so it has to cover the clips that wait for their game.
      if (store.listRecords().some(record => !games.isGameOnServer(record.game.id))) {
        await games.synchronize();
      }
      await worker.flushQueue();
    },
    stop() {
      unsubscribeFromGames();
      worker.stop();
    },
    countUnsentItems: () =>
      store.listRecords().filter(record => !record.isDiscarded).length + drafts.listDrafts().length,
    async discardUnsentItems() {
      await Promise.all(store.listRecords().map(record => store.deleteClip(record.id)));
      await Promise.all(drafts.listDrafts().map(drafts.discardDraft));
    },
  };
}
