import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from '@data/query/useIsForeground';
import type { PagedQuery } from '@data/query/usePagedQuery';
import { useSession } from '@data/session/contexts';
import type { Notification } from '@domain/generated/api';

/** Marks the notifications read while the list is on screen. Returns the ids that were unread since it opened. */
export function useNewNotificationIds({ data = [], error, fetchStatus }: PagedQuery<Notification>): string[] {
  const { notifications } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = data.filter(notification => !notification.isRead).map(notification => notification.id);
  const addedIds = unreadIds.filter(id => !newIds.includes(id));
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  const isListCurrent = fetchStatus === 'idle' && !error;
  const shouldMarkRead = isFocused && isForeground && isListCurrent && unreadIds.length > 0;
  useEffect(() => {
    if (shouldMarkRead) {
      // After a failure they stay unread until the next refetch of the list.
      void Promise.allSettled([notifications.markAllNotificationsRead()]);
    }
  }, [shouldMarkRead, notifications]);

  return newIds;
}
