import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/clock.ts';
import type { Transaction } from '../../lib/database.ts';
import {
  deleteChatNotifications,
  insertNotifications,
  insertPendingNotifications,
  listChatRecipientIds,
  releaseDeduplicationKey,
  updateNotificationsToRead,
} from './writeQueries.ts';

/** Longer than one evening of games, and shorter than the time between a morning and an evening. */
const GAME_WINDOW_MS = 8 * HOUR_MS;
const REQUEST_WINDOW_MS = DAY_MS;

type NotificationSubject =
  | { kind: 'run_created' | 'run_changed' | 'run_cancelled' | 'waitlist_promoted'; squadId: string; runId: string }
  | { kind: 'squad_invite' | 'chat'; squadId: string }
  | { kind: 'champion'; squadId: string; seasonId: string }
  | { kind: 'drafted' | 'tagged'; gameId: string }
  | { kind: 'friend_request' | 'guest_link' };

export type NewNotification = NotificationSubject & {
  userIds: string[];
  /** The user who caused the notification. That user does not receive it. */
  actorId: string | null;
  createdAt: Date;
} & Partial<Record<'squadId' | 'runId' | 'gameId' | 'seasonId', string>>;

/** A user receives at most one notification with a given `key` in `windowMs`. */
function getDeduplicationRule(notification: NewNotification): { key: string; windowMs: number } | undefined {
  switch (notification.kind) {
    case 'drafted':
      return { key: notification.kind, windowMs: GAME_WINDOW_MS };
    case 'tagged':
      return { key: `${notification.kind}:${notification.gameId}`, windowMs: GAME_WINDOW_MS };
    case 'friend_request':
    case 'guest_link':
      return { key: `${notification.kind}:${notification.actorId}`, windowMs: REQUEST_WINDOW_MS };
    case 'squad_invite':
      return { key: `${notification.kind}:${notification.squadId}`, windowMs: REQUEST_WINDOW_MS };
    default:
      return undefined;
  }
}

/** Applies each recipient's settings and blocks, and enqueues the push, which is sent after `transaction` commits. */
export async function createNotifications(transaction: Transaction, notification: NewNotification): Promise<void> {
  const { userIds, actorId, createdAt } = notification;
  if (userIds.every(userId => userId === actorId)) {
    return;
  }

  const rule = getDeduplicationRule(notification);
  if (rule) {
    const createdUntil = addMilliseconds(createdAt, -rule.windowMs);
    await releaseDeduplicationKey(transaction, { userIds, key: rule.key, createdUntil });
  }

  const notificationIds = await insertNotifications(transaction, notification, rule?.key);
  if (notificationIds.length > 0) {
    await insertPendingNotifications(transaction, notificationIds);
    await enqueueJob(transaction, 'sendPushes', { notificationIds });
  }
}

/** In a channel whose members have all been notified already, this costs one read and no write. */
export async function createChatNotifications(
  transaction: Transaction,
  message: { squadId: string; actorId: string; createdAt: Date },
): Promise<void> {
  const userIds = await listChatRecipientIds(transaction, message.squadId);
  await createNotifications(transaction, { ...message, kind: 'chat', userIds });
}

function publishNotificationsUpdate({ eventPublisher }: Dependencies, userId: string): void {
  eventPublisher.publishEvent({ audience: { userIds: [userId] }, change: { type: 'notifications.updated' } });
}

export async function clearChatNotifications(
  dependencies: Dependencies,
  squadId: string,
  userId: string,
): Promise<void> {
  const deletedCount = await deleteChatNotifications(dependencies.database, squadId, userId);
  if (deletedCount > 0) {
    publishNotificationsUpdate(dependencies, userId);
  }
}

/** Marks all of the user's notifications when `notificationIds` is undefined. */
export async function markNotificationsRead(
  dependencies: Dependencies,
  userId: string,
  notificationIds: string[] | undefined,
): Promise<void> {
  const updatedCount = await updateNotificationsToRead(dependencies.database, userId, notificationIds);
  if (updatedCount > 0) {
    publishNotificationsUpdate(dependencies, userId);
  }
}
