import notifee, { EventType, type Event as NotificationEvent, type Notification } from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';
import type { Links } from '../links';
import { createLinkEmitter } from './linkEmitter';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

function openDirections(destination: string): Promise<void> {
  const baseUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  return openUrl(baseUrl + encodeURIComponent(destination));
}

/** Call it once, while the bundle loads: notifee delivers a background press before anything is mounted. */
export function createLinks(): Links {
  const { emitLink, subscribeToLinks } = createLinkEmitter();
  // A press that launches the app arrives both as an event and as the initial notification.
  const pressedInstanceIds = new Set<unknown>();
  let hasReadLaunchUrl = false;

  function handlePress(notification: Notification | undefined): void {
    const { url, instanceId } = notification?.data ?? {};
    if (typeof url === 'string' && !pressedInstanceIds.has(instanceId)) {
      pressedInstanceIds.add(instanceId);
      emitLink(url);
    }
  }

  function handleNotificationEvent({ type, detail }: NotificationEvent): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function emitLaunchUrl(): Promise<void> {
    hasReadLaunchUrl = true;
    const url = await Linking.getInitialURL();
    if (url) {
      emitLink(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => emitLink(url));
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleNotificationEvent(event)));

  return {
    subscribeToLinks(listener) {
      const unsubscribe = subscribeToLinks(listener);
      void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      if (!hasReadLaunchUrl) {
        void emitLaunchUrl();
      }
      return () => {
        unsubscribe();
        // Android unmounts the app when it destroys the activity, and the next activity has its own launch URL.
        if (AppState.currentState !== 'active') {
          hasReadLaunchUrl = false;
        }
      };
    },
    openUrl,
    openDirections,
  };
}
