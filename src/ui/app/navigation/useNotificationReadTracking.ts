import { useEffect } from 'react';
import type { NavigationContainerRef, Route } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useIsForeground } from '@data/query/useIsForeground';
import { useSession } from '@data/session/contexts';
import { parseDeepLink } from './deepLinks';

function isLinkToRoute(url: string, route: Route<string>): boolean {
  const destination = parseDeepLink(url);
  if (destination?.name === 'Tabs') {
    return destination.params?.screen === route.name;
  }
  const routeParams = route.name === 'SquadDetail' ? { tab: 'chat', ...route.params } : route.params;
  return destination?.name === route.name && hashKey([destination.params]) === hashKey([routeParams]);
}

/** Marks a notification read when the user reaches the screen that it links to, also without pressing it. */
export function useNotificationReadTracking(
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { notifications } = useSession();
  const isForeground = useIsForeground();

  useEffect(() => {
    function markCurrentRouteRead(): void {
      const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
      if (route) {
        // After a failure the notifications stay unread in the list.
        void Promise.allSettled([notifications.markOpenedNotificationsRead(url => isLinkToRoute(url, route))]);
      }
    }

    if (isForeground) {
      markCurrentRouteRead();
      return navigationRef.addListener('state', markCurrentRouteRead);
    }
  }, [isForeground, navigationRef, notifications]);
}
