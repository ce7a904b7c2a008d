import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { ASCENDING_START_CURSOR, DESCENDING_START_CURSOR, type PageQuery } from '../../lib/pagination.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { MAX_UNREAD_COUNT, type Notification, type NotificationSettings } from './schemas.ts';
import { VISIBLE_NOTIFICATION_CONDITION } from './visibility.ts';

export interface NotificationRow extends Omit<Notification, 'actor' | 'season'> {
  userId: string;
  actor: UserSummaryRow | null;
  season: { id: string; name: string; champion: UserSummaryRow | null } | null;
}

function buildNotificationSelect(condition: Sql): Sql {
  return sql`
    SELECT id, user_id AS "userId", kind, is_read AS "isRead", ${buildIsoTimestamp(sql`created_at`)} AS "createdAt",
      (SELECT ${buildUserSummaryJson('users')} FROM users WHERE id = notifications.actor_id) AS actor,
      (SELECT json_build_object('id', id, 'name', name) FROM squads WHERE id = notifications.squad_id) AS squad,
      (
        SELECT json_build_object(
          'id', id, 'sport', sport, 'startsAt', ${buildIsoTimestamp(sql`starts_at`)}, 'locationText', location_text
        )
        FROM runs WHERE id = notifications.run_id
      ) AS run,
      (SELECT json_build_object('id', id, 'sport', sport) FROM games WHERE id = notifications.game_id) AS game,
      (
        SELECT json_build_object('id', seasons.id, 'name', seasons.name, 'champion', ${buildUserSummaryJson('users')})
        FROM seasons LEFT JOIN users ON users.id = seasons.champion_user_id
        WHERE seasons.id = notifications.season_id
      ) AS season
    FROM notifications
    WHERE ${condition} AND ${VISIBLE_NOTIFICATION_CONDITION}`;
}

export function listNotifications(
  database: Queryable,
  userId: string,
  { cursor = DESCENDING_START_CURSOR, limit }: PageQuery,
): Promise<NotificationRow[]> {
  const condition = sql`user_id = ${userId} AND (created_at, id) < (${cursor.timestamp}, ${cursor.id})`;
  return database.queryRowsAsJson(
    sql`${buildNotificationSelect(condition)} ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
  );
}

export function listPendingNotifications(
  database: Queryable,
  authTokenId: string,
  { cursor = ASCENDING_START_CURSOR, limit }: PageQuery,
): Promise<NotificationRow[]> {
  const condition = sql`id IN (SELECT notification_id FROM pending_notifications WHERE auth_token_id = ${authTokenId})
    AND NOT is_read AND (created_at, id) > (${cursor.timestamp}, ${cursor.id})`;
  return database.queryRowsAsJson(
    sql`${buildNotificationSelect(condition)} ORDER BY created_at, id LIMIT ${limit + 1}`,
  );
}

export function listUnreadNotificationsById(
  database: Queryable,
  notificationIds: string[],
): Promise<NotificationRow[]> {
  return database.queryRowsAsJson(buildNotificationSelect(sql`id = ANY(${notificationIds}) AND NOT is_read`));
}

export function countUnreadNotifications(database: Queryable, userId: string): Promise<{ unreadCount: number }> {
  return database.queryRow(sql`
    SELECT count(*) AS "unreadCount" FROM (
      SELECT FROM notifications
      WHERE user_id = ${userId} AND NOT is_read AND ${VISIBLE_NOTIFICATION_CONDITION}
      LIMIT ${MAX_UNREAD_COUNT}
    ) unread_notification`);
}

export async function getNotificationSettings(database: Queryable, userId: string): Promise<NotificationSettings> {
  const settings = await database.queryOptionalRow<NotificationSettings>(
    sql`SELECT disabled_kinds AS "disabledKinds" FROM notification_settings WHERE user_id = ${userId}`,
  );
  return settings ?? { disabledKinds: [] };
}
