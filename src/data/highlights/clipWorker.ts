import { createStore, type StoreApi } from 'zustand';
import type { RequestError } from '../api/errors';
import type { SessionContext } from '../session/sessionContext';
import { createQueueWorker, type QueueWorker } from '../sync/queueWorker';
import { findNextClip, type ClipRecord } from './clipRecord';
import { sendDeletion, uploadClip } from './clipRequests';
import type { ClipStore } from './clipStore';
import { cacheUploadedHighlight, removeCachedHighlight } from './highlightCache';

interface ActiveUpload {
  clipId: string;
  /** Runs from 0 to 1. */
  fraction: number;
  controller: AbortController;
}

export interface ClipWorker extends QueueWorker {
  activeUpload: StoreApi<ActiveUpload | null>;
  /** Does nothing unless `clipId` is being uploaded. */
  abortUpload: (clipId: string) => void;
}

/** Uploads one clip at a time, and deletes a clip from the phone once the server has it. */
export function createClipWorker(
  context: SessionContext,
  store: ClipStore,
  isGameOnServer: (gameId: string) => boolean,
): ClipWorker {
  const activeUpload = createStore<ActiveUpload | null>(() => null);

  async function performUpload(record: ClipRecord, controller: AbortController): Promise<void> {
    const onProgress = (fraction: number): void => activeUpload.setState({ clipId: record.id, fraction, controller });
    onProgress(0);
    const highlight = await uploadClip(context, record, { onProgress, signal: controller.signal });
    if (!controller.signal.aborted) {
      cacheUploadedHighlight(context, highlight);
      await store.deleteClip(record.id);
    }
  }

  async function performDeletion(record: ClipRecord): Promise<void> {
    await sendDeletion(context.api, record.id);
    removeCachedHighlight(context, record.id);
    await store.deleteClip(record.id);
  }

  async function sendRecord(record: ClipRecord): Promise<void> {
    const controller = new AbortController();
    try {
      await (record.isDiscarded ? performDeletion(record) : performUpload(record, controller));
    } catch (error) {
      if (!controller.signal.aborted) {
        await store.updateRecord(record.id, { lastFailureTimeMs: Date.now() });
        throw error;
      }
    } finally {
      activeUpload.setState(null);
    }
  }

  /** The user no longer sees a discarded clip, so a rejected deletion is not kept for them to retry. */
  function handleRejection(record: ClipRecord, error: RequestError): void {
    const write = record.isDiscarded
      ? store.deleteClip(record.id)
      : store.updateRecord(record.id, { rejectionCode: error.code });
    write.catch(context.reportError);
  }

  const worker = createQueueWorker<ClipRecord>({
    getNextItem: () => findNextClip(store.listRecords(), isGameOnServer),
    sendItem: sendRecord,
    onRejection: handleRejection,
    reportError: context.reportError,
  });

  return {
    ...worker,
    activeUpload,
    abortUpload(clipId) {
      const upload = activeUpload.getState();
      if (upload?.clipId === clipId) {
        upload.controller.abort();
      }
    },
    stop() {
      worker.stop();
      activeUpload.getState()?.controller.abort();
    },
  };
}
