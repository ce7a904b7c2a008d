import { createStore } from 'zustand/vanilla';
import type { Network } from '@device/network';
import { FakeSocket } from './fakeSocket';

/** `sendRequest` rejects until a test gives it an implementation. `setOnline` changes only the reported status. */
export function createFakeNetwork() {
  const statusStore = createStore<boolean>(() => true);
  /** Every socket that the app has opened, oldest first. */
  const sockets: FakeSocket[] = [];

  const network = {
    sendRequest: jest
      .fn<Promise<Response>, [Request, AbortSignal]>()
      .mockRejectedValue(new TypeError('Network request failed')),
    subscribeToStatus(listener) {
      listener(statusStore.getState());
      return statusStore.subscribe(isOnline => listener(isOnline));
    },
    createSocketClass: token =>
      jest.fn().mockImplementation((url: string) => {
        const socket = new FakeSocket(url, token);
        sockets.push(socket);
        return socket;
      }),
  } satisfies Network;

  return { ...network, sockets, setOnline: (isOnline: boolean) => statusStore.setState(isOnline) };
}
