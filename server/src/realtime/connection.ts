import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from './frames.ts';

export const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;

const CLOSE_CODE_BY_REASON = {
  rate_limited: 1008,
  too_many_sockets: 1008,
  internal_error: 1011,
  resync_required: 1012,
  token_revoked: 4401,
};

export interface Connection {
  socket: WebSocket;
  userId: string;
  authTokenId: string;
}

export function isConnectionOpen({ socket }: Connection): boolean {
  return socket.readyState === socket.OPEN;
}

/** Serializes `frame` once. A peer that does not read its frames is disconnected, and catches up when it reconnects. */
export function sendFrame(connections: Connection[], frame: ServerFrame): void {
  const data = Buffer.from(JSON.stringify(frame));
  for (const { socket } of connections.filter(isConnectionOpen)) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(data, { binary: false });
    }
  }
}

export function closeSocket(socket: WebSocket, reason: keyof typeof CLOSE_CODE_BY_REASON): void {
  socket.close(CLOSE_CODE_BY_REASON[reason], reason);
}

/** Terminates `socket` when a ping is still unanswered at the time of the next one. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}
