export interface Network {
  sendRequest(request: Request, signal: AbortSignal): Promise<Response>;
  /** Calls `listener` with the current status and on every change. Returns the function that unsubscribes. */
  subscribeToStatus(listener: (isOnline: boolean) => void): () => void;
  /** Returns a WebSocket class whose handshake carries `token` as the bearer token. */
  createSocketClass(token: string): new (url: string) => WebSocket;
}
