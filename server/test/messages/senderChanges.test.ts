import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadImage } from '../support/images.ts';
import { createChat, createMessage, getMessagePage } from '../support/messages.ts';
import { startSocketServer } from '../support/socket.ts';

const server = await startSocketServer();

async function createChatWithMessage() {
  const { admin: reader, member: sender, channelId } = await createChat(server);
  await sender.patch('/me', { displayName: 'Ben Cole' });
  await createMessage(sender, channelId);
  const fetchVersion = async () => (await getMessagePage(reader, channelId)).historyVersion;
  return { reader, sender, channelId, fetchVersion, initialVersion: await fetchVersion() };
}

test("changes the history version with a sender's name", async () => {
  const { sender, fetchVersion, initialVersion } = await createChatWithMessage();

  await sender.patch('/me', { displayName: 'Benny' });

  assert.notEqual(await fetchVersion(), initialVersion);
});

test("changes the history version with a sender's avatar", async () => {
  const { sender, fetchVersion, initialVersion } = await createChatWithMessage();
  const { body: image } = await uploadImage(sender);

  await sender.patch('/me', { avatarImageId: image.id });

  assert.notEqual(await fetchVersion(), initialVersion);
});

test('keeps the history version when a profile update repeats the name', async () => {
  const { sender, fetchVersion, initialVersion } = await createChatWithMessage();

  await sender.patch('/me', { displayName: 'Ben Cole', sports: ['soccer'] });

  assert.equal(await fetchVersion(), initialVersion);
});

test("tells the squad's sockets when a sender's name changes", async () => {
  const { reader, sender, channelId } = await createChatWithMessage();
  const socket = await server.openSocket(reader);

  await sender.patch('/me', { displayName: 'Benny' });

  assert.deepEqual(await socket.readPublishedFrames('channel.updated'), [{ type: 'channel.updated', channelId }]);
});
