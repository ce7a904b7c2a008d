import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockUser } from '../support/friends.ts';
import { createChat, createMessage, createMessages, getChannel, setReadPosition } from '../support/messages.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getUnreadCount(user, channelId) {
  return (await getChannel(user, channelId)).unreadCount;
}

test('lists the channel of a squad without messages', async () => {
  const { member, squad, channelId } = await createChat(server);

  const { body } = await member.get('/channels');

  assert.deepEqual(body.items, [
    { id: channelId, squadId: squad.id, lastMessage: null, lastReadSequenceNumber: 0, unreadCount: 0, isMuted: false },
  ]);
});

test('omits the channel of a squad that removed the user', async () => {
  const { admin, member, squad } = await createChat(server);

  await admin.delete(`/squads/${squad.id}/members/${member.id}`);

  assert.deepEqual((await member.get('/channels')).body.items, []);
});

test('returns the latest message that is not deleted as lastMessage', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);
  const message = await createMessage(admin, channelId);
  const deletedMessage = await createMessage(admin, channelId);

  await admin.delete(`/messages/${deletedMessage.id}`);

  assert.deepEqual((await getChannel(member, channelId)).lastMessage, message);
});

test("ignores a blocked user's messages", async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);

  await blockUser(member, admin);

  const { lastMessage, unreadCount } = await getChannel(member, channelId);
  assert.deepEqual({ lastMessage, unreadCount }, { lastMessage: null, unreadCount: 0 });
});

test("counts only other members' messages as unread", async () => {
  const { admin, member, channelId } = await createChat(server);

  await createMessages(admin, channelId, 2);
  await createMessage(member, channelId);

  assert.equal(await getUnreadCount(member, channelId), 2);
});

test('counts only the messages sent after a member joined', async () => {
  const { admin, squad, channelId } = await createChat(server);
  const newMember = await server.createUser();
  await createMessages(admin, channelId, 3);
  await newMember.post('/squads/join', { inviteCode: squad.inviteCode });

  await createMessage(admin, channelId);

  assert.equal(await getUnreadCount(newMember, channelId), 1);
});

test('stops counting unread messages at 100', async () => {
  const { admin, member, channelId } = await createChat(server);

  await createMessages(admin, channelId, 101);

  assert.equal(await getUnreadCount(member, channelId), 100);
});

test('counts the messages after the read position', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessages(admin, channelId, 3);

  await setReadPosition(member, channelId, 2);

  assert.equal(await getUnreadCount(member, channelId), 1);
});

test('ignores a read position before the stored one', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessages(admin, channelId, 3);
  await setReadPosition(member, channelId, 3);

  await setReadPosition(member, channelId, 1);

  assert.equal(await getUnreadCount(member, channelId), 0);
});

test('clamps a read position to the last message', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(admin, channelId);

  await setReadPosition(member, channelId, 50);

  assert.equal((await getChannel(member, channelId)).lastReadSequenceNumber, 1);
});

test('mutes a channel for one member only', async () => {
  const { admin, member, channelId } = await createChat(server);

  await member.put(`/channels/${channelId}/mute`, { isMuted: true });

  assert.equal((await getChannel(member, channelId)).isMuted, true);
  assert.equal((await getChannel(admin, channelId)).isMuted, false);
});
