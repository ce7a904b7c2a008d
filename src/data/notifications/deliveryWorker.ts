import { focusManager } from '@tanstack/react-query';
import type { Notification } from '@domain/generated/api';
import type { Realtime } from '../realtime/realtime';
import type { SessionContext, SessionService } from '../session/sessionContext';
import { createQueueWorker } from '../sync/queueWorker';
import { deliverPendingPage } from './pendingNotifications';

/** Registers the device, then calls `deliver` once for each of its notifications. A failure is retried with backoff. */
export function startDeliveryWorker(
  context: SessionContext,
  realtime: Realtime,
  deliver: (notification: Notification) => Promise<void>,
): SessionService {
  let isDeviceRegistered = false;
  let requestCount = 0;
  let servedRequestCount = 0;

  async function registerDevice(): Promise<void> {
    if (!isDeviceRegistered) {
      await context.api.POST('/devices', { body: await context.device.pushRegistrar.getRegistration() });
      isDeviceRegistered = true;
    }
  }

  async function serveRequests(): Promise<void> {
    await registerDevice();
    // After a handshake, one fetch also serves its `ready` frame. In the background, Android starts no handshake.
    if (focusManager.isFocused()) {
      await Promise.allSettled([realtime.waitUntilReady()]);
    }
    const coveredRequestCount = requestCount;
    const hasNextPage = await deliverPendingPage(context, deliver);
    if (!hasNextPage) {
      servedRequestCount = coveredRequestCount;
    }
  }

  const worker = createQueueWorker({
    getNextItem: () => (servedRequestCount < requestCount ? requestCount : undefined),
    sendItem: serveRequests,
    onRejection(rejectedRequestCount) {
      servedRequestCount = rejectedRequestCount;
    },
    // The user did not start this work, and the notification list shows the same content.
    reportError: () => {},
  });

  function requestDelivery(): Promise<void> {
    requestCount += 1;
    return worker.flushQueue();
  }

  const unsubscribe = realtime.subscribeToFrames(({ type }) => {
    if (type === 'ready' || type === 'notification.new') {
      void requestDelivery();
    }
  });

  return {
    synchronize: requestDelivery,
    stop() {
      unsubscribe();
      worker.stop();
    },
  };
}
