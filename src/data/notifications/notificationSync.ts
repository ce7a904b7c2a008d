import type { LocalNotification } from '@device/notifications';
import type { Message, Notification, RunSummary } from '@domain/generated/api';
import { readBody } from '../api/client';
import type { ChatSync } from '../chat/chatSync';
import type { Realtime } from '../realtime/realtime';
import type { SessionContext, SessionService } from '../session/sessionContext';
import { startDeliveryWorker } from './deliveryWorker';
import { startReminderSync } from './reminderSync';
import { createSessionNotifications } from './sessionNotifications';
import { openUnreadTracker, type UnreadTracker } from './unreadTracker';

export type NotificationContent = Omit<LocalNotification, 'id'>;

/** The UI layer supplies the user's words and the deep links. */
export interface NotificationFormatter {
  formatNotification: (notification: Notification, recipientId: string) => NotificationContent;
  formatMessage: (message: Message, recipientId: string) => string;
  formatReminder: (run: RunSummary) => NotificationContent;
}

export type NotificationSync = SessionService &
  Pick<UnreadTracker, 'markOpenedNotificationsRead' | 'markAllNotificationsRead'>;

/** Displays the server's notifications until they are read, and schedules run reminders. Stopping it clears both. */
export async function startNotificationSync(
  context: SessionContext,
  realtime: Realtime,
  formatter: NotificationFormatter,
  chat: Pick<ChatSync, 'visibleSquadIds'>,
): Promise<NotificationSync> {
  const { api, device, reportError, userId } = context;
  const notifications = createSessionNotifications(device.notifications);
  const unreadTracker = await openUnreadTracker(context, notifications);
  const deliveryWorker = startDeliveryWorker(context, realtime, handleNotification);
  const reminderSync = startReminderSync(context, notifications, formatter);
  const quotedMessageIdsByTrayId = new Map<string, string | undefined>();

  /** A chat notification carries no text. Returns null when the squad's last message cannot be fetched. */
  async function fetchLastMessage(squadId: string): Promise<Message | null> {
    const channels = await readBody(api.GET('/channels')).catch(() => undefined);
    return channels?.items.find(channel => channel.squadId === squadId)?.lastMessage ?? null;
  }

  async function displayNotification(id: string, trayId: string, content: NotificationContent): Promise<void> {
    if (await device.permissions.hasPermission('notifications')) {
      await notifications.displayNotification({ id: trayId, ...content });
    }
    await unreadTracker.trackNotification({ id, trayId, url: content.url });
  }

  /** It replaces the squad's earlier chat notification. */
  async function displayChatNotification(id: string, squadId: string, content: NotificationContent): Promise<void> {
    if (chat.visibleSquadIds.has(squadId)) {
      return;
    }
    const message = await fetchLastMessage(squadId);
    // The user can open the chat during that request.
    if (!chat.visibleSquadIds.has(squadId)) {
      const trayId = `chat:${squadId}`;
      const body = message ? formatter.formatMessage(message, userId) : content.body;
      quotedMessageIdsByTrayId.set(trayId, message?.id);
      await displayNotification(id, trayId, { ...content, body });
    }
  }

  function handleNotification(notification: Notification): Promise<void> {
    const { id, kind, run, squad } = notification;
    // Invalidation by `run.updated` needs a timer, and timers stop while the app is in the background.
    if (run && kind !== 'run_created') {
      void reminderSync.synchronize();
    }
    const content = formatter.formatNotification(notification, userId);
    return kind === 'chat' && squad
      ? displayChatNotification(id, squad.id, content)
      : displayNotification(id, id, content);
  }

  function cancelNotificationOfMessage(messageId: string): void {
    for (const [trayId, quotedMessageId] of quotedMessageIdsByTrayId) {
      if (quotedMessageId === messageId) {
        notifications.cancelNotification(trayId).catch(reportError);
      }
    }
  }

  const unsubscribe = realtime.subscribeToFrames(frame => {
    if (frame.type === 'message.deleted') {
      cancelNotificationOfMessage(frame.message.id);
    } else if (frame.type === 'ready' || frame.type === 'notifications.updated') {
      // After a failure, the next of these frames repeats it.
      void Promise.allSettled([unreadTracker.removeStaleNotifications()]);
    }
  });

  return {
    markOpenedNotificationsRead: unreadTracker.markOpenedNotificationsRead,
    markAllNotificationsRead: unreadTracker.markAllNotificationsRead,
    async synchronize() {
      await Promise.all([deliveryWorker.synchronize(), reminderSync.synchronize()]);
    },
    stop() {
      unsubscribe();
      deliveryWorker.stop();
      reminderSync.stop();
      notifications.closeNotifications().catch(reportError);
    },
  };
}
