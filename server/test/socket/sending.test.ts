import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createChat, createRange, createSendFrame, getMessagePage } from '../support/messages.ts';
import { startSocketServer } from '../support/socket.ts';
import { START_TIME } from '../support/testServer.ts';

const server = await startSocketServer();

async function openChat() {
  const chat = await createChat(server);
  return { ...chat, socket: await server.openSocket(chat.member) };
}

test('acknowledges message.send with message.new', async () => {
  const { member, channelId, socket } = await openChat();
  const frame = createSendFrame(channelId, { text: ' Court 2\nat seven 🏀 ' });

  socket.sendFrame(frame);

  const [{ message }] = await socket.waitForFrames('message.new');
  assert.deepEqual(message, {
    id: frame.id,
    channelId,
    sequenceNumber: 1,
    status: 'visible',
    sender: { id: member.id, handle: member.handle, displayName: 'Test Player', avatarUrl: null },
    text: 'Court 2\nat seven 🏀',
    image: null,
    createdAt: START_TIME,
  });
});

test('stores one message when it is sent again after a lost acknowledgement', async () => {
  const { member, channelId, socket } = await openChat();
  const frame = createSendFrame(channelId);
  socket.sendFrame(frame);
  await socket.waitForFrames('message.new');
  const reconnectedSocket = await server.openSocket(member);

  reconnectedSocket.sendFrame(frame);

  const [{ message }] = await reconnectedSocket.waitForFrames('message.new');
  assert.deepEqual((await getMessagePage(member, channelId)).items, [message]);
});

test('delivers a repeated message to another member once', async () => {
  const { admin, channelId, socket } = await openChat();
  const adminSocket = await server.openSocket(admin);
  const frame = createSendFrame(channelId);

  socket.sendFrame(frame);
  socket.sendFrame(frame);

  await socket.waitForFrames('message.new', 2);
  assert.equal((await adminSocket.readPublishedFrames('message.new')).length, 1);
});

test('stores a burst of messages in the order they were sent', async () => {
  const { channelId, socket } = await openChat();
  const texts = createRange(1, 40).map(String);

  texts.forEach(text => socket.sendFrame(createSendFrame(channelId, { text })));

  const frames = await socket.waitForFrames('message.new', 40);
  assert.deepEqual(
    frames.map(frame => frame.message.text),
    texts,
  );
});

test('answers a non-member with not_found and the message id', async () => {
  const { channelId } = await createChat(server);
  const socket = await server.openSocket(await server.createUser());
  const frame = createSendFrame(channelId);

  socket.sendFrame(frame);

  const [{ id, code }] = await socket.waitForFrames('error');
  assert.deepEqual({ id, code }, { id: frame.id, code: 'not_found' });
});

for (const [description, fields] of Object.entries({
  'blank text': { text: ' \n ' },
  'text of 2,001 characters': { text: 'a'.repeat(2001) },
  'text with NUL': { text: 'a\0b' },
  'text with a lone surrogate': { text: '\ud83c' },
  'a channelId that is not a uuid': { channelId: 7 },
  'an unknown imageId': { imageId: randomUUID() },
})) {
  test(`names the message and the field when it rejects ${description}`, async () => {
    const { channelId, socket } = await openChat();
    const frame = createSendFrame(channelId, fields);

    socket.sendFrame(frame);

    const [{ id, code, fieldErrors }] = await socket.waitForFrames('error');
    assert.deepEqual([id, code, Object.keys(fieldErrors)], [frame.id, 'validation_failed', Object.keys(fields)]);
  });
}

test('answers service_unavailable while the database is unreachable', async context => {
  const { channelId, socket } = await openChat();
  const connectionError = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  context.mock.method(server.dependencies.database, 'runTransaction', () => Promise.reject(connectionError));

  socket.sendFrame(createSendFrame(channelId));

  const [{ code }] = await socket.waitForFrames('error');
  assert.equal(code, 'service_unavailable');
});
