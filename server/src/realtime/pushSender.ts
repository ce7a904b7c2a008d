import type { EventPublisher } from './publisher.ts';

export interface PushMessage {
  userId: string;
  notificationId: string;
}

export interface PushSender {
  sendPush(message: PushMessage): Promise<void>;
}

/** Delivers over the user's open WebSocket. A phone without one fetches the notification later. */
export function createSocketPushSender(eventPublisher: EventPublisher): PushSender {
  return {
    sendPush({ userId, notificationId }) {
      eventPublisher.publishEvent({
        audience: { userIds: [userId] },
        change: { type: 'notification.new', notificationId },
      });
      return eventPublisher.flushEvents();
    },
  };
}
