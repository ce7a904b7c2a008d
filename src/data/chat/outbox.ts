import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { MessageDraft, UnsentMessage } from '@domain/chat/messages';
import type { ErrorCode } from '@domain/generated/api';
import type { RequestError } from '../api/errors';
import type { Realtime } from '../realtime/realtime';
import type { QueueService, SessionContext } from '../session/sessionContext';
import { createQueueWorker, type QueueWorker } from '../sync/queueWorker';
import { openRecordStore, type RecordsById } from '../sync/recordStore';
import { deliverMessage, uploadStoredImage } from './delivery';
import { deleteLocalImage, localImageSchema } from './localImages';

const unsentMessageSchema: v.GenericSchema<UnsentMessage> = v.object({
  status: v.literal('unsent'),
  id: v.string(),
  channelId: v.string(),
  queueIndex: v.number(),
  text: v.string(),
  image: v.nullable(localImageSchema),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  rejectionCode: v.nullable(v.custom<ErrorCode>(value => typeof value === 'string')),
});

export interface Outbox extends QueueService {
  unsentMessages: StoreApi<RecordsById<UnsentMessage>>;
  /** Never waits for the network. The outbox deletes the file of `draft.image` with the message. */
  enqueueMessage: (channelId: string, draft: MessageDraft) => Promise<void>;
  retryRejectedMessage: (message: UnsentMessage) => void;
  removeUnsentMessage: (message: UnsentMessage) => Promise<void>;
}

/** In sending order. */
export function listUnsentMessages(records: RecordsById<UnsentMessage>, channelId: string): UnsentMessage[] {
  return Object.values(records)
    .filter(message => message.channelId === channelId)
    .sort((first, second) => first.queueIndex - second.queueIndex);
}

/** Stores unsent messages on the phone and sends them in order. One channel never blocks another. */
export async function openOutbox(context: SessionContext, realtime: Realtime): Promise<Outbox> {
  const { store, saveRecord, deleteRecord } = await openRecordStore(context, {
    keyPrefix: 'message:',
    version: 1,
    parseRecord: value => v.parse(unsentMessageSchema, value),
  });
  const workersByChannelId = new Map<string, QueueWorker>();
  let isStopped = false;

  function listAllMessages(): UnsentMessage[] {
    return Object.values(store.getState());
  }

  async function removeUnsentMessage({ id, image }: UnsentMessage): Promise<void> {
    await deleteRecord(id);
    await deleteLocalImage(context.device.files, image);
  }

  /** The user can discard a message while it is being sent. */
  function isQueued(message: UnsentMessage): boolean {
    return message.id in store.getState();
  }

  async function sendMessage(message: UnsentMessage): Promise<void> {
    // Without a socket, every retry would upload the image again.
    await realtime.waitUntilReady();
    if (message.image) {
      await uploadStoredImage(context, message.image.id);
    }
    if (isQueued(message)) {
      await deliverMessage(context, realtime, message);
      await removeUnsentMessage(message);
    }
  }

  function markMessageRejected(message: UnsentMessage, error: RequestError): void {
    if (isQueued(message)) {
      void saveRecord(message.id, { ...message, rejectionCode: error.code as ErrorCode });
    }
  }

  function getWorker(channelId: string): QueueWorker {
    const worker =
      workersByChannelId.get(channelId) ??
      createQueueWorker({
        getNextItem: () => listUnsentMessages(store.getState(), channelId).find(message => !message.rejectionCode),
        sendItem: sendMessage,
        onRejection: markMessageRejected,
        reportError: context.reportError,
      });
    workersByChannelId.set(channelId, worker);
    return worker;
  }

  async function enqueueMessage(channelId: string, draft: MessageDraft): Promise<void> {
    const message: UnsentMessage = {
      status: 'unsent',
      id: createId(),
      channelId,
      queueIndex: Math.max(0, ...listAllMessages().map(({ queueIndex }) => queueIndex + 1)),
      text: draft.text.trim(),
      image: draft.image,
      createdAt: new Date().toISOString(),
      rejectionCode: null,
    };
    await saveRecord(message.id, message);
    if (!isStopped) {
      getWorker(channelId).requestFlush();
    }
  }

  return {
    unsentMessages: store,
    enqueueMessage,
    removeUnsentMessage,
    retryRejectedMessage(message) {
      void saveRecord(message.id, { ...message, rejectionCode: null });
      void getWorker(message.channelId).flushQueue();
    },
    async synchronize() {
      const channelIds = new Set(listAllMessages().map(message => message.channelId));
      await Promise.all([...channelIds].map(channelId => getWorker(channelId).flushQueue()));
    },
    stop() {
      isStopped = true;
      workersByChannelId.forEach(worker => worker.stop());
    },
    countUnsentItems: () => listAllMessages().length,
    async discardUnsentItems() {
      await Promise.all(listAllMessages().map(removeUnsentMessage));
    },
  };
}
