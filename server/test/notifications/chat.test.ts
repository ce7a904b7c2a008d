import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChat, createMessage, createRange, setReadPosition } from '../support/messages.ts';
import { listNotificationKinds } from '../support/notifications.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('keeps one unread notification for concurrent messages in a squad', async () => {
  const { admin, member, channelId } = await createChat(server);

  await Promise.all(createRange(1, 5).map(() => createMessage(admin, channelId)));

  assert.deepEqual(await listNotificationKinds(member), ['chat']);
});

test('creates one notification for each squad', async () => {
  const { admin, member, channelId } = await createChat(server);
  const otherSquad = await createSquad(admin, { members: [member] });
  await createMessage(admin, channelId);

  await createMessage(admin, otherSquad.chatChannelId);

  assert.deepEqual(await listNotificationKinds(member), ['chat', 'chat']);
});

test('does not notify the sender', async () => {
  const { admin, channelId } = await createChat(server);

  await createMessage(admin, channelId);

  assert.deepEqual(await listNotificationKinds(admin), []);
});

test('does not notify a member who muted the channel', async () => {
  const { admin, member, channelId } = await createChat(server);
  await member.put(`/channels/${channelId}/mute`, { isMuted: true });

  await createMessage(admin, channelId);

  assert.deepEqual(await listNotificationKinds(member), []);
});

test('clears the notification when the member reads the channel', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);

  await setReadPosition(member, channelId, 1);

  assert.deepEqual(await listNotificationKinds(member), []);
});

test('notifies again after the member has read the channel', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);
  await setReadPosition(member, channelId, 1);

  await createMessage(admin, channelId);

  assert.deepEqual(await listNotificationKinds(member), ['chat']);
});

test('notifies again after the member has marked the notification read', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);
  await member.post('/notifications/read', {});

  await createMessage(admin, channelId);

  assert.deepEqual((await member.get('/notifications/unread-count')).body, { unreadCount: 1 });
});
