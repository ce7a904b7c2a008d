import * as v from 'valibot';
import { LIMITS } from '@domain/generated/catalog';
import { readBody } from '../api/client';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';
import { openRecordStore } from '../sync/recordStore';
import type { SessionNotifications } from './sessionNotifications';

const RECORD_ID = 'current';

/** One request can list this many notifications, or mark them read. */
const MAX_TRACKED_COUNT = LIMITS.page.maxSize;

/** `trayId` is the id in the system tray, and `url` the deep link. */
const trackedNotificationSchema = v.object({ id: v.string(), trayId: v.string(), url: v.string() });

type TrackedNotification = v.InferOutput<typeof trackedNotificationSchema>;

/** Holds the unread notifications that this phone has received, and removes each from the system tray once it is read. */
export interface UnreadTracker {
  trackNotification: (notification: TrackedNotification) => Promise<void>;
  /** Applies to the notifications whose deep link satisfies `isOpened`. They leave the tray also when it rejects. */
  markOpenedNotificationsRead: (isOpened: (url: string) => boolean) => Promise<void>;
  markAllNotificationsRead: () => Promise<void>;
  /** Removes the notifications that were read on another phone, or deleted on the server. */
  removeStaleNotifications: () => Promise<void>;
}

export async function openUnreadTracker(
  { api, queryClient, storage }: SessionContext,
  notifications: SessionNotifications,
): Promise<UnreadTracker> {
  const { store, saveRecord } = await openRecordStore(
    // The user did not start this work. Without the record, a notification stays in the tray until it is dismissed.
    { storage, reportError: () => {} },
    {
      keyPrefix: 'unreadNotifications:',
      version: 1,
      parseRecord: value => v.parse(v.array(trackedNotificationSchema), value),
    },
  );

  function listTrackedNotifications(): TrackedNotification[] {
    return store.getState()[RECORD_ID] ?? [];
  }

  function listTrackedIds(): string[] {
    return listTrackedNotifications().map(({ id }) => id);
  }

  async function removeNotifications(ids: string[]): Promise<void> {
    const removedNotifications = listTrackedNotifications().filter(({ id }) => ids.includes(id));
    const remainingNotifications = listTrackedNotifications().filter(({ id }) => !ids.includes(id));
    await Promise.all([
      saveRecord(RECORD_ID, remainingNotifications),
      ...removedNotifications.map(({ trayId }) => notifications.cancelNotification(trayId)),
    ]);
  }

  /** Without `ids`, the server marks all notifications. */
  async function sendReadRequest(ids?: string[]): Promise<void> {
    await api.POST('/notifications/read', { body: { ids } });
    invalidateQueries(queryClient, queryKeys.notifications.list, queryKeys.notifications.unreadCount);
  }

  return {
    trackNotification(notification) {
      const otherNotifications = listTrackedNotifications().filter(({ trayId }) => trayId !== notification.trayId);
      return saveRecord(RECORD_ID, [...otherNotifications, notification].slice(-MAX_TRACKED_COUNT));
    },
    async markOpenedNotificationsRead(isOpened) {
      const ids = listTrackedNotifications()
        .filter(({ url }) => isOpened(url))
        .map(({ id }) => id);
      if (ids.length > 0) {
        await removeNotifications(ids);
        await sendReadRequest(ids);
      }
    },
    async markAllNotificationsRead() {
      await removeNotifications(listTrackedIds());
      await sendReadRequest();
    },
    async removeStaleNotifications() {
      const ids = listTrackedIds();
      if (ids.length > 0) {
        const { items } = await readBody(
          api.GET('/notifications', { params: { query: { limit: MAX_TRACKED_COUNT } } }),
        );
        const unreadIds = items.filter(({ isRead }) => !isRead).map(({ id }) => id);
        await removeNotifications(ids.filter(id => !unreadIds.includes(id)));
      }
    },
  };
}
