import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';
import type { Network } from '../network';

/** Requests wait until pinning has started, and fail if it cannot start. The library does not pin sockets. */
export function createPinnedNetwork(network: Network, hostName: string, publicKeyHashes: string[]): Network {
  const initialization = initializeSslPinning({ [hostName]: { publicKeyHashes } });
  return {
    ...network,
    async sendRequest(request, signal) {
      await initialization;
      return network.sendRequest(request, signal);
    },
  };
}
