import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { DAY_MS, HOUR_MS } from '../../src/lib/clock.ts';
import { blockUser, sendFriendRequest } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import { createRange } from '../support/messages.ts';
import { listNotificationKinds, notifyUser } from '../support/notifications.ts';
import { createRun, createSquadFixture } from '../support/runs.ts';
import { createSquad, inviteUser } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function createUsers(userCount) {
  return Promise.all(createRange(1, userCount).map(() => server.createUser()));
}

function draftPlayer(host, player) {
  return startGame(host, { teamB: [player], startedAt: server.clock.getCurrentTime().toISOString() });
}

test('enables every kind by default', async () => {
  const user = await server.createUser();

  assert.deepEqual((await user.get('/me/notification-settings')).body, { disabledKinds: [] });
});

test('replaces the disabled kinds', async () => {
  const user = await server.createUser();
  await user.put('/me/notification-settings', { disabledKinds: ['drafted'] });

  await user.put('/me/notification-settings', { disabledKinds: ['chat', 'champion', 'chat'] });

  assert.deepEqual((await user.get('/me/notification-settings')).body, { disabledKinds: ['chat', 'champion'] });
});

test('creates only the kinds that the recipient has not disabled', async () => {
  const [actor, recipient] = await createUsers(2);
  await recipient.put('/me/notification-settings', { disabledKinds: ['friend_request'] });

  await sendFriendRequest(actor, recipient);
  await draftPlayer(actor, recipient);

  assert.deepEqual(await listNotificationKinds(recipient), ['drafted']);
});

test('stores no notification from a blocked user', async () => {
  const { squad, host, ana } = await createSquadFixture(server);
  await blockUser(ana, host);

  await createRun(host, squad);

  const { database } = server.dependencies;
  assert.deepEqual(await database.queryRows(sql`SELECT id FROM notifications WHERE user_id = ${ana.id}`), []);
});

test('notifies of a run that a blocked user cancelled', async () => {
  const { squad, host, ana } = await createSquadFixture(server);
  await blockUser(ana, host);
  const run = await createRun(host, squad);

  await notifyUser(server, ana, { kind: 'run_cancelled', actorId: host.id, squadId: squad.id, runId: run.id });

  assert.deepEqual(await listNotificationKinds(ana), ['run_cancelled']);
});

test('notifies a player once for an evening of games that passes midnight', async () => {
  const [host, player] = await createUsers(2);
  server.clock.setTime('2027-01-08T22:00:00Z');
  await draftPlayer(host, player);
  server.clock.advanceTime(3 * HOUR_MS);

  await draftPlayer(host, player);

  assert.deepEqual(await listNotificationKinds(player), ['drafted']);
});

test('notifies a player once for games that sync concurrently', async () => {
  const [host, player] = await createUsers(2);

  await Promise.all(createRange(1, 5).map(() => draftPlayer(host, player)));

  assert.deepEqual(await listNotificationKinds(player), ['drafted']);
});

test('notifies a drafted player again the next evening', async () => {
  const [host, player] = await createUsers(2);
  await draftPlayer(host, player);
  server.clock.advanceTime(22 * HOUR_MS);

  await draftPlayer(host, player);

  assert.deepEqual(await listNotificationKinds(player), ['drafted', 'drafted']);
});

test('notifies once of a friend request that is sent, cancelled and sent again', async () => {
  const [sender, recipient] = await createUsers(2);
  await sendFriendRequest(sender, recipient);
  await sender.delete(`/friend-requests/${recipient.id}`);

  await sendFriendRequest(sender, recipient);

  assert.deepEqual(await listNotificationKinds(recipient), ['friend_request']);
});

test("notifies of each sender's friend request", async () => {
  const [sender, otherSender, recipient] = await createUsers(3);
  await sendFriendRequest(sender, recipient);

  await sendFriendRequest(otherSender, recipient);

  assert.deepEqual(await listNotificationKinds(recipient), ['friend_request', 'friend_request']);
});

for (const [description, delayMs, expectedKinds] of [
  ['does not repeat a squad invite within a day', DAY_MS - 1, ['squad_invite']],
  ['repeats a squad invite after a day', DAY_MS, ['squad_invite', 'squad_invite']],
]) {
  test(description, async () => {
    const [admin, invitee] = await createUsers(2);
    const squad = await createSquad(admin);
    await inviteUser(admin, squad, invitee);
    await invitee.delete(`/me/invites/${squad.id}`);
    server.clock.advanceTime(delayMs);

    await inviteUser(admin, squad, invitee);

    assert.deepEqual(await listNotificationKinds(invitee), expectedKinds);
  });
}
