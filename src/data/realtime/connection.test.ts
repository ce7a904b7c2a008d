import { advanceTime, startTestRealtime } from '@testing/realtime';

const PING_INTERVAL_MS = 25_000;

async function startReadyRealtime() {
  const phone = await startTestRealtime();
  await phone.completeHandshake();
  return phone;
}

test("opens one socket with the session's token", async () => {
  const { sockets } = await startTestRealtime();

  expect(sockets.map(({ url, token }) => [url, token])).toEqual([['wss://api.runback.test/ws', 'token']]);
});

test('reconnects within two seconds of a close', async () => {
  const { sockets, getSocket } = await startReadyRealtime();

  getSocket().emitClose();
  await advanceTime(2000);

  expect(sockets).toHaveLength(2);
});

test('waits at least two seconds after a second failure', async () => {
  const { sockets, getSocket } = await startTestRealtime();
  getSocket().emitClose();
  await advanceTime(2000);

  getSocket().emitClose();
  await advanceTime(1999);

  expect(sockets).toHaveLength(2);
});

test('skips the backoff when it synchronizes', async () => {
  const { sockets, getSocket, synchronizeRealtime } = await startReadyRealtime();
  getSocket().emitClose();

  await synchronizeRealtime();

  expect(sockets).toHaveLength(2);
});

test('opens no further socket when a skipped backoff ends', async () => {
  const { sockets, reconnectSocket } = await startReadyRealtime();
  await reconnectSocket();

  await advanceTime(5000);

  expect(sockets).toHaveLength(2);
});

test('pings a ready socket when it synchronizes', async () => {
  const { sockets, synchronizeRealtime } = await startReadyRealtime();

  await synchronizeRealtime();

  expect(sockets.map(socket => socket.sentFrames)).toEqual([[{ type: 'ping' }]]);
});

test('replaces a socket that does not answer a ping', async () => {
  const { sockets } = await startReadyRealtime();

  await advanceTime(PING_INTERVAL_MS + 5000);

  expect(sockets).toHaveLength(2);
});

test('keeps a socket that answers a ping', async () => {
  const { sockets, emitFrame } = await startReadyRealtime();
  await advanceTime(PING_INTERVAL_MS);

  await emitFrame({ type: 'pong' });
  await advanceTime(5000);

  expect(sockets).toHaveLength(1);
});

test('checks the token through REST after a failed handshake', async () => {
  const { api, getSocket } = await startTestRealtime();

  getSocket().emitClose();
  await advanceTime();

  expect(api.listRequests('GET /me')).toHaveLength(1);
});

test.each([
  [4401, 1],
  [1012, 0],
])('follows close code %i with %i token checks', async (closeCode, expectedRequestCount) => {
  const { api, getSocket } = await startReadyRealtime();

  getSocket().emitClose(closeCode);
  await advanceTime();

  expect(api.listRequests('GET /me')).toHaveLength(expectedRequestCount);
});

test('stays closed after it stops', async () => {
  const { realtime, sockets, synchronizeRealtime } = await startReadyRealtime();

  realtime.stop();
  await synchronizeRealtime();
  await advanceTime(60_000);

  expect(sockets.map(socket => socket.readyState)).toEqual([3]);
});
