import { groupByDay } from '@domain/days';
import type { Notification } from '@domain/generated/api';

/** `index` and `rowCount` refer to the notifications of the same day. */
export interface NotificationItem {
  notification: Notification;
  index: number;
  rowCount: number;
}

/** `notifications` is ordered by `createdAt`. */
export function listNotificationItems(notifications: Notification[]): NotificationItem[] {
  return groupByDay(notifications, ({ createdAt }) => createdAt).flatMap(({ items }) =>
    items.map((notification, index) => ({ notification, index, rowCount: items.length })),
  );
}
