import type { NotificationFormatter } from '@data/notifications/notificationSync';

export const notificationFormatter: NotificationFormatter = {};
