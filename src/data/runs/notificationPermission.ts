import type { SessionContext } from '../session/sessionContext';

const STORAGE_KEY = 'hasRequestedNotifications';

/** Shows the system prompt once for each user of the phone. Never rejects. */
export async function requestNotificationPermissionOnce({ device, storage }: SessionContext): Promise<void> {
  try {
    if ((await storage.getItem(STORAGE_KEY)) === null) {
      await device.permissions.requestPermission('notifications');
      await storage.setItem(STORAGE_KEY, 'true');
    }
  } catch {
    // Runs work without notifications, and the next call asks again.
  }
}
