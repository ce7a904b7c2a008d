import { createStore } from 'zustand';
import type { Network } from '@device/network';
import { switchStore } from './stores';

function readIsOnline(): boolean {
  return navigator.onLine && switchStore.getState().isOnline;
}

const statusStore = createStore(readIsOnline);

function updateStatus(): void {
  statusStore.setState(readIsOnline());
}

switchStore.subscribe(updateStatus);
window.addEventListener('online', updateStatus);
window.addEventListener('offline', updateStatus);

function subscribeToStatus(listener: (isOnline: boolean) => void): () => void {
  listener(statusStore.getState());
  return statusStore.subscribe(isOnline => listener(isOnline));
}

/** Calls `listener` when the network goes offline, and at once if it already is. */
function subscribeToOffline(listener: () => void): () => void {
  return subscribeToStatus(isOnline => {
    if (!isOnline) {
      listener();
    }
  });
}

/** Runs `transfer` with a signal that aborts when `signal` does or the network is offline. */
export async function runWhileOnline<Result>(
  signal: AbortSignal | undefined,
  transfer: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const offlineController = new AbortController();
  const unsubscribe = subscribeToOffline(() => offlineController.abort(new TypeError('Network request failed')));
  try {
    return await transfer(signal ? AbortSignal.any([signal, offlineController.signal]) : offlineController.signal);
  } finally {
    unsubscribe();
  }
}

export const network: Network = {
  sendRequest: (request, requestSignal) => runWhileOnline(requestSignal, signal => fetch(request, { signal })),
  subscribeToStatus,
  createSocketClass: token =>
    class extends WebSocket {
      constructor(url: string) {
        // A browser cannot set a handshake header. The proxy moves `token` into the Authorization header.
        super(`${url}?token=${encodeURIComponent(token)}`);
        const unsubscribe = subscribeToOffline(() => this.close());
        this.addEventListener('close', unsubscribe);
      }
    },
};
