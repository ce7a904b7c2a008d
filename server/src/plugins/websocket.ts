import websocket from '@fastify/websocket';
import type { App } from '../app.ts';
import { LIMITS } from '../catalog/limits.ts';
import { closeSocket } from '../realtime/connection.ts';

/** The default closeTimeout of 30 s would let one unreachable phone outlast the shutdown timeout. */
const SOCKET_OPTIONS = { maxPayload: LIMITS.request.maxFrameBytes, closeTimeout: 5000 };

export async function registerWebsocket(app: App): Promise<void> {
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler(error, socket, request) {
      request.log.warn({ err: error }, 'closing a socket after an error');
      closeSocket(socket, 'internal_error');
    },
  });
}
