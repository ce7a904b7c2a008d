import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  blockUser,
  createFriendship,
  createUserPair,
  listFriendIds,
  listFriendRequestUserIds,
  sendFriendRequest,
} from '../support/friends.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listBlockedUserIds(user) {
  const { body } = await user.get('/blocks');
  return body.items.map(block => block.user.id);
}

test('lists a blocked user', async () => {
  const [user, blockedUser] = await createUserPair(server);
  await blockUser(user, blockedUser);

  const response = await user.get('/blocks');

  const summary = { id: blockedUser.id, handle: blockedUser.handle, displayName: 'Test Player', avatarUrl: null };
  assert.deepEqual(response.body, { items: [{ user: summary, createdAt: START_TIME }], nextCursor: null });
});

test('pages blocks that have the same creation time', async () => {
  const user = await server.createUser();
  const blockedUsers = await createUserPair(server);
  await Promise.all(blockedUsers.map(blockedUser => blockUser(user, blockedUser)));
  const { body: firstPage } = await user.get('/blocks?limit=1');

  const { body: secondPage } = await user.get(`/blocks?cursor=${firstPage.nextCursor}`);

  const userIds = [...firstPage.items, ...secondPage.items].map(block => block.user.id);
  assert.deepEqual(userIds.sort(), blockedUsers.map(blockedUser => blockedUser.id).sort());
});

test('stores a repeated block once', async () => {
  const [user, blockedUser] = await createUserPair(server);
  await blockUser(user, blockedUser);

  await blockUser(user, blockedUser);

  assert.deepEqual(await listBlockedUserIds(user), [blockedUser.id]);
});

test('ends the friendship for both users', async () => {
  const [user, friend] = await createUserPair(server);
  await createFriendship(user, friend);

  await blockUser(user, friend);

  assert.deepEqual(await listFriendIds(user), []);
  assert.deepEqual(await listFriendIds(friend), []);
});

test('removes a request from the blocked user', async () => {
  const [user, sender] = await createUserPair(server);
  await sendFriendRequest(sender, user);

  await blockUser(user, sender);

  assert.deepEqual(await listFriendRequestUserIds(user, 'incoming'), []);
});

test('leaves no friendship when a block and an acceptance are concurrent', async () => {
  const [user, recipient] = await createUserPair(server);
  await sendFriendRequest(user, recipient);

  await Promise.all([blockUser(user, recipient), recipient.post(`/friend-requests/${user.id}/accept`)]);

  assert.deepEqual(await listFriendIds(recipient), []);
});

test('rejects a request from the blocked user', async () => {
  const [user, blockedUser] = await createUserPair(server);
  await blockUser(user, blockedUser);

  const response = await sendFriendRequest(blockedUser, user);

  assert.equal(response.body.code, 'user_unavailable');
});

test('rejects a request to the blocked user', async () => {
  const [user, blockedUser] = await createUserPair(server);
  await blockUser(user, blockedUser);

  const response = await sendFriendRequest(user, blockedUser);

  assert.equal(response.body.code, 'user_unavailable');
});

test('allows a request after the block is removed', async () => {
  const [user, blockedUser] = await createUserPair(server);
  await blockUser(user, blockedUser);

  await user.delete(`/blocks/${blockedUser.id}`);

  assert.equal((await sendFriendRequest(blockedUser, user)).status, 201);
});

test('does not let the blocked user remove the block', async () => {
  const [user, blockedUser] = await createUserPair(server);
  await blockUser(user, blockedUser);

  await blockedUser.delete(`/blocks/${user.id}`);

  assert.deepEqual(await listBlockedUserIds(user), [blockedUser.id]);
});

test('rejects a block of the signed-in user', async () => {
  const user = await server.createUser();

  const response = await user.put(`/blocks/${user.id}`);

  assert.equal(response.status, 400);
});
