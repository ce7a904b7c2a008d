import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';
import type { NotificationSettings } from './schemas.ts';
import type { NewNotification } from './service.ts';
import { buildBlockedActorCondition } from './visibility.ts';

/** The members who have not muted the squad's channel and have no unread chat notification for it. */
export function listChatRecipientIds(database: Queryable, squadId: string): Promise<string[]> {
  return database.queryIds(sql`
    SELECT user_id AS id FROM channel_members WHERE squad_id = ${squadId} AND NOT is_muted
    EXCEPT
    SELECT user_id FROM notifications WHERE squad_id = ${squadId} AND kind = 'chat' AND NOT is_read`);
}

export async function releaseDeduplicationKey(
  transaction: Transaction,
  { userIds, key, createdUntil }: { userIds: string[]; key: string; createdUntil: Date },
): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE notifications SET deduplication_key = NULL
    WHERE id IN (
      SELECT id FROM notifications
      WHERE user_id = ANY(${userIds}) AND deduplication_key = ${key} AND created_at <= ${createdUntil}
      ORDER BY user_id
      FOR NO KEY UPDATE
    )`);
}

/**
 * Skips each user for whom a setting, a block or a unique index rules the notification out, and returns the new ids.
 * Rows are written in user order, so that concurrent transactions cannot deadlock on those indexes.
 * The lock skips a user whose account a concurrent transaction deletes.
 */
export function insertNotifications(
  transaction: Transaction,
  notification: NewNotification,
  deduplicationKey: string | undefined,
): Promise<string[]> {
  const { kind, userIds, actorId, squadId, runId, gameId, seasonId, createdAt } = notification;
  return transaction.queryIds(sql`
    INSERT INTO notifications (user_id, kind, actor_id, squad_id, run_id, game_id, season_id, deduplication_key, created_at)
    SELECT id, ${kind}, ${actorId}, ${squadId}, ${runId}, ${gameId}, ${seasonId}, ${deduplicationKey}, ${createdAt}
    FROM users
    WHERE id = ANY(${userIds}) AND id IS DISTINCT FROM ${actorId}
      AND NOT EXISTS (SELECT FROM notification_settings WHERE user_id = users.id AND ${kind} = ANY(disabled_kinds))
      AND NOT ${buildBlockedActorCondition(sql`${kind}`, sql`users.id`, sql`${actorId}`)}
    ORDER BY id
    FOR KEY SHARE
    ON CONFLICT DO NOTHING
    RETURNING id`);
}

/** The lock skips a device that a concurrent sign-out deletes, which would otherwise violate the foreign key. */
export async function insertPendingNotifications(transaction: Transaction, notificationIds: string[]): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO pending_notifications (auth_token_id, notification_id)
    SELECT devices.auth_token_id, notifications.id
    FROM notifications
    JOIN auth_tokens ON auth_tokens.user_id = notifications.user_id
    JOIN devices ON devices.auth_token_id = auth_tokens.id
    WHERE notifications.id = ANY(${notificationIds})
    FOR KEY SHARE OF devices`);
}

export async function deletePendingNotifications(
  database: Queryable,
  authTokenId: string,
  notificationIds: string[],
): Promise<void> {
  await database.executeStatement(sql`
    DELETE FROM pending_notifications
    WHERE auth_token_id = ${authTokenId} AND notification_id = ANY(${notificationIds})`);
}

/** Applies to all of the user's notifications when `notificationIds` is undefined. Returns the number that changed. */
export function updateNotificationsToRead(
  database: Queryable,
  userId: string,
  notificationIds: string[] | undefined,
): Promise<number> {
  return database.executeStatement(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read AND (${notificationIds === undefined} OR id = ANY(${notificationIds}))`);
}

/** Returns the number of deleted rows. */
export function deleteChatNotifications(database: Queryable, squadId: string, userId: string): Promise<number> {
  return database.executeStatement(
    sql`DELETE FROM notifications WHERE squad_id = ${squadId} AND user_id = ${userId} AND kind = 'chat'`,
  );
}

export async function upsertNotificationSettings(
  database: Queryable,
  userId: string,
  { disabledKinds }: NotificationSettings,
): Promise<void> {
  await database.executeStatement(sql`
    INSERT INTO notification_settings (user_id, disabled_kinds) VALUES (${userId}, ${disabledKinds})
    ON CONFLICT (user_id) DO UPDATE SET disabled_kinds = excluded.disabled_kinds`);
}
