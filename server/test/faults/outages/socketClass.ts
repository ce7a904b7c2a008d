import WebSocket from 'ws';

/** `Network.createSocketClass` for the app's sync tests. Node 20 has no WebSocket, and `ws` is a server package. */
export function createSocketClass(token) {
  return class extends WebSocket {
    constructor(url) {
      super(url, { headers: { authorization: `Bearer ${token}` } });
    }
  };
}
