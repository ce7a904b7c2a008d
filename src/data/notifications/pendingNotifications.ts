import type { Notification } from '@domain/generated/api';
import { readBody } from '../api/client';
import type { SessionContext } from '../session/sessionContext';

/** Holds the comma-separated ids of the latest page, so that a lost acknowledgement does not deliver them again. */
const DELIVERED_IDS_KEY = 'deliveredNotificationIds';

/** Calls `deliver` once for each notification of the first pending page. Returns whether another page is pending. */
export async function deliverPendingPage(
  { api, storage }: SessionContext,
  deliver: (notification: Notification) => Promise<void>,
): Promise<boolean> {
  const { items, nextCursor } = await readBody(api.GET('/notifications/pending'));
  if (items.length === 0) {
    return false;
  }

  const ids = items.map(notification => notification.id);
  const storedIds = (await storage.getItem(DELIVERED_IDS_KEY))?.split(',') ?? [];
  const deliveredIds = ids.filter(id => storedIds.includes(id));
  for (const notification of items.filter(({ id }) => !storedIds.includes(id))) {
    await deliver(notification);
    deliveredIds.push(notification.id);
    // On a phone with full storage, the acknowledgement alone prevents a repeat.
    await Promise.allSettled([storage.setItem(DELIVERED_IDS_KEY, deliveredIds.join(','))]);
  }

  await api.POST('/notifications/acknowledge', { body: { ids } });
  return nextCursor !== null;
}
