import type { Device } from '../routes/devices/schemas.ts';
import type { Notification } from '../routes/notifications/schemas.ts';
import type { EventPublisher } from './publisher.ts';

export interface PushMessage {
  userId: string;
  /** Empty when the user has registered no device. */
  devices: Device[];
  notification: Notification;
}

export interface PushSender {
  /** A retried job can pass the same `message.notification.id` again. */
  sendPush(message: PushMessage): Promise<void>;
}

/** Delivers over the user's open WebSocket. A phone without one fetches the notification later. */
export function createSocketPushSender(eventPublisher: EventPublisher): PushSender {
  return {
    sendPush({ userId, notification }) {
      eventPublisher.publishEvent({
        audience: { userIds: [userId] },
        change: { type: 'notification.new', notificationId: notification.id },
      });
      return eventPublisher.flushEvents();
    },
  };
}
