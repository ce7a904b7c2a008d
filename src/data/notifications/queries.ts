import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Notification, NotificationSettings } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { usePagedQuery, type PagedQuery } from '../query/usePagedQuery';
import { useSession } from '../session/contexts';

/** Newest first. */
export function useNotifications(): PagedQuery<Notification> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.notifications.list, cursor =>
    readBody(api.GET('/notifications', { params: { query: { cursor } } })),
  );
}

/** 100 means 100 or more. */
export function useUnreadNotificationCount(): number {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: queryKeys.notifications.unreadCount,
    queryFn: () => readBody(api.GET('/notifications/unread-count')),
  });
  return data?.unreadCount ?? 0;
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.notifications.settings,
    queryFn: () => readBody(api.GET('/me/notification-settings')),
  });
}
