import { expect } from '@playwright/test';

/** The notifications on the phone's screen, newest first. */
export function listDisplayedNotifications(page) {
  return page.evaluate(() => window.previewControls.getActivity().notifications);
}

export function listReminders(page) {
  return page.evaluate(() => window.previewControls.getActivity().reminders);
}

/** Resolves once the phone has registered for notifications and its socket is ready. */
export function waitUntilConnected(page) {
  return page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/notifications/pending')),
  );
}

export async function waitForNotification(page, title) {
  const findNotification = async () =>
    (await listDisplayedNotifications(page)).find(notification => notification.title === title);
  await expect.poll(findNotification).toBeDefined();
  return findNotification();
}

export async function pressNotification(page, title) {
  const { id } = await waitForNotification(page, title);
  await page.evaluate(notificationId => window.previewControls.pressNotification(notificationId), id);
}

/** Opens the notification list from Home. */
export function openNotifications(page) {
  return page.getByRole('button', { name: /^Notifications/ }).click();
}
