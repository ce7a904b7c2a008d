import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../network';
import { sendRequest } from './sendRequest';

function subscribeToStatus(listener: (isOnline: boolean) => void): () => void {
  let wasOnline: boolean | undefined;
  // NetInfo also reports changes of signal strength and connection type.
  return NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected ?? true;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS does not report a change that happens while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    sendRequest,
    subscribeToStatus,
    createSocketClass: token =>
      class extends WebSocket {
        constructor(url: string) {
          super(url, null, { headers: { Authorization: `Bearer ${token}` } });
        }

        // Android ignores `close` during the handshake, and would leave the socket open.
        override close(code?: number, reason?: string): void {
          this.addEventListener('open', () => super.close(code, reason));
          super.close(code, reason);
        }
      },
  };
}
