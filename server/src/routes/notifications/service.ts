import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';

type NotificationSubject =
  | { kind: 'run_created' | 'run_changed' | 'run_cancelled' | 'waitlist_promoted'; squadId: string; runId: string }
  | { kind: 'squad_invite' | 'chat'; squadId: string }
  | { kind: 'champion'; squadId: string; seasonId: string }
  | { kind: 'drafted'; gameId: string }
  | { kind: 'friend_request' | 'guest_link' };

export type NewNotification = NotificationSubject & {
  userIds: string[];
  /** The user who caused the notification. That user does not receive it. */
  actorId: string | null;
  createdAt: Date;
} & Partial<Record<'squadId' | 'runId' | 'gameId' | 'seasonId', string>>;

export async function createNotifications(transaction: Transaction, notification: NewNotification): Promise<void> {
  const { kind, userIds, actorId, squadId, runId, gameId, seasonId, createdAt } = notification;
  await transaction.executeStatement(sql`
    INSERT INTO notifications (user_id, kind, actor_id, squad_id, run_id, game_id, season_id, created_at)
    SELECT id, ${kind}, ${actorId}, ${squadId}, ${runId}, ${gameId}, ${seasonId}, ${createdAt}
    FROM users
    WHERE id = ANY(${userIds}) AND id IS DISTINCT FROM ${actorId}`);
}
