import { on } from 'node:events';
import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../lib/errors.ts';
import { isConnectionOpen, startHeartbeat, type Connection } from '../../realtime/connection.ts';
import { serverFrameSchema } from '../../realtime/frames.ts';
import { createEventSubscriber } from '../../realtime/subscriber.ts';
import { createFrameHandler } from './frameHandler.ts';

/** Reading from a socket pauses while more frames than this wait to be handled. */
const MAX_QUEUED_FRAME_COUNT = 16;

const PROTOCOL_DESCRIPTION =
  'Frames are JSON text: ClientFrame to the server, ServerFrame to the client. Close code 4401 means that the bearer ' +
  'token was revoked. After any other close, reconnect with backoff and fetch what was missed once `ready` arrives.';

export function registerSocketRoutes(app: App, dependencies: Dependencies): void {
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
