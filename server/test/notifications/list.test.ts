import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import { blockUser, sendFriendRequest } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import { listNotifications, notifyUser } from '../support/notifications.ts';
import { createRunFixture, createSquadFixture, RUN_START } from '../support/runs.ts';
import { inviteUser } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** A user with one friend request notification from each of `displayNames`, a minute apart. */
async function createUserWithRequests(displayNames) {
  const user = await server.createUser();
  for (const displayName of displayNames) {
    await sendFriendRequest(await server.createUser({ displayName }), user);
    server.clock.advanceTime(MINUTE_MS);
  }
  return user;
}

async function getUnreadCount(user) {
  return (await user.get('/notifications/unread-count')).body.unreadCount;
}

test('describes a new run with its host, squad, sport, time and location', async () => {
  const { squad, host, ana, run } = await createRunFixture(server);

  const [notification] = await listNotifications(ana);

  assert.deepEqual(notification, {
    id: notification.id,
    kind: 'run_created',
    isRead: false,
    createdAt: START_TIME,
    actor: { id: host.id, handle: host.handle, displayName: 'Host', avatarUrl: null },
    squad: { id: squad.id, name: 'Tuesday Hoops' },
    run: { id: run.id, sport: 'basketball', startsAt: RUN_START, locationText: 'Riverside Park' },
    game: null,
    season: null,
  });
});

test('names the game that a player was drafted into', async () => {
  const [host, player] = await Promise.all([server.createUser(), server.createUser()]);

  const game = await startGame(host, { sport: 'soccer', teamB: [player] });

  assert.deepEqual((await listNotifications(player))[0].game, { id: game.id, sport: 'soccer' });
});

test('names a season and its champion', async () => {
  const { squad, ana, ben } = await createSquadFixture(server);
  const seasonId = randomUUID();
  await server.dependencies.database.executeStatement(sql`
    INSERT INTO seasons (id, squad_id, name, starts_on, ends_on, champion_user_id, created_at)
    VALUES (${seasonId}, ${squad.id}, 'Fall 2026', '2026-09-01', '2026-11-30', ${ben.id}, ${START_TIME})`);

  await notifyUser(server, ana, { kind: 'champion', squadId: squad.id, seasonId });

  const [{ season }] = await listNotifications(ana);
  assert.deepEqual([season.id, season.name, season.champion.displayName], [seasonId, 'Fall 2026', 'Ben']);
});

test('names the squad of an invite to a non-member', async () => {
  const { squad, admin } = await createSquadFixture(server);
  const invitee = await server.createUser();

  await inviteUser(admin, squad, invitee);

  assert.deepEqual((await listNotifications(invitee))[0].squad, { id: squad.id, name: 'Tuesday Hoops' });
});

test('hides the notification of a revoked invite', async () => {
  const { squad, admin } = await createSquadFixture(server);
  const invitee = await server.createUser();
  await inviteUser(admin, squad, invitee);

  await admin.delete(`/squads/${squad.id}/invites/${invitee.id}`);

  assert.deepEqual(await listNotifications(invitee), []);
});

test("hides a squad's notifications from a removed member", async () => {
  const { squad, admin, ana } = await createRunFixture(server);

  await admin.delete(`/squads/${squad.id}/members/${ana.id}`);

  assert.deepEqual(await listNotifications(ana), []);
  assert.equal(await getUnreadCount(ana), 0);
});

test('hides the earlier notifications of a user who is then blocked', async () => {
  const { host, ana } = await createRunFixture(server);

  await blockUser(ana, host);

  assert.deepEqual(await listNotifications(ana), []);
});

test('pages notifications, newest first', async () => {
  const user = await createUserWithRequests(['Ana', 'Ben', 'Cy']);

  const { body: firstPage } = await user.get('/notifications?limit=2');
  const { body: secondPage } = await user.get(`/notifications?limit=2&cursor=${firstPage.nextCursor}`);

  const actorNames = [...firstPage.items, ...secondPage.items].map(notification => notification.actor.displayName);
  assert.deepEqual([actorNames, secondPage.nextCursor], [['Cy', 'Ben', 'Ana'], null]);
});

test('marks the given notifications read', async () => {
  const user = await createUserWithRequests(['Ana', 'Ben']);
  const [newestNotification] = await listNotifications(user);

  await user.post('/notifications/read', { ids: [newestNotification.id] });

  assert.deepEqual(
    (await listNotifications(user)).map(notification => notification.isRead),
    [true, false],
  );
});

test('marks all notifications read when no ids are given', async () => {
  const user = await createUserWithRequests(['Ana', 'Ben']);

  await user.post('/notifications/read', {});

  assert.equal(await getUnreadCount(user), 0);
});

test("does not mark another user's notification read", async () => {
  const user = await createUserWithRequests(['Ana']);
  const [notification] = await listNotifications(user);
  const otherUser = await server.createUser();

  await otherUser.post('/notifications/read', { ids: [notification.id] });

  assert.equal(await getUnreadCount(user), 1);
});
