import { isSameDay } from 'date-fns/isSameDay';
import type { Notification } from '@domain/generated/api';

/** `index` and `rowCount` refer to the notifications of the same day. */
export interface NotificationItem {
  notification: Notification;
  index: number;
  rowCount: number;
}

/** `notifications` is ordered by `createdAt`. */
export function listNotificationItems(notifications: Notification[]): NotificationItem[] {
  const sections: { date: string; rows: Notification[] }[] = [];
  for (const notification of notifications) {
    const lastSection = sections.at(-1);
    if (lastSection && isSameDay(lastSection.date, notification.createdAt)) {
      lastSection.rows.push(notification);
    } else {
      sections.push({ date: notification.createdAt, rows: [notification] });
    }
  }
  return sections.flatMap(({ rows }) =>
    rows.map((notification, index) => ({ notification, index, rowCount: rows.length })),
  );
}
