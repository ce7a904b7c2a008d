import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { PickedImage } from '@device/media';
import type { MessageDraft } from '@domain/chat/messages';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore, type RecordsById } from '../sync/recordStore';
import { deleteLocalImage, localImageSchema, storeLocalImage } from './localImages';

export const EMPTY_DRAFT: MessageDraft = { text: '', image: null };

/** A record of an earlier release can name a temporary file as its image. Its text is still restored. */
const storedDraftSchema = v.object({ text: v.string(), image: v.fallback(v.nullable(localImageSchema), null) });

/** What the user has typed and not sent, by channel. It exists only on this phone. */
export interface DraftStore {
  records: StoreApi<RecordsById<MessageDraft>>;
  getDraft: (channelId: string) => MessageDraft;
  /** Deletes no file, so that a sent draft's image can pass to the outbox. */
  updateDraft: (channelId: string, change: Partial<MessageDraft>) => void;
  /** Deletes the file of the previous image. Rejects, and changes nothing, when `pickedImage` cannot be stored. */
  replaceImage: (channelId: string, pickedImage: PickedImage | null) => Promise<void>;
  deleteDraft: (channelId: string) => Promise<void>;
  deleteDrafts: () => Promise<void>;
}

export function hasDraftContent({ text, image }: MessageDraft): boolean {
  return text.trim() !== '' || image !== null;
}

export async function openDraftStore({ storage, device: { files } }: SessionContext): Promise<DraftStore> {
  const { store, saveRecord, deleteRecord } = await openRecordStore<MessageDraft>(
    // With full storage, every keystroke would report an error. The draft then stays in memory.
    { storage, reportError: () => {} },
    {
      keyPrefix: 'messageDraft:',
      version: 1,
      parseRecord: value => v.parse(storedDraftSchema, value),
    },
  );

  function getDraft(channelId: string): MessageDraft {
    return store.getState()[channelId] ?? EMPTY_DRAFT;
  }

  function updateDraft(channelId: string, change: Partial<MessageDraft>): void {
    const draft = { ...getDraft(channelId), ...change };
    const isEmpty = draft.text === '' && draft.image === null;
    void (isEmpty ? deleteRecord(channelId) : saveRecord(channelId, draft));
  }

  async function replaceImage(channelId: string, pickedImage: PickedImage | null): Promise<void> {
    const image = pickedImage && (await storeLocalImage(files, pickedImage));
    const previousImage = getDraft(channelId).image;
    updateDraft(channelId, { image });
    await deleteLocalImage(files, previousImage);
  }

  async function deleteDraft(channelId: string): Promise<void> {
    const { image } = getDraft(channelId);
    await deleteRecord(channelId);
    await deleteLocalImage(files, image);
  }

  return {
    records: store,
    getDraft,
    updateDraft,
    replaceImage,
    deleteDraft,
    async deleteDrafts() {
      await Promise.all(Object.keys(store.getState()).map(deleteDraft));
    },
  };
}
