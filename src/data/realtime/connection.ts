import ReconnectingWebSocket from 'partysocket/ws';
import type { ClientFrame, ServerFrame } from '@domain/generated/api';
import type { SessionContext } from '../session/sessionContext';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 5000;

export interface Disconnection {
  code: number;
  /** False when the socket closed before its `ready` frame. */
  wasReady: boolean;
}

interface ConnectionCallbacks {
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: (disconnection: Disconnection) => void;
}

interface Connection {
  isReady: () => boolean;
  /** Drops `frame` unless the socket is open. */
  sendFrame: (frame: ClientFrame) => void;
  /** Connects without waiting for the backoff. A ready socket is pinged instead, and replaced unless it answers. */
  ensureConnection: () => void;
  /** Calls no callback. */
  closeConnection: () => void;
}

/** One WebSocket with backoff and a heartbeat. It does not connect before `ensureConnection` is called. */
export function createConnection(
  { device, token }: SessionContext,
  { onFrame, onDisconnect }: ConnectionCallbacks,
): Connection {
  const url = `${device.config.apiUrl.replace(/^http/, 'ws')}/ws`;
  let socket: ReconnectingWebSocket | undefined;
  let isReady = false;
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;

  function setHeartbeatTimeout(callback: () => void, delayMs: number): void {
    clearTimeout(heartbeatTimeout);
    heartbeatTimeout = setTimeout(callback, delayMs);
  }

  function expectFrame(timeoutMs: number): void {
    setHeartbeatTimeout(() => socket?.reconnect(), timeoutMs);
  }

  function sendFrame(frame: ClientFrame): void {
    socket?.send(JSON.stringify(frame));
  }

  function sendPing(): void {
    sendFrame({ type: 'ping' });
    expectFrame(PONG_TIMEOUT_MS);
  }

  function handleMessage({ data }: { data: unknown }): void {
    const frame = JSON.parse(String(data)) as ServerFrame;
    isReady ||= frame.type === 'ready';
    setHeartbeatTimeout(sendPing, PING_INTERVAL_MS);
    onFrame(frame);
  }

  function resetState(): void {
    isReady = false;
    clearTimeout(heartbeatTimeout);
  }

  function handleClose({ code }: { code: number }): void {
    const wasReady = isReady;
    resetState();
    onDisconnect({ code, wasReady });
  }

  function closeConnection(): void {
    resetState();
    if (socket) {
      socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  /** Replaces the partysocket instance, because its `reconnect` does not interrupt a backoff. */
  function openConnection(): void {
    closeConnection();
    socket = new ReconnectingWebSocket(url, null, {
      WebSocket: device.network.createSocketClass(token),
      connectionTimeout: HANDSHAKE_TIMEOUT_MS,
      // The jitter spreads the reconnections that follow a server restart.
      minReconnectionDelay: MIN_BACKOFF_MS * (1 + Math.random()),
      maxReconnectionDelay: MAX_BACKOFF_MS,
      reconnectionDelayGrowFactor: 2,
      maxEnqueuedMessages: 0,
    });
    socket.onopen = () => expectFrame(HANDSHAKE_TIMEOUT_MS);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  return {
    isReady: () => isReady,
    sendFrame,
    ensureConnection: () => (isReady ? sendPing() : openConnection()),
    closeConnection,
  };
}
