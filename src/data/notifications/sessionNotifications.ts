import type { LocalNotifications } from '@device/notifications';

export interface SessionNotifications extends Omit<LocalNotifications, 'clearNotifications'> {
  /** Removes every notification and reminder, and ignores all later calls. */
  closeNotifications(): Promise<void>;
}

/** Runs the calls to `notifications` one at a time, so that none can take effect after sign-out has cleared them. */
export function createSessionNotifications(notifications: LocalNotifications): SessionNotifications {
  let lastCall: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueCall(performCall: () => Promise<void>): Promise<void> {
    if (isClosed) {
      return Promise.resolve();
    }
    const call = lastCall.then(performCall);
    lastCall = Promise.allSettled([call]);
    return call;
  }

  return {
    displayNotification: notification => enqueueCall(() => notifications.displayNotification(notification)),
    cancelNotification: id => enqueueCall(() => notifications.cancelNotification(id)),
    replaceReminders: reminders => enqueueCall(() => notifications.replaceReminders(reminders)),
    closeNotifications() {
      const call = enqueueCall(() => notifications.clearNotifications());
      isClosed = true;
      return call;
    },
  };
}
