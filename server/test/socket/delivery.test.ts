import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { insertMessage } from '../../src/routes/messages/queries.ts';
import { blockUser } from '../support/friends.ts';
import { createChat, createMessage, createRange, createSendFrame } from '../support/messages.ts';
import { startSecondInstance, startSocketServer } from '../support/socket.ts';

const server = await startSocketServer();
const secondInstance = await startSecondInstance(server);
const { database, eventPublisher } = server.dependencies;

function terminateListenBackends() {
  return database.executeStatement(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`);
}

function createUnpublishedMessage(sender, channelId) {
  const message = { id: randomUUID(), channelId, senderId: sender.id, text: 'Running late' };
  return database.runTransaction(transaction => insertMessage(transaction, message, server.clock.getCurrentTime()));
}

test('delivers a message from one instance to a socket on another', async () => {
  const { admin, member, channelId } = await createChat(server);
  const adminSocket = await server.openSocket(admin);
  const memberSocket = await secondInstance.openSocket(member);

  adminSocket.sendFrame(createSendFrame(channelId, { text: 'Court 2 is free' }));

  const [{ message }] = await memberSocket.waitForFrames('message.new');
  assert.equal(message.text, 'Court 2 is free');
});

test('delivers concurrent sends from two instances in sequence order', async () => {
  const { admin, member, channelId } = await createChat(server);
  const adminSocket = await server.openSocket(admin);
  const memberSocket = await secondInstance.openSocket(member);

  createRange(1, 30).forEach(() => {
    adminSocket.sendFrame(createSendFrame(channelId));
    memberSocket.sendFrame(createSendFrame(channelId));
  });

  const frames = await memberSocket.waitForFrames('message.new', 60);
  assert.deepEqual(
    frames.map(frame => frame.message.sequenceNumber),
    createRange(1, 60),
  );
});

test('delivers a message whose event was lost before the next one', async () => {
  const { admin, member, channelId } = await createChat(server);
  const socket = await server.openSocket(member);
  await createUnpublishedMessage(admin, channelId);

  await createMessage(admin, channelId);

  const frames = await socket.readPublishedFrames('message.new');
  assert.deepEqual(
    frames.map(frame => frame.message.sequenceNumber),
    [1, 2],
  );
});

test("sends no more messages to a removed member's open socket", async () => {
  const { admin, member, squad, channelId } = await createChat(server);
  const socket = await secondInstance.openSocket(member);
  await admin.delete(`/squads/${squad.id}/members/${member.id}`);

  await createMessage(admin, channelId);

  assert.deepEqual(await socket.readPublishedFrames('message.new'), []);
});

test('delivers to a socket that was opened before its user joined the squad', async () => {
  const { admin, squad, channelId } = await createChat(server);
  const newMember = await server.createUser();
  const socket = await server.openSocket(newMember);
  await newMember.post('/squads/join', { inviteCode: squad.inviteCode });

  const message = await createMessage(admin, channelId);

  assert.deepEqual(await socket.readPublishedFrames('message.new'), [{ type: 'message.new', message }]);
});

test('delivers a tombstone only to the member who blocked the sender', async () => {
  const { admin, member, channelId } = await createChat(server);
  await blockUser(member, admin);
  const [adminSocket, memberSocket] = await Promise.all([server.openSocket(admin), server.openSocket(member)]);

  const message = await createMessage(admin, channelId);

  assert.deepEqual(await adminSocket.readPublishedFrames('message.new'), [{ type: 'message.new', message }]);
  assert.deepEqual(await memberSocket.readPublishedFrames('message.new'), [
    { type: 'message.new', message: { ...message, status: 'hidden', sender: null, text: '' } },
  ]);
});

test('delivers the tombstone of a deleted message', async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(admin, channelId);
  const socket = await server.openSocket(member);

  await admin.delete(`/messages/${message.id}`);

  assert.deepEqual(await socket.readPublishedFrames('message.deleted'), [
    { type: 'message.deleted', message: { ...message, status: 'deleted', sender: null, text: '' } },
  ]);
});

test('delivers a change once to a user who is in the audience twice', async () => {
  const { member, squad } = await createChat(server);
  const socket = await server.openSocket(member);
  const change = { type: 'game.updated', gameId: randomUUID(), status: 'live' };

  eventPublisher.publishEvent({ audience: { squadId: squad.id, userIds: [member.id] }, change });

  assert.deepEqual(await socket.readPublishedFrames('game.updated'), [change]);
});

test("tells the user's sockets when a channel's read position moves", async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);
  const socket = await server.openSocket(member);

  await member.put(`/channels/${channelId}/read-position`, { sequenceNumber: 1 });

  assert.deepEqual(await socket.readPublishedFrames('channel.updated'), [{ type: 'channel.updated', channelId }]);
});

test('delivers a push as notification.new', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);
  const [notification] = (await member.get('/notifications')).body.items;
  const socket = await secondInstance.openSocket(member);

  await server.runPendingJobs();

  assert.deepEqual(await socket.readPublishedFrames('notification.new'), [
    { type: 'notification.new', notificationId: notification.id },
  ]);
});

test('closes the sockets of every instance after the LISTEN backends are terminated', async () => {
  const user = await server.createUser();
  const sockets = await Promise.all([server.openSocket(user), secondInstance.openSocket(user)]);

  await terminateListenBackends();

  assert.deepEqual(await Promise.all(sockets.map(socket => socket.readCloseCode())), [1012, 1012]);
});

test('delivers again after the LISTEN backend was terminated', async () => {
  const { admin, member, channelId } = await createChat(server);
  const interruptedSocket = await server.openSocket(member);
  await terminateListenBackends();
  await interruptedSocket.readCloseCode();
  const socket = await server.openSocket(member);

  const message = await createMessage(admin, channelId);

  assert.deepEqual(await socket.readPublishedFrames('message.new'), [{ type: 'message.new', message }]);
});
