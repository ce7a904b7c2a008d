import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { blockUser, createFriendship, sendFriendRequest } from '../support/friends.ts';
import { subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const viewer = await server.createUser();

async function getProfile(user) {
  return (await viewer.get(`/users/${user.id}`)).body;
}

async function createProUser() {
  const user = await server.createUser();
  await subscribeToPro(user, { expiresAt: '2027-02-01T00:00:00.000Z' });
  await user.patch('/me', { bannerColor: 'teal' });
  return user;
}

test('shows a profile, without its email, to any signed-in user', async () => {
  const user = await server.createUser({ handle: 'maya', displayName: 'Maya Chen' });
  await user.patch('/me', { sports: ['soccer'] });

  assert.deepEqual(await getProfile(user), {
    id: user.id,
    handle: 'maya',
    displayName: 'Maya Chen',
    avatarUrl: null,
    sports: ['soccer'],
    isPro: false,
    bannerColor: null,
    friendCount: 0,
    relationship: 'none',
    titles: [],
  });
});

test('shows the Pro status and banner color of a subscriber', async () => {
  const { isPro, bannerColor } = await getProfile(await createProUser());

  assert.deepEqual({ isPro, bannerColor }, { isPro: true, bannerColor: 'teal' });
});

test('hides the Pro status and banner color once the subscription expires', async () => {
  const user = await createProUser();
  server.clock.setTime('2027-02-01T00:00:00.000Z');

  const { isPro, bannerColor } = await getProfile(user);

  assert.deepEqual({ isPro, bannerColor }, { isPro: false, bannerColor: null });
});

test('counts friends and no pending requests', async () => {
  const user = await server.createUser();
  await createFriendship(user, await server.createUser());
  await sendFriendRequest(user, await server.createUser());

  assert.equal((await getProfile(user)).friendCount, 1);
});

test('has the relationship self for the viewer', async () => {
  assert.equal((await getProfile(viewer)).relationship, 'self');
});

test('has the relationship request_sent after a request from the viewer', async () => {
  const user = await server.createUser();
  await sendFriendRequest(viewer, user);

  assert.equal((await getProfile(user)).relationship, 'request_sent');
});

test('has the relationship request_received after a request to the viewer', async () => {
  const user = await server.createUser();
  await sendFriendRequest(user, viewer);

  assert.equal((await getProfile(user)).relationship, 'request_received');
});

test('has the relationship friends for a friend', async () => {
  const user = await server.createUser();
  await createFriendship(user, viewer);

  assert.equal((await getProfile(user)).relationship, 'friends');
});

test('has the relationship blocked for a user whom the viewer blocked', async () => {
  const user = await server.createUser();
  await blockUser(viewer, user);

  assert.equal((await getProfile(user)).relationship, 'blocked');
});

test('does not reveal that the user blocked the viewer', async () => {
  const user = await server.createUser();
  await blockUser(user, viewer);

  assert.equal((await getProfile(user)).relationship, 'none');
});

test('answers an unknown user with 404', async () => {
  const response = await viewer.get(`/users/${randomUUID()}`);

  assert.equal(response.status, 404);
});

test('answers a user without a profile with 404', async () => {
  const user = await server.createUserWithoutProfile();

  const response = await viewer.get(`/users/${user.id}`);

  assert.equal(response.status, 404);
});
