import { createStore } from 'zustand';
import { startRealtime } from '@data/realtime/realtime';
import { connectFakeApi } from './fakeApi';
import { createTestSessionContext } from './sessionContext';

// Reading a response body needs the real event loop.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** The default is long enough for queued invalidations and their requests to finish. */
export function advanceTime(durationMs = 500) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The real Realtime on fake timers, with a socket that is connecting. `completeHandshake` makes the socket ready. */
export async function startTestRealtime({ routes = {}, device = undefined } = {}) {
  const context = createTestSessionContext({ device });
  const api = connectFakeApi(context.device, routes);
  const games = { records: createStore(() => ({})), synchronize: jest.fn() };
  const realtime = startRealtime(context, games);
  const { sockets } = context.device.network;
  const getSocket = () => sockets.at(-1);

  async function emitFrame(frame) {
    getSocket().emitFrame(frame);
    await advanceTime();
  }

  function completeHandshake() {
    getSocket().emitOpen();
    return emitFrame({ type: 'ready' });
  }

  async function synchronizeRealtime() {
    await realtime.synchronize();
    await advanceTime(0);
  }

  async function reconnectSocket() {
    getSocket().emitClose();
    await synchronizeRealtime();
    await completeHandshake();
  }

  await synchronizeRealtime();
  return {
    context,
    api,
    games,
    realtime,
    sockets,
    getSocket,
    emitFrame,
    completeHandshake,
    synchronizeRealtime,
    reconnectSocket,
  };
}
