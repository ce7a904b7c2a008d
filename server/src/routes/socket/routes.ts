import { on } from 'node:events';
import websocket from '@fastify/websocket';
import type { App } from '../../app.ts';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../lib/errors.ts';
import { closeSocket, isConnectionOpen, startHeartbeat, type Connection } from '../../realtime/connection.ts';
import { serverFrameSchema } from '../../realtime/frames.ts';
import { createEventSubscriber } from '../../realtime/subscriber.ts';
import { createFrameHandler } from './frameHandler.ts';

/** Reading from a socket pauses while more frames than this wait to be handled. */
const MAX_QUEUED_FRAME_COUNT = 16;

/** The default closeTimeout of 30 s would let one unreachable phone outlast the shutdown timeout. */
const SOCKET_OPTIONS = { maxPayload: LIMITS.request.maxFrameBytes, closeTimeout: 5000 };

const PROTOCOL_DESCRIPTION =
  'Frames are JSON text: ClientFrame to the server, ServerFrame to the client. Close code 4401 means that the bearer ' +
  'token was revoked. After any other close, reconnect with backoff and fetch what was missed once `ready` arrives.';

export async function registerSocketRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const subscriber = createEventSubscriber(dependencies);
  const handleFrame = createFrameHandler(dependencies);

  /** Handles one frame at a time, so that a phone's messages are stored in the order it sent them. */
  async function serveConnection(connection: Connection): Promise<void> {
    const incomingFrames = on(connection.socket, 'message', {
      close: ['close'],
      highWaterMark: MAX_QUEUED_FRAME_COUNT,
    });
    startHeartbeat(connection.socket);
    await subscriber.subscribeConnection(connection);
    for await (const [data] of incomingFrames) {
      if (isConnectionOpen(connection)) {
        await handleFrame(connection, String(data));
      }
    }
  }

  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler(error, socket, request) {
      request.log.warn({ err: error }, 'closing a socket after an error');
      closeSocket(socket, 'internal_error');
    },
  });
  // Authentication rejects a handshake before the plugin's hook has seen it, and nothing else closes that connection.
  app.addHook('onResponse', (request, _reply, done) => {
    if (request.headers.upgrade !== undefined) {
      request.socket.destroy();
    }
    done();
  });
  app.addHook('onListen', done => {
    subscriber.startDelivery();
    done();
  });
  app.addHook('onClose', () => subscriber.stopDelivery());

  app.route({
    method: 'GET',
    url: '/ws',
    schema: { summary: 'Open the WebSocket', description: PROTOCOL_DESCRIPTION, response: { 101: serverFrameSchema } },
    wsHandler: (socket, { userId, authTokenId }) => serveConnection({ socket, userId, authTokenId }),
    handler() {
      throw createFieldError('upgrade', 'expected a WebSocket handshake');
    },
  });
}
