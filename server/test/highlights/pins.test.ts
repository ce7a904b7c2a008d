import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockUser, createUserPair } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import {
  createHighlight,
  createPendingHighlight,
  createReel,
  getHighlight,
  listPinnedIds,
  pinHighlights,
} from '../support/highlights.ts';
import { subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createUserWithPins({ highlightCount, pinCount, user = undefined }) {
  user ??= await server.createUser();
  const ids = await createReel(user, highlightCount);
  await pinHighlights(user, ids.slice(0, pinCount));
  return { user, ids };
}

async function createProUserWithPins(counts) {
  const user = await server.createUser();
  await subscribeToPro(user, { expiresAt: '2027-02-01T00:00:00Z' });
  return createUserWithPins({ ...counts, user });
}

function expireSubscription() {
  server.clock.setTime('2027-02-02T00:00:00Z');
}

function renewSubscription(user) {
  return subscribeToPro(user, { purchasedAt: '2027-02-02T00:00:00Z', expiresAt: '2027-03-02T00:00:00Z' });
}

test('lists pinnedHighlightIds in the order of pinning', async () => {
  const { user, ids } = await createUserWithPins({ highlightCount: 3, pinCount: 0 });

  await pinHighlights(user, [ids[1], ids[2], ids[0]]);

  assert.deepEqual(await listPinnedIds(user), [ids[1], ids[2], ids[0]]);
});

test('lets a tagged player pin a highlight', async () => {
  const [host, player] = await createUserPair(server);
  const highlight = await createHighlight(host, await startGame(host, { teamB: [player] }), { taggedUsers: [player] });

  await player.put(`/highlights/${highlight.id}/pin`);

  assert.equal((await getHighlight(player, highlight)).isPinned, true);
});

test('rejects a pin on a pending highlight', async () => {
  const user = await server.createUser();
  const highlight = await createPendingHighlight(user, await startGame(user));

  const response = await user.put(`/highlights/${highlight.id}/pin`);

  assert.equal(response.body.code, 'forbidden');
});

test('keeps the order when a pin is repeated at the limit', async () => {
  const { user, ids } = await createUserWithPins({ highlightCount: 3, pinCount: 3 });

  await pinHighlights(user, [ids[0]]);

  assert.deepEqual(await listPinnedIds(user), ids);
});

test('unpins a highlight', async () => {
  const { user, ids } = await createUserWithPins({ highlightCount: 2, pinCount: 2 });

  await user.delete(`/highlights/${ids[0]}/pin`);

  assert.deepEqual(await listPinnedIds(user), [ids[1]]);
});

test('rejects the 4th pin of a free user', async () => {
  const { user, ids } = await createUserWithPins({ highlightCount: 4, pinCount: 3 });

  const response = await user.put(`/highlights/${ids[3]}/pin`);

  assert.equal(response.body.code, 'pin_limit_reached');
});

test('rejects the 13th pin of a Pro user', async () => {
  const { user, ids } = await createProUserWithPins({ highlightCount: 13, pinCount: 12 });

  const response = await user.put(`/highlights/${ids[12]}/pin`);

  assert.equal(response.body.code, 'pin_limit_reached');
});

test('accepts 3 of 6 concurrent pins from a free user', async () => {
  const { user, ids } = await createUserWithPins({ highlightCount: 6, pinCount: 0 });

  const responses = await Promise.all(ids.map(id => user.put(`/highlights/${id}/pin`)));

  assert.deepEqual(responses.map(response => response.status).sort(), [204, 204, 204, 409, 409, 409]);
});

test("does not count a pin on a blocked user's highlight", async () => {
  const { user, ids } = await createUserWithPins({ highlightCount: 3, pinCount: 2 });
  const uploader = await server.createUser();
  const highlight = await createHighlight(uploader, await startGame(uploader, { teamB: [user] }), {
    taggedUsers: [user],
  });
  await pinHighlights(user, [highlight.id]);
  await blockUser(user, uploader);

  await user.put(`/highlights/${ids[2]}/pin`);

  assert.deepEqual(await listPinnedIds(user), ids);
});

test('hides the 4th and later pins after Pro expires', async () => {
  const { user, ids } = await createProUserWithPins({ highlightCount: 5, pinCount: 5 });

  expireSubscription();

  assert.deepEqual(await listPinnedIds(user), [ids[0], ids[1], ids[2]]);
});

test('keeps the highlights of hidden pins in the reel as unpinned', async () => {
  const { user } = await createProUserWithPins({ highlightCount: 5, pinCount: 5 });
  expireSubscription();

  const { body } = await user.get(`/users/${user.id}/highlights`);

  assert.deepEqual(
    body.items.map(item => item.isPinnedByOwner),
    [true, true, true, false, false],
  );
});

test('shows the hidden pins again after a renewal', async () => {
  const { user, ids } = await createProUserWithPins({ highlightCount: 5, pinCount: 5 });
  expireSubscription();

  await renewSubscription(user);

  assert.deepEqual(await listPinnedIds(user), ids);
});

test('does not replace a pin that is removed after expiry with a hidden pin', async () => {
  const { user, ids } = await createProUserWithPins({ highlightCount: 5, pinCount: 5 });
  expireSubscription();

  await user.delete(`/highlights/${ids[1]}/pin`);

  assert.deepEqual(await listPinnedIds(user), [ids[0], ids[2]]);
});

test('lets an expired subscriber replace a removed pin with a hidden pin of their choice', async () => {
  const { user, ids } = await createProUserWithPins({ highlightCount: 5, pinCount: 5 });
  expireSubscription();
  await user.delete(`/highlights/${ids[1]}/pin`);

  await user.put(`/highlights/${ids[4]}/pin`);

  assert.deepEqual(await listPinnedIds(user), [ids[0], ids[2], ids[4]]);
});

test('merges the hidden pins with the changes made during expiry after a renewal', async () => {
  const { user, ids } = await createProUserWithPins({ highlightCount: 6, pinCount: 5 });
  expireSubscription();
  await user.delete(`/highlights/${ids[1]}/pin`);
  await pinHighlights(user, [ids[5]]);

  await renewSubscription(user);

  assert.deepEqual(await listPinnedIds(user), [ids[0], ids[2], ids[3], ids[4], ids[5]]);
});
