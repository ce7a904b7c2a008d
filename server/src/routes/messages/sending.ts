import type { Dependencies } from '../../dependencies.ts';
import { isConstraintViolation, type Transaction } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import { requireOwnImage } from '../../lib/images.ts';
import { createChatNotifications } from '../notifications/service.ts';
import { requireChannel } from './channelQueries.ts';
import { findMessage, insertMessage, type MessageRow } from './queries.ts';
import { toMessage } from './responses.ts';
import type { Message, NewMessage } from './schemas.ts';

interface StoredMessage {
  squadId: string;
  row: MessageRow;
  isDuplicate: boolean;
}

async function storeMessage(transaction: Transaction, message: NewMessage, now: Date): Promise<StoredMessage> {
  const { id, channelId, senderId, imageId } = message;
  const { squadId } = await requireChannel(transaction, channelId, senderId);

  const existingRow = await findMessage(transaction, id);
  if (existingRow) {
    if (existingRow.sender?.id !== senderId || existingRow.channelId !== channelId) {
      throw new ApiError('id_in_use', `message ${id} belongs to another user or channel`);
    }
    return { squadId, row: existingRow, isDuplicate: true };
  }

  if (imageId) {
    await requireOwnImage(transaction, { imageId, ownerId: senderId, fieldName: 'imageId' });
  }
  // Notifications reference the squad. They come first to keep the lock order of a squad deletion: squad, then channel.
  await createChatNotifications(transaction, { squadId, actorId: senderId, createdAt: now });
  const row = await insertMessage(transaction, message, now);
  if (!row) {
    throw createNotFoundError('channel', channelId);
  }
  return { squadId, row, isDuplicate: false };
}

/** A repeated `message.id` returns the message that is already stored. */
export async function sendMessage(
  { database, clock, eventPublisher, urlSigner }: Dependencies,
  message: NewMessage,
): Promise<{ message: Message; isDuplicate: boolean }> {
  const runAttempt = (): Promise<StoredMessage> =>
    database.runTransaction(transaction => storeMessage(transaction, message, clock.getCurrentTime()));

  const { squadId, row, isDuplicate } = await runAttempt().catch((error: unknown) => {
    // A concurrent send stored the same id. The second attempt finds that message.
    if (isConstraintViolation(error, 'messages_pkey')) {
      return runAttempt();
    }
    throw error;
  });

  // A duplicate is published too: the instance that stored it may have ended before it published.
  eventPublisher.publishEvent({
    audience: { squadId },
    change: { type: 'message.new', channelId: row.channelId, sequenceNumber: row.sequenceNumber },
  });
  return { message: toMessage(urlSigner, row), isDuplicate };
}
