import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { sendFriendRequest } from '../support/friends.ts';
import { listNotifications, registerDevice } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { database, logger, pushSender } = server.dependencies;

async function createNotification(user) {
  await sendFriendRequest(await server.createUser(), user);
  return (await listNotifications(user))[0];
}

async function listSentPushes(user) {
  await server.runPendingJobs();
  return pushSender.messages.filter(message => message.userId === user.id);
}

async function listPushedDeviceTokens(user) {
  await createNotification(user);
  const [{ devices }] = await listSentPushes(user);
  return devices.map(device => device.token);
}

async function listPendingNotifications(phone) {
  return (await phone.get('/notifications/pending')).body.items;
}

async function createUserWithDevice(token?) {
  const user = await server.createUser();
  await registerDevice(user, token);
  return user;
}

async function signInOnOtherPhone(user, token?) {
  const phone = await server.createUserWithoutProfile(user.email);
  await registerDevice(phone, token);
  return phone;
}

test("passes the notification and the user's devices to the sender", async () => {
  const user = await createUserWithDevice('only-phone');

  const notification = await createNotification(user);

  assert.deepEqual(await listSentPushes(user), [
    { userId: user.id, devices: [{ token: 'only-phone', platform: 'ios' }], notification },
  ]);
});

test('sends no push for a notification that was read before the job ran', async () => {
  const user = await createUserWithDevice();
  await createNotification(user);

  await user.post('/notifications/read', {});

  assert.deepEqual(await listSentPushes(user), []);
});

test('keeps the push job for a retry when the sender fails', async context => {
  await server.runPendingJobs();
  context.mock.method(logger, 'error', () => {});
  context.mock.method(pushSender, 'sendPush', () => Promise.reject(new Error('sender unavailable')));
  await createNotification(await createUserWithDevice());

  await server.runPendingJobs();

  const jobs = await database.queryRows(sql`SELECT task_identifier AS name, attempts FROM graphile_worker.jobs`);
  assert.deepEqual(jobs, [{ name: 'sendPushes', attempts: 1 }]);
});

test('removes only the device that signs out', async () => {
  const user = await createUserWithDevice('kept-phone');
  const otherPhone = await signInOnOtherPhone(user, 'signed-out-phone');

  await otherPhone.post('/auth/sign-out');

  assert.deepEqual(await listPushedDeviceTokens(user), ['kept-phone']);
});

test('moves a device token to the user who registers it last', async () => {
  const previousUser = await createUserWithDevice('shared-phone');

  const user = await createUserWithDevice('shared-phone');

  assert.deepEqual(await listPushedDeviceTokens(previousUser), []);
  assert.deepEqual(await listPushedDeviceTokens(user), ['shared-phone']);
});

test("replaces a phone's earlier device token", async () => {
  const user = await createUserWithDevice('old-token');

  await registerDevice(user, 'new-token');

  assert.deepEqual(await listPushedDeviceTokens(user), ['new-token']);
});

for (const [description, token] of Object.entries({
  empty: '',
  'too long': 'a'.repeat(1025),
  'not printable': 'a\0',
})) {
  test(`rejects a device token that is ${description}`, async () => {
    const response = await registerDevice(await server.createUser(), token);

    assert.deepEqual(Object.keys(response.body.fieldErrors), ['token']);
  });
}

test('keeps a notification pending when the device registers again', async () => {
  const user = await createUserWithDevice('restarted-phone');
  const notification = await createNotification(user);

  await registerDevice(user, 'restarted-phone');

  assert.deepEqual(await listPendingNotifications(user), [notification]);
});

test('acknowledges a notification for one device only', async () => {
  const user = await createUserWithDevice();
  const otherPhone = await signInOnOtherPhone(user);
  const notification = await createNotification(user);

  await user.post('/notifications/acknowledge', { ids: [notification.id] });

  assert.deepEqual(await listPendingNotifications(user), []);
  assert.deepEqual(await listPendingNotifications(otherPhone), [notification]);
});

test('omits a read notification from the pending ones', async () => {
  const user = await createUserWithDevice();
  await createNotification(user);

  await user.post('/notifications/read', {});

  assert.deepEqual(await listPendingNotifications(user), []);
});

test('omits a notification from before the device registered from the pending ones', async () => {
  const user = await server.createUser();
  await createNotification(user);

  await registerDevice(user);

  assert.deepEqual(await listPendingNotifications(user), []);
});
