import sql, { type Sql } from 'sql-template-tag';
import { buildBlockCondition, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { MAX_UNREAD_COUNT } from '../notifications/schemas.ts';
import { MESSAGE_COLUMNS, type MessageRow } from './queries.ts';
import type { Channel } from './schemas.ts';

export interface ChannelReference {
  id: string;
  squadId: string;
}

export interface ChannelState extends ChannelReference {
  lastSequenceNumber: number;
  revision: number;
  /** The users whom the viewer has blocked, sorted. */
  blockedUserIds: string[];
}

/** The remaining columns are those of the last visible message. They are null when there is none. */
export type ChannelRow = { channel: Omit<Channel, 'lastMessage'> } & (MessageRow | { id: null });

/** Returns undefined unless `viewerId` is a member of the channel's squad. */
export function findChannel(
  database: Queryable,
  channelId: string,
  viewerId: string,
): Promise<ChannelState | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id, squad_id AS "squadId", last_sequence_number AS "lastSequenceNumber", revision,
      to_json(ARRAY(SELECT blocked_user_id FROM blocks WHERE user_id = ${viewerId} ORDER BY 1)) AS "blockedUserIds"
    FROM channels
    WHERE id = ${channelId} AND ${buildMemberCondition(sql`channels.squad_id`, viewerId)}`);
}

/** Throws not_found unless `viewerId` is a member of the channel's squad. */
export async function requireChannel(database: Queryable, channelId: string, viewerId: string): Promise<ChannelState> {
  const channel = await findChannel(database, channelId, viewerId);
  if (!channel) {
    throw createNotFoundError('channel', channelId);
  }
  return channel;
}

export function listChannels(database: Queryable, userId: string): Promise<ChannelRow[]> {
  const isVisibleInChannel = sql`messages.channel_id = channels.id AND NOT messages.is_deleted
    AND NOT ${buildBlockCondition(userId, sql`messages.sender_id`)}`;
  const unreadMessages = sql`
    SELECT FROM messages
    WHERE ${isVisibleInChannel} AND sequence_number > member.last_read_sequence_number AND sender_id <> ${userId}
    ORDER BY sequence_number DESC
    LIMIT ${MAX_UNREAD_COUNT}`;

  return database.queryRows(sql`
    SELECT last_message.*, json_build_object(
      'id', channels.id, 'squadId', channels.squad_id, 'isMuted', member.is_muted,
      'lastReadSequenceNumber', member.last_read_sequence_number,
      'unreadCount', (SELECT count(*) FROM (${unreadMessages}) unread_message)
    ) AS channel
    FROM channel_members member
    JOIN channels ON channels.squad_id = member.squad_id
    LEFT JOIN LATERAL (
      SELECT ${MESSAGE_COLUMNS} FROM messages WHERE ${isVisibleInChannel} ORDER BY sequence_number DESC LIMIT 1
    ) last_message ON true
    WHERE member.user_id = ${userId}
    ORDER BY last_message."createdAt" DESC NULLS LAST, channels.id`);
}

/** Returns false when the stored position is already at or past `sequenceNumber`. */
export async function advanceReadPosition(
  database: Queryable,
  squadId: string,
  userId: string,
  sequenceNumber: number,
): Promise<boolean> {
  const rowCount = await database.executeStatement(sql`
    UPDATE channel_members SET last_read_sequence_number = ${sequenceNumber}
    WHERE squad_id = ${squadId} AND user_id = ${userId} AND last_read_sequence_number < ${sequenceNumber}`);
  return rowCount > 0;
}

export async function updateMuteSetting(
  database: Queryable,
  squadId: string,
  userId: string,
  isMuted: boolean,
): Promise<void> {
  await database.executeStatement(
    sql`UPDATE channel_members SET is_muted = ${isMuted} WHERE squad_id = ${squadId} AND user_id = ${userId}`,
  );
}

/** Applies to each channel that has an undeleted message matching `messageCondition`. Locks the channels in id order. */
export function incrementChannelRevisions(
  transaction: Transaction,
  messageCondition: Sql,
): Promise<ChannelReference[]> {
  return transaction.queryRows(sql`
    UPDATE channels SET revision = revision + 1
    WHERE id IN (
      SELECT id FROM channels
      WHERE id IN (SELECT channel_id FROM messages WHERE ${messageCondition} AND NOT is_deleted)
      ORDER BY id
      FOR NO KEY UPDATE
    )
    RETURNING id, squad_id AS "squadId"`);
}
