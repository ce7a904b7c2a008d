import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { lockSquad } from '../../src/lib/access.ts';
import { uploadImage } from '../support/images.ts';
import {
  createChat,
  createMessage,
  createRange,
  getMessagePage,
  getSequenceNumbers,
  postMessage,
} from '../support/messages.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('numbers concurrent messages without gaps', async () => {
  const { admin, member, channelId } = await createChat(server);

  await Promise.all(
    createRange(1, 10).flatMap(() => [createMessage(admin, channelId), createMessage(member, channelId)]),
  );

  assert.deepEqual(getSequenceNumbers((await getMessagePage(admin, channelId)).items), createRange(1, 20));
});

test('uses one sequence number for concurrent sends of one id', async () => {
  const { member, channelId } = await createChat(server);
  const id = randomUUID();
  await Promise.all(createRange(1, 8).map(() => createMessage(member, channelId, { id })));

  const nextMessage = await createMessage(member, channelId);

  assert.equal(nextMessage.sequenceNumber, 2);
});

test('sends while another transaction holds the squad lock', async () => {
  const { member, squad, channelId } = await createChat(server);

  const response = await server.dependencies.database.runTransaction(async transaction => {
    await lockSquad(transaction, squad.id);
    return postMessage(member, channelId);
  });

  assert.equal(response.status, 201);
});

test("rejects the id of another user's message", async () => {
  const { admin, member, channelId } = await createChat(server);
  const { id } = await createMessage(admin, channelId);

  const response = await postMessage(member, channelId, { id });

  assert.equal(response.body.code, 'id_in_use');
});

test('rejects the id of a message in another channel', async () => {
  const { member, channelId } = await createChat(server);
  const otherSquad = await createSquad(member);
  const { id } = await createMessage(member, channelId);

  const response = await postMessage(member, otherSquad.chatChannelId, { id });

  assert.equal(response.body.code, 'id_in_use');
});

test('accepts text of 2,000 characters', async () => {
  const { member, channelId } = await createChat(server);

  const message = await createMessage(member, channelId, { text: '球'.repeat(2000) });

  assert.equal(message.text.length, 2000);
});

test('sends an image without text', async () => {
  const { member, channelId } = await createChat(server);
  const { body: image } = await uploadImage(member, { kind: 'photo' });

  const message = await createMessage(member, channelId, { text: '', imageId: image.id });

  assert.deepEqual(message.image, image);
});

test("rejects another user's image", async () => {
  const { admin, member, channelId } = await createChat(server);
  const { body: image } = await uploadImage(admin, { kind: 'photo' });

  const response = await postMessage(member, channelId, { imageId: image.id });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['imageId']);
});
