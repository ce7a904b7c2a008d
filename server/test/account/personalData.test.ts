import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { deleteAccount } from '../../src/routes/account/service.ts';
import { blockUser, createFriendship } from '../support/friends.ts';
import { buildGuest, playGame, startGame } from '../support/games.ts';
import { createHighlight } from '../support/highlights.ts';
import { uploadImage } from '../support/images.ts';
import { listMediaFiles } from '../support/mediaFiles.ts';
import { createMessage } from '../support/messages.ts';
import { subscribeToPro } from '../support/purchases.ts';
import { createRun } from '../support/runs.ts';
import { endSeason, startSeason } from '../support/seasons.ts';
import { createSquad } from '../support/squads.ts';
import { generateHandle, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { database } = server.dependencies;

async function requireSuccess(request) {
  const { status, body } = await request;
  assert.ok(status < 300, body.message);
  return body;
}

async function linkGuestToUser(host, user) {
  const guest = buildGuest(user.displayName);
  await playGame(host, { teamB: [guest] });
  const link = await requireSuccess(
    host.post('/guest-links', { id: randomUUID(), guestId: guest.guestId, userId: user.id }),
  );
  await requireSuccess(user.post(`/guest-links/${link.id}/accept`));
}

/** The user has used every feature that stores something about them. */
async function createActiveUser() {
  const user = await server.createUser({ displayName: `Name ${generateHandle()}` });
  const friend = await server.createUser();
  const [avatar, squadPhoto, chatPhoto] = await Promise.all([1, 2, 3].map(() => requireSuccess(uploadImage(user))));

  await requireSuccess(user.post('/auth/start', { email: user.email }));
  await requireSuccess(user.post('/devices', { token: user.id, platform: 'ios' }));
  await requireSuccess(subscribeToPro(user));
  await requireSuccess(user.patch('/me', { avatarImageId: avatar.id }));
  await requireSuccess(user.put('/me/league-interest', { isInterested: true }));

  await createFriendship(user, friend);
  await blockUser(user, await server.createUser());
  await linkGuestToUser(friend, user);
  await requireSuccess(
    friend.post('/reports', { id: randomUUID(), subjectType: 'user', subjectId: user.id, reason: 'spam' }),
  );

  const squad = await createSquad(user, { members: [friend] });
  await requireSuccess(user.patch(`/squads/${squad.id}`, { photoImageId: squadPhoto.id }));
  await createMessage(user, squad.chatChannelId, { text: `Write to ${user.email}`, imageId: chatPhoto.id });
  await createRun(user, squad);

  const season = await startSeason(user, squad);
  const game = await playGame(user, { teamA: [user, friend], squadId: squad.id, stats: [[user, 'two_pointer']] });
  await requireSuccess(endSeason(user, season, user));
  await createHighlight(user, game, { taggedUsers: [user, friend] });
  await startGame(user, { teamB: [friend] });
  return user;
}

/** Searches every column of every table, in all schemas except PostgreSQL's own. */
async function findTablesContaining(texts) {
  const tables = await database.queryRows(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    ORDER BY name`);
  const patterns = texts.map(text => `%${text}%`);
  const rowCounts = await Promise.all(
    tables.map(({ name }) =>
      database.executeStatement(sql`SELECT FROM ${raw(name)} record WHERE record::text ILIKE ANY(${patterns})`),
    ),
  );
  return tables.filter((_, index) => rowCounts[index] > 0).map(table => table.name);
}

test('stores the email of an active user in three tables', async () => {
  const user = await createActiveUser();

  const tableNames = await findTablesContaining([user.email]);

  assert.deepEqual(tableNames, ['public.messages', 'public.sign_in_codes', 'public.users']);
});

test('leaves the email, handle, display name and id of a deleted user in no table', async () => {
  const user = await createActiveUser();

  await user.delete('/me');

  assert.deepEqual(await findTablesContaining([user.email, user.handle, user.displayName, user.id]), []);
});

test("deletes the user's files and no other", async () => {
  await createActiveUser();
  await server.runPendingJobs();
  const expectedFiles = await listMediaFiles(server);
  const user = await createActiveUser();

  await user.delete('/me');
  await server.runPendingJobs();

  assert.deepEqual(await listMediaFiles(server), expectedFiles);
});

test("revokes the token of the user's other phone", async () => {
  const user = await server.createUser();
  const otherPhone = await server.createUserWithoutProfile(user.email);

  await user.delete('/me');

  assert.equal((await otherPhone.get('/me')).status, 401);
});

test('starts a new account when the email signs in again', async () => {
  const user = await server.createUser();
  await user.delete('/me');

  const newUser = await server.createUserWithoutProfile(user.email);

  assert.equal((await newUser.get('/me')).body.handle, null);
});

test('deletes an account that has no profile yet', async () => {
  const user = await server.createUserWithoutProfile();

  const response = await user.delete('/me');

  assert.equal(response.status, 204);
});

test('ignores the deletion of an account that does not exist', async () => {
  await assert.doesNotReject(deleteAccount(server.dependencies, randomUUID()));
});
