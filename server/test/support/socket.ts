import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { after } from 'node:test';
import WebSocket from 'ws';
import { createDevelopmentDependencies } from '../../dev/dependencies.ts';
import { buildApp } from '../../src/app.ts';
import { closeDependencies } from '../../src/dependencies.ts';
import { startTestServer } from './testServer.ts';

/** Resolves after the first frame, which it returns as `firstFrame`. */
async function openSocket(url, { eventPublisher }, user, options) {
  const webSocket = new WebSocket(url, { headers: { authorization: `Bearer ${user.token}` }, ...options });
  const incomingFrames = on(webSocket, 'message', { close: ['close'] });
  const closeEvent = once(webSocket, 'close');

  function sendFrame(frame) {
    webSocket.send(JSON.stringify(frame));
  }

  async function readFrame() {
    const { done, value } = await incomingFrames.next();
    if (done) {
      throw new Error(`socket closed with code ${await readCloseCode()}`);
    }
    return JSON.parse(value[0]);
  }

  async function readFramesBefore(isLastFrame) {
    const frames = [];
    for (let frame = await readFrame(); !isLastFrame(frame); frame = await readFrame()) {
      frames.push(frame);
    }
    return frames;
  }

  /** Returns the frames of `type` for all events published so far. Events keep their order, so a marker ends them. */
  async function readPublishedFrames(type) {
    const markerId = randomUUID();
    eventPublisher.publishEvent({
      audience: { userIds: [user.id] },
      change: { type: 'squad.updated', squadId: markerId },
    });
    const frames = await readFramesBefore(frame => frame.squadId === markerId);
    return frames.filter(frame => frame.type === type);
  }

  /** Waits for the next `frameCount` frames of `type`, and discards the frames of other types among them. */
  async function waitForFrames(type, frameCount = 1) {
    const frames = [];
    while (frames.length < frameCount) {
      const frame = await readFrame();
      if (frame.type === type) {
        frames.push(frame);
      }
    }
    return frames;
  }

  async function readCloseCode() {
    const [code] = await closeEvent;
    return code;
  }

  return { webSocket, firstFrame: await readFrame(), sendFrame, readPublishedFrames, waitForFrames, readCloseCode };
}

async function listenForSockets(app, publishingDependencies) {
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const socketUrl = `${origin.replace('http', 'ws')}/ws`;
  return {
    socketUrl,
    openSocket: (user, options = {}) => openSocket(socketUrl, publishingDependencies, user, options),
  };
}

/** A test server that listens on a free loopback port, with `openSocket(user)`. */
export async function startSocketServer(overrides = {}) {
  const server = await startTestServer(overrides);
  return { ...server, ...(await listenForSockets(server.app, server.dependencies)) };
}

/** Another instance on the database of `server`, with its own connections. */
export async function startSecondInstance(server) {
  const dependencies = createDevelopmentDependencies(server.dependencies.config, server.clock);
  const app = await buildApp(dependencies);
  after(async () => {
    await app.close();
    await closeDependencies(dependencies);
  });
  return listenForSockets(app, server.dependencies);
}
