import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import { HEARTBEAT_INTERVAL_MS, sendFrame } from '../../src/realtime/connection.ts';
import { createChat, createRange, createSendFrame } from '../support/messages.ts';
import { startSocketServer } from '../support/socket.ts';

const server = await startSocketServer();

async function openSocketOfNewUser(options = {}) {
  return server.openSocket(await server.createUser(), options);
}

async function getRejectedHandshake(url) {
  const [, response] = await once(new WebSocket(url), 'unexpected-response');
  return response;
}

function sendPings(socket, pingCount) {
  createRange(1, pingCount).forEach(() => socket.sendFrame({ type: 'ping' }));
}

async function assertSocketAnswersPing(socket) {
  socket.sendFrame({ type: 'ping' });
  assert.deepEqual(await socket.waitForFrames('pong'), [{ type: 'pong' }]);
}

test('sends ready as the first frame', async () => {
  const socket = await openSocketOfNewUser();

  assert.deepEqual(socket.firstFrame, { type: 'ready' });
});

test('rejects a handshake that has its token in the query string', async () => {
  const user = await server.createUser();

  const response = await getRejectedHandshake(`${server.socketUrl}?token=${user.token}`);

  assert.equal(response.statusCode, 401);
});

test('closes the TCP connection of a rejected handshake', async () => {
  const connectionEvent = once(server.app.server, 'connection');

  await getRejectedHandshake(server.socketUrl);

  const [tcpSocket] = await connectionEvent;
  assert.equal(tcpSocket.destroyed, true);
});

test('answers a ping frame with a pong frame', async () => {
  await assertSocketAnswersPing(await openSocketOfNewUser());
});

test('terminates a socket that does not answer a protocol ping', async context => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const socket = await openSocketOfNewUser({ autoPong: false });

  context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);

  assert.equal(await socket.readCloseCode(), 1006);
});

test('keeps a socket that answers a protocol ping', async context => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const socket = await openSocketOfNewUser();
  context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  await once(socket.webSocket, 'ping');
  await assertSocketAnswersPing(socket);

  context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);

  await assertSocketAnswersPing(socket);
});

for (const text of ['', '{"type":', 'null', '[]', '{"type":"message.edit"}', '['.repeat(8000) + ']'.repeat(8000)]) {
  test(`answers the malformed frame "${text.slice(0, 24)}" with validation_failed`, async () => {
    const socket = await openSocketOfNewUser();

    socket.webSocket.send(text);

    const [{ id, code }] = await socket.waitForFrames('error');
    assert.deepEqual({ id, code }, { id: null, code: 'validation_failed' });
  });
}

test('accepts a frame of 16 KB', async () => {
  const socket = await openSocketOfNewUser();

  socket.webSocket.send('{"type":"ping"}'.padEnd(16_384));

  assert.deepEqual(await socket.waitForFrames('pong'), [{ type: 'pong' }]);
});

test('closes a socket that sends a frame over 16 KB', async () => {
  const socket = await openSocketOfNewUser();

  socket.webSocket.send('{"type":"ping"}'.padEnd(16_385));

  assert.equal(await socket.readCloseCode(), 1009);
});

test('rejects the 301st frame of a minute with its id', async () => {
  const { member, channelId } = await createChat(server);
  const socket = await server.openSocket(member);
  const frame = createSendFrame(channelId);
  sendPings(socket, 300);

  socket.sendFrame(frame);

  const [{ id, code }] = await socket.waitForFrames('error');
  assert.deepEqual({ id, code }, { id: frame.id, code: 'rate_limited' });
});

test('accepts frames again in the next minute', async () => {
  const socket = await openSocketOfNewUser();
  sendPings(socket, 301);
  await socket.waitForFrames('error');

  server.clock.advanceTime(MINUTE_MS);

  await assertSocketAnswersPing(socket);
});

test('closes a socket that ignores the rate limit', async () => {
  const socket = await openSocketOfNewUser();

  sendPings(socket, 601);

  assert.equal(await socket.readCloseCode(), 1008);
});

test('terminates a socket whose unread frames exceed the buffer limit', async () => {
  const connectionEvent = once(server.app.websocketServer, 'connection');
  const socket = await openSocketOfNewUser();
  const [serverSocket] = await connectionEvent;
  const largeFrame = { type: 'error', id: null, code: 'conflict', message: 'x'.repeat(1024 * 1024) };

  // The loop is synchronous, so the client in this process reads nothing during it.
  createRange(1, 64).forEach(() => sendFrame([{ socket: serverSocket }], largeFrame));

  assert.equal(await socket.readCloseCode(), 1006);
});

test("closes a user's oldest socket when an eleventh opens", async () => {
  const user = await server.createUser();
  const oldestSocket = await server.openSocket(user);

  await Promise.all(createRange(1, 10).map(() => server.openSocket(user)));

  assert.equal(await oldestSocket.readCloseCode(), 1008);
});

test('closes the socket of a token that signs out', async () => {
  const user = await server.createUser();
  const socket = await server.openSocket(user);
  await assertSocketAnswersPing(socket);

  await user.post('/auth/sign-out');

  assert.equal(await socket.readCloseCode(), 4401);
});

test("keeps the socket of the user's other phone at sign-out", async () => {
  const user = await server.createUser();
  const otherPhone = await server.createUserWithoutProfile(user.email);
  const [socket, otherSocket] = await Promise.all([server.openSocket(user), server.openSocket(otherPhone)]);

  await user.post('/auth/sign-out');

  await socket.readCloseCode();
  await assertSocketAnswersPing(otherSocket);
});

test('closes the socket of an account that is deleted from another phone', async () => {
  const user = await server.createUser();
  const socket = await server.openSocket(await server.createUserWithoutProfile(user.email));
  await assertSocketAnswersPing(socket);

  await user.delete('/me');

  assert.equal(await socket.readCloseCode(), 4401);
});
