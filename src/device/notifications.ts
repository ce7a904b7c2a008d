export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link that `Links` reports when the user presses the notification. */
  url: string;
}

export interface Reminder extends LocalNotification {
  triggerTime: Date;
}

export interface LocalNotifications {
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes the displayed notification with `id`, if there is one. */
  cancelNotification(id: string): Promise<void>;
  /** Cancels every scheduled reminder that is not in `reminders`, and schedules those whose time is in the future. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes displayed notifications and scheduled reminders. */
  clearNotifications(): Promise<void>;
}

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushRegistrar {
  /** The token is stable for one installation. */
  getRegistration(): Promise<PushRegistration>;
  /** Sets the task that runs when the system wakes the app in the background. Call it once, at start-up. */
  registerBackgroundTask(task: () => Promise<void>): void;
}
