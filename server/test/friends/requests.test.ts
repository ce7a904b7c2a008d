import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createFriendship,
  createUserPair,
  listFriendIds,
  listFriendRequestUserIds,
  sendFriendRequest,
} from '../support/friends.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('answers a new request with the status pending', async () => {
  const [sender, recipient] = await createUserPair(server);

  const response = await sendFriendRequest(sender, recipient);

  assert.equal(response.status, 201);
  assert.deepEqual(response.body, { status: 'pending' });
});

test('lists a request as incoming for its recipient', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);

  const response = await recipient.get('/friend-requests?direction=incoming');

  const user = { id: sender.id, handle: sender.handle, displayName: 'Test Player', avatarUrl: null };
  assert.deepEqual(response.body, { items: [{ user, createdAt: START_TIME }], nextCursor: null });
});

test('lists a request only as outgoing for its sender', async () => {
  const [sender, recipient] = await createUserPair(server);

  await sendFriendRequest(sender, recipient);

  assert.deepEqual(await listFriendRequestUserIds(sender, 'outgoing'), [recipient.id]);
  assert.deepEqual(await listFriendRequestUserIds(sender, 'incoming'), []);
  assert.deepEqual(await listFriendIds(sender), []);
});

test('pages requests, newest first', async () => {
  const recipient = await server.createUser();
  const [earlierSender, laterSender] = await createUserPair(server);
  await sendFriendRequest(earlierSender, recipient);
  server.clock.advanceTime(1000);
  await sendFriendRequest(laterSender, recipient);
  const { body: firstPage } = await recipient.get('/friend-requests?direction=incoming&limit=1');

  const { body: secondPage } = await recipient.get(
    `/friend-requests?direction=incoming&cursor=${firstPage.nextCursor}`,
  );

  const userIds = [...firstPage.items, ...secondPage.items].map(request => request.user.id);
  assert.deepEqual(userIds, [laterSender.id, earlierSender.id]);
});

test('makes both users friends when the recipient accepts', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);

  await recipient.post(`/friend-requests/${sender.id}/accept`);

  assert.deepEqual(await listFriendIds(sender), [recipient.id]);
  assert.deepEqual(await listFriendIds(recipient), [sender.id]);
  assert.deepEqual(await listFriendRequestUserIds(recipient, 'incoming'), []);
});

test('answers a repeated acceptance with 204', async () => {
  const [sender, recipient] = await createUserPair(server);
  await createFriendship(sender, recipient);

  const response = await recipient.post(`/friend-requests/${sender.id}/accept`);

  assert.equal(response.status, 204);
});

test('does not let the sender accept their own request', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);

  const response = await sender.post(`/friend-requests/${recipient.id}/accept`);

  assert.equal(response.status, 404);
  assert.deepEqual(await listFriendIds(sender), []);
});

test('removes a request that the recipient declines', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);

  await recipient.post(`/friend-requests/${sender.id}/decline`);

  assert.deepEqual(await listFriendRequestUserIds(sender, 'outgoing'), []);
});

test('removes a request that the sender cancels', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);

  await sender.delete(`/friend-requests/${recipient.id}`);

  assert.deepEqual(await listFriendRequestUserIds(recipient, 'incoming'), []);
});

test('keeps the friendship when a cancellation arrives after the acceptance', async () => {
  const [sender, recipient] = await createUserPair(server);
  await createFriendship(sender, recipient);

  await sender.delete(`/friend-requests/${recipient.id}`);

  assert.deepEqual(await listFriendIds(sender), [recipient.id]);
});

test('accepts a request that crosses one from the other user', async () => {
  const [user, otherUser] = await createUserPair(server);
  await sendFriendRequest(otherUser, user);

  const response = await sendFriendRequest(user, otherUser);

  assert.deepEqual(response.body, { status: 'accepted' });
  assert.deepEqual(await listFriendIds(otherUser), [user.id]);
});

test('makes one friendship from concurrent crossing requests', async () => {
  const [user, otherUser] = await createUserPair(server);

  const responses = await Promise.all([sendFriendRequest(user, otherUser), sendFriendRequest(otherUser, user)]);

  assert.deepEqual(responses.map(response => response.body.status).sort(), ['accepted', 'pending']);
  assert.deepEqual(await listFriendIds(user), [otherUser.id]);
  assert.deepEqual(await listFriendIds(otherUser), [user.id]);
});

test('answers a request to a friend with the status accepted', async () => {
  const [user, friend] = await createUserPair(server);
  await createFriendship(user, friend);

  const response = await sendFriendRequest(user, friend);

  assert.deepEqual(response.body, { status: 'accepted' });
});

test('rejects a request to the signed-in user', async () => {
  const user = await server.createUser();

  const response = await sendFriendRequest(user, user);

  assert.deepEqual(response.body.fieldErrors, { userId: 'expected a user other than the signed-in user' });
});

test('answers a request to an unknown user with 404', async () => {
  const sender = await server.createUser();

  const response = await sendFriendRequest(sender, { id: randomUUID() });

  assert.equal(response.status, 404);
});

test('answers a request to a user without a profile with 404', async () => {
  const sender = await server.createUser();

  const response = await sendFriendRequest(sender, await server.createUserWithoutProfile());

  assert.equal(response.status, 404);
});
