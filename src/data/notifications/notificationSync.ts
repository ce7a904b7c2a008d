import type { LocalNotification } from '@device/notifications';
import type { Notification, RunSummary } from '@domain/generated/api';
import type { ChatSync } from '../chat/chatSync';
import type { Realtime } from '../realtime/realtime';
import type { SessionContext, SessionService } from '../session/sessionContext';
import { startDeliveryWorker } from './deliveryWorker';
import { startReminderSync } from './reminderSync';
import { createSessionNotifications } from './sessionNotifications';

export type NotificationContent = Omit<LocalNotification, 'id'>;

/** The UI layer supplies the user's words and the deep links. */
export interface NotificationFormatter {
  formatNotification: (notification: Notification) => NotificationContent;
  formatReminder: (run: RunSummary) => NotificationContent;
}

/** Displays the server's notifications and schedules run reminders. Stopping it clears both. */
export function startNotificationSync(
  context: SessionContext,
  realtime: Realtime,
  formatter: NotificationFormatter,
  chat: Pick<ChatSync, 'visibleSquadIds'>,
): SessionService {
  const { device, reportError } = context;
  const notifications = createSessionNotifications(device.notifications);
  const deliveryWorker = startDeliveryWorker(context, realtime, handleNotification);
  const reminderSync = startReminderSync(context, notifications, formatter);

  async function displayNotification(notification: Notification): Promise<void> {
    const chatSquadId = notification.kind === 'chat' ? notification.squad?.id : undefined;
    const isOnScreen = chatSquadId !== undefined && chat.visibleSquadIds.has(chatSquadId);
    if (!isOnScreen && (await device.permissions.hasPermission('notifications'))) {
      // A squad's chat notification replaces its earlier one.
      const id = chatSquadId ? `chat:${chatSquadId}` : notification.id;
      await notifications.displayNotification({ id, ...formatter.formatNotification(notification) });
    }
  }

  function handleNotification(notification: Notification): Promise<void> {
    // Invalidation by `run.updated` needs a timer, and timers stop while the app is in the background.
    if (notification.run && notification.kind !== 'run_created') {
      void reminderSync.synchronize();
    }
    return displayNotification(notification);
  }

  return {
    async synchronize() {
      await Promise.all([deliveryWorker.synchronize(), reminderSync.synchronize()]);
    },
    stop() {
      deliveryWorker.stop();
      reminderSync.stop();
      notifications.closeNotifications().catch(reportError);
    },
  };
}
