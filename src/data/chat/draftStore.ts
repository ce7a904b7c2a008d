import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore, type RecordsById } from '../sync/recordStore';
import type { MessageDraft } from './outbox';

export const EMPTY_DRAFT: MessageDraft = { text: '', image: null };

/** A draft's image is a temporary file of the image picker, so only the text is restored after a restart. */
const storedDraftSchema = v.object({ text: v.string() });

/** What the user has typed and not sent, by channel. It exists only on this phone. */
export interface DraftStore {
  records: StoreApi<RecordsById<MessageDraft>>;
  getDraft: (channelId: string) => MessageDraft;
  updateDraft: (channelId: string, change: Partial<MessageDraft>) => void;
  deleteDrafts: () => Promise<void>;
}

export function hasDraftContent({ text, image }: MessageDraft): boolean {
  return text.trim() !== '' || image !== null;
}

export async function openDraftStore({ storage }: SessionContext): Promise<DraftStore> {
  const { store, saveRecord, deleteRecord } = await openRecordStore<MessageDraft>(
    // With full storage, every keystroke would report an error. The draft then stays in memory.
    { storage, reportError: () => {} },
    {
      keyPrefix: 'messageDraft:',
      version: 1,
      parseRecord: value => ({ ...EMPTY_DRAFT, ...v.parse(storedDraftSchema, value) }),
    },
  );

  function getDraft(channelId: string): MessageDraft {
    return store.getState()[channelId] ?? EMPTY_DRAFT;
  }

  return {
    records: store,
    getDraft,
    updateDraft(channelId, change) {
      const draft = { ...getDraft(channelId), ...change };
      const isEmpty = draft.text === '' && draft.image === null;
      void (isEmpty ? deleteRecord(channelId) : saveRecord(channelId, draft));
    },
    async deleteDrafts() {
      await Promise.all(Object.keys(store.getState()).map(deleteRecord));
    },
  };
}
