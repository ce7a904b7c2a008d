import type { Realtime } from '../realtime/realtime';
import type { SessionContext } from '../session/sessionContext';
import { openDraftStore, type DraftStore } from './draftStore';
import { startHistorySync } from './historySync';
import { listUnsentMessages, openOutbox, type Outbox } from './outbox';
import { startReadPositionSync, type ReadPositionSync } from './readPositions';

export interface ChatSync extends Outbox, ReadPositionSync {
  drafts: DraftStore;
  /** The squads whose chat the user is looking at. Their messages are not displayed as notifications. */
  visibleSquadIds: Set<string>;
  /** Deletes the draft and the unsent messages of a channel that the user is no longer in. */
  discardUnsentContent: (channelId: string) => Promise<void>;
}

export async function startChatSync(context: SessionContext, realtime: Realtime): Promise<ChatSync> {
  const [outbox, drafts] = await Promise.all([openOutbox(context, realtime), openDraftStore(context)]);
  const readPositions = startReadPositionSync(context);
  const stopHistorySync = startHistorySync(context, realtime);

  async function synchronize(): Promise<void> {
    await Promise.all([outbox.synchronize(), readPositions.synchronize()]);
  }

  const unsubscribe = realtime.subscribeToFrames(frame => {
    if (frame.type === 'ready') {
      void synchronize();
    }
  });

  return {
    ...outbox,
    markChannelRead: readPositions.markChannelRead,
    drafts,
    visibleSquadIds: new Set(),
    async discardUnsentContent(channelId) {
      const messages = listUnsentMessages(outbox.unsentMessages.getState(), channelId);
      await Promise.all([drafts.deleteDraft(channelId), ...messages.map(outbox.removeUnsentMessage)]);
    },
    synchronize,
    stop() {
      unsubscribe();
      stopHistorySync();
      readPositions.stop();
      outbox.stop();
    },
  };
}
