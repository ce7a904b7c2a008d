import type { Session } from '../session/session';

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

/** Returns whether the permission is granted. */
export async function requestNotificationPermission(session: Session): Promise<boolean> {
  const isGranted = await session.device.permissions.requestPermission('notifications');
  if (isGranted) {
    // The system may have refused the reminders that were scheduled without the permission.
    void session.synchronize();
  }
  return isGranted;
}

/** Shows the system prompt on the first call for this user and phone, unless the permission is already granted. */
export async function requestNotificationPermissionOnce(session: Session): Promise<void> {
  const { device, storage } = session;
  if ((await storage.getItem(PERMISSION_REQUESTED_KEY)) || (await device.permissions.hasPermission('notifications'))) {
    return;
  }
  await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await requestNotificationPermission(session);
}
