import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { UNREFERENCED_IMAGE_CONDITION } from '../../lib/images.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import type { Image } from '../images/schemas.ts';
import type { Message, NewMessage } from './schemas.ts';

export interface MessageRow extends Omit<Message, 'status' | 'sender' | 'image'> {
  isDeleted: boolean;
  sender: UserSummaryRow | null;
  image: Omit<Image, 'url'> | null;
}

/** Sequence numbers, both ends included. */
export interface SequenceRange {
  first: number;
  last: number;
}

/** Selects the MessageRow of the `messages` row in scope. */
export const MESSAGE_COLUMNS = sql`
  messages.id, messages.channel_id AS "channelId", messages.sequence_number AS "sequenceNumber", messages.text,
  messages.is_deleted AS "isDeleted", ${buildIsoTimestamp(sql`messages.created_at`)} AS "createdAt",
  (SELECT ${buildUserSummaryJson('users')} FROM users WHERE users.id = messages.sender_id) AS sender,
  (
    SELECT json_build_object('id', images.id, 'width', images.width, 'height', images.height)
    FROM images WHERE images.id = messages.image_id
  ) AS image`;

export function findMessage(database: Queryable, messageId: string): Promise<MessageRow | undefined> {
  return database.queryOptionalRow(sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ${messageId}`);
}

/** `blockingViewerIds` are those of `viewerIds` who blocked the message's sender. */
export function listMessages(
  database: Queryable,
  channelId: string,
  { first, last }: SequenceRange,
  viewerIds: string[],
): Promise<(MessageRow & { blockingViewerIds: string[] })[]> {
  return database.queryRowsAsJson(sql`
    SELECT ${MESSAGE_COLUMNS},
      to_json(ARRAY(
        SELECT user_id FROM blocks WHERE user_id = ANY(${viewerIds}) AND blocked_user_id = messages.sender_id
      )) AS "blockingViewerIds"
    FROM messages
    WHERE channel_id = ${channelId} AND sequence_number BETWEEN ${first} AND ${last}
    ORDER BY sequence_number`);
}

/**
 * Locks the channel until commit, so messages commit in sequence order. The sender is locked before it, as in an
 * account deletion. Returns undefined when the channel or the sender was deleted.
 */
export function insertMessage(
  transaction: Transaction,
  message: NewMessage,
  now: Date,
): Promise<MessageRow | undefined> {
  const { id, channelId, senderId, text, imageId } = message;
  return transaction.queryOptionalRow(sql`
    WITH channel AS (
      UPDATE channels SET last_sequence_number = last_sequence_number + 1
      WHERE id = ${channelId} AND EXISTS (SELECT FROM users WHERE id = ${senderId} FOR KEY SHARE)
      RETURNING id, last_sequence_number
    )
    INSERT INTO messages (id, channel_id, sequence_number, sender_id, text, image_id, created_at)
    SELECT ${id}, channel.id, channel.last_sequence_number, ${senderId}, ${text}, ${imageId}, ${now} FROM channel
    RETURNING ${MESSAGE_COLUMNS}`);
}

/** Empties the messages that match `condition`, and returns the ids of the images that they had. */
export async function markMessagesDeleted(transaction: Transaction, condition: Sql): Promise<string[]> {
  const imageIds = await transaction.queryIds(
    sql`SELECT image_id AS id FROM messages WHERE ${condition} AND image_id IS NOT NULL`,
  );
  await transaction.executeStatement(
    sql`UPDATE messages SET is_deleted = true, text = '', image_id = NULL WHERE ${condition} AND NOT is_deleted`,
  );
  return imageIds;
}

/** Keeps an image that is also an avatar, a squad photo or part of another message. */
export async function deleteImagesIfUnreferenced(transaction: Transaction, imageIds: string[]): Promise<void> {
  await transaction.executeStatement(
    sql`DELETE FROM images WHERE id = ANY(${imageIds}) AND ${UNREFERENCED_IMAGE_CONDITION}`,
  );
}
