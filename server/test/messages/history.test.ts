import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../src/lib/clock.ts';
import { blockUser } from '../support/friends.ts';
import {
  createChat,
  createMessage,
  createMessages,
  createRange,
  getMessagePage,
  getSequenceNumbers,
} from '../support/messages.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getHistoryVersion(user, channelId) {
  return (await getMessagePage(user, channelId, { after: 1 })).historyVersion;
}

for (const { query, sequenceNumbers, nextCursor } of [
  { query: 'limit=2', sequenceNumbers: [4, 5], nextCursor: '4' },
  { query: 'limit=2&before=4', sequenceNumbers: [2, 3], nextCursor: '2' },
  { query: 'limit=2&before=3', sequenceNumbers: [1, 2], nextCursor: null },
  { query: 'limit=2&before=99', sequenceNumbers: [4, 5], nextCursor: '4' },
  { query: 'before=0', sequenceNumbers: [], nextCursor: null },
  { query: 'limit=2&after=0', sequenceNumbers: [1, 2], nextCursor: '2' },
  { query: 'limit=2&after=3', sequenceNumbers: [4, 5], nextCursor: null },
  { query: 'after=2147483647', sequenceNumbers: [], nextCursor: null },
]) {
  test(`returns [${sequenceNumbers}] of five messages for ${query}`, async () => {
    const { member, channelId } = await createChat(server);
    await createMessages(member, channelId, 5);

    const page = await getMessagePage(member, channelId, query);

    assert.deepEqual([getSequenceNumbers(page.items), page.nextCursor], [sequenceNumbers, nextCursor]);
  });
}

for (const query of ['after=-1', 'after=1.5', 'before=abc', 'after=2147483648', 'after=1&before=3', 'limit=101']) {
  test(`rejects ${query}`, async () => {
    const { member, channelId } = await createChat(server);

    const response = await member.get(`/channels/${channelId}/messages?${query}`);

    assert.equal(response.body.code, 'validation_failed');
  });
}

test('pages a phone that holds message 1 through messages 2 to 121', async () => {
  const { admin, member, channelId } = await createChat(server);
  await createMessages(admin, channelId, 121);

  const firstPage = await getMessagePage(member, channelId, { after: 1, limit: 100 });
  const secondPage = await getMessagePage(member, channelId, { after: firstPage.nextCursor, limit: 100 });

  assert.deepEqual(getSequenceNumbers([...firstPage.items, ...secondPage.items]), createRange(2, 121));
});

test("returns a blocked user's message as a tombstone", async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(admin, channelId);
  await blockUser(member, admin);

  const page = await getMessagePage(member, channelId);

  assert.deepEqual(page.items, [{ ...message, status: 'hidden', sender: null, text: '' }]);
});

test('shows a blocked user the messages of the member who blocked them', async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(member, channelId);
  await blockUser(member, admin);

  const page = await getMessagePage(admin, channelId);

  assert.deepEqual(page.items, [message]);
});

test('keeps historyVersion when a message is added', async () => {
  const { admin, member, channelId } = await createChat(server);
  const previousVersion = await getHistoryVersion(member, channelId);

  await createMessage(admin, channelId);

  assert.equal(await getHistoryVersion(member, channelId), previousVersion);
});

test('changes historyVersion when an earlier message is deleted', async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(admin, channelId);
  const previousVersion = await getHistoryVersion(member, channelId);

  await admin.delete(`/messages/${message.id}`);

  assert.notEqual(await getHistoryVersion(member, channelId), previousVersion);
});

test('changes historyVersion when the viewer blocks a user', async () => {
  const { admin, member, channelId } = await createChat(server);
  const previousVersion = await getHistoryVersion(member, channelId);

  await blockUser(member, admin);

  assert.notEqual(await getHistoryVersion(member, channelId), previousVersion);
});

test('changes historyVersion before image URLs expire', async () => {
  const { member, channelId } = await createChat(server);
  const previousVersion = await getHistoryVersion(member, channelId);

  server.clock.advanceTime(12 * HOUR_MS);

  assert.notEqual(await getHistoryVersion(member, channelId), previousVersion);
});
