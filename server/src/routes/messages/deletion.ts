import sql, { type Sql } from 'sql-template-tag';
import type { Dependencies } from '../../dependencies.ts';
import { requireSquadAdmin } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import type { RealtimeEvent } from '../../realtime/events.ts';
import { findChannel, incrementChannelRevisions, type ChannelReference } from './channelQueries.ts';
import { deleteImagesIfUnreferenced, findMessage, markMessagesDeleted } from './queries.ts';

/** Returns the channels in which a message changed. */
async function replaceWithTombstones(transaction: Transaction, messageCondition: Sql): Promise<ChannelReference[]> {
  const channels = await incrementChannelRevisions(transaction, messageCondition);
  const imageIds = await markMessagesDeleted(transaction, messageCondition);
  await deleteImagesIfUnreferenced(transaction, imageIds);
  return channels;
}

/** Throws not_found for a non-member, and admin_required for a member who is neither the sender nor an admin. */
export async function requireSenderOrAdmin(database: Queryable, messageId: string, userId: string): Promise<void> {
  const message = await findMessage(database, messageId);
  const channel = message && (await findChannel(database, message.channelId, userId));
  if (!channel) {
    throw createNotFoundError('message', messageId);
  }
  if (message.sender?.id !== userId) {
    await requireSquadAdmin(database, channel.squadId, userId);
  }
}

/** Leaves a tombstone and deletes the image. It checks no permission, and throws not_found for an unknown id. */
export async function deleteMessage({ database, eventPublisher }: Dependencies, messageId: string): Promise<void> {
  const message = await findMessage(database, messageId);
  if (!message) {
    throw createNotFoundError('message', messageId);
  }
  const [channel] = await database.runTransaction(transaction =>
    replaceWithTombstones(transaction, sql`messages.id = ${messageId}`),
  );
  if (channel) {
    eventPublisher.publishEvent({
      audience: { squadId: channel.squadId },
      change: { type: 'message.deleted', channelId: channel.id, sequenceNumber: message.sequenceNumber },
    });
  }
}

/** Call it before the `users` row is deleted. Returns the events to publish after commit. */
export async function deleteMessagesOfUser(transaction: Transaction, userId: string): Promise<RealtimeEvent[]> {
  const channels = await replaceWithTombstones(transaction, sql`messages.sender_id = ${userId}`);
  return channels.map(({ id, squadId }) => ({
    audience: { squadId },
    change: { type: 'channel.updated', channelId: id },
  }));
}
