import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteMessagesOfUser } from '../../src/routes/messages/deletion.ts';
import { uploadImage } from '../support/images.ts';
import { createChat, createMessage, getMessagePage } from '../support/messages.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createImageMessage(user, channelId) {
  const { body: image } = await uploadImage(user, { kind: 'photo' });
  return createMessage(user, channelId, { imageId: image.id });
}

async function getImageStatusAfterJobs(image) {
  await server.runPendingJobs();
  return (await server.anonymous.get(image.url)).status;
}

function deleteAllMessages(user) {
  return server.dependencies.database.runTransaction(transaction => deleteMessagesOfUser(transaction, user.id));
}

test('leaves an empty tombstone when the sender deletes a message', async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createImageMessage(member, channelId);

  await member.delete(`/messages/${message.id}`);

  assert.deepEqual((await getMessagePage(admin, channelId)).items, [
    { ...message, status: 'deleted', sender: null, text: '', image: null },
  ]);
});

test("lets an admin delete a member's message", async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(member, channelId);

  await admin.delete(`/messages/${message.id}`);

  assert.equal((await getMessagePage(member, channelId)).items[0].status, 'deleted');
});

test('accepts a repeated deletion', async () => {
  const { member, channelId } = await createChat(server);
  const message = await createMessage(member, channelId);
  await member.delete(`/messages/${message.id}`);

  const response = await member.delete(`/messages/${message.id}`);

  assert.equal(response.status, 204);
});

test('answers a delayed resend of a deleted message with its tombstone', async () => {
  const { member, channelId } = await createChat(server);
  const { id, image } = await createImageMessage(member, channelId);
  await member.delete(`/messages/${id}`);

  const message = await createMessage(member, channelId, { id, imageId: image.id });

  assert.equal(message.status, 'deleted');
});

test('deletes the image file of a deleted message', async () => {
  const { member, channelId } = await createChat(server);
  const { id, image } = await createImageMessage(member, channelId);

  await member.delete(`/messages/${id}`);

  assert.equal(await getImageStatusAfterJobs(image), 404);
});

test("keeps a deleted message's image that is also an avatar", async () => {
  const { admin, member, channelId } = await createChat(server);
  const { id, image } = await createImageMessage(member, channelId);
  await member.patch('/me', { avatarImageId: image.id });

  await admin.delete(`/messages/${id}`);

  assert.equal(await getImageStatusAfterJobs(image), 200);
});

test("replaces all of a user's messages with tombstones and leaves no gap", async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessage(member, channelId);
  await createMessage(admin, channelId);
  await createImageMessage(member, channelId);

  await deleteAllMessages(member);

  const { items } = await getMessagePage(admin, channelId);
  assert.deepEqual(
    items.map(message => `${message.sequenceNumber} ${message.status}`),
    ['1 deleted', '2 visible', '3 deleted'],
  );
});

test("returns one event for each channel that had the user's messages", async () => {
  const { member, squad, channelId } = await createChat(server);
  await createMessage(member, channelId);
  await createMessage(member, channelId);

  const events = await deleteAllMessages(member);

  assert.deepEqual(events, [{ audience: { squadId: squad.id }, change: { type: 'channel.updated', channelId } }]);
});
