import type { LocalNotification } from '@device/notifications';
import type { Notification, RunSummary } from '@domain/generated/api';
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
  const { device, reportError, userId } = context;
  const notifications = createSessionNotifications(device.notifications);
  const unreadTracker = await openUnreadTracker(context, notifications);
  const deliveryWorker = startDeliveryWorker(context, realtime, handleNotification);
  const reminderSync = startReminderSync(context, notifications, formatter);

  async function displayNotification(notification: Notification): Promise<void> {
    const chatSquadId = notification.kind === 'chat' ? notification.squad?.id : undefined;
    if (chatSquadId && chat.visibleSquadIds.has(chatSquadId)) {
      return;
    }
    // A squad's chat notification replaces its earlier one.
    const trayId = chatSquadId ? `chat:${chatSquadId}` : notification.id;
    const content = formatter.formatNotification(notification, userId);
    if (await device.permissions.hasPermission('notifications')) {
      await notifications.displayNotification({ id: trayId, ...content });
    }
    await unreadTracker.trackNotification({ id: notification.id, trayId, url: content.url });
  }

  function handleNotification(notification: Notification): Promise<void> {
    // Invalidation by `run.updated` needs a timer, and timers stop while the app is in the background.
    if (notification.run && notification.kind !== 'run_created') {
      void reminderSync.synchronize();
    }
    return displayNotification(notification);
  }

  const unsubscribe = realtime.subscribeToFrames(({ type }) => {
    if (type === 'ready' || type === 'notifications.updated') {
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
