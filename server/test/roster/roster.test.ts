import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playOutcomes } from '../support/careers.ts';
import { blockUser, createFriendship, sendFriendRequest } from '../support/friends.ts';
import { buildGuest, buildTeamEvent, playGame, sendEvents, startGame, withdrawFromGame } from '../support/games.ts';
import { createSquadFixture } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function createUsers(...displayNames) {
  return Promise.all(displayNames.map(displayName => server.createUser({ displayName })));
}

async function getRoster(viewer) {
  return (await viewer.get('/roster')).body.items;
}

async function listRosterNames(viewer) {
  return (await getRoster(viewer)).map(entry => entry.guestName ?? entry.user.displayName);
}

test('lists only the viewer for a new account', async () => {
  const [maya] = await createUsers('Maya');

  const roster = await getRoster(maya);

  const user = { id: maya.id, handle: maya.handle, displayName: 'Maya', avatarUrl: null };
  assert.deepEqual(roster, [{ user, guestId: null, guestName: null, squadIds: [], lastPlayedAt: null, records: [] }]);
});

test('is empty before profile setup', async () => {
  const user = await server.createUserWithoutProfile();

  assert.deepEqual(await getRoster(user), []);
});

test('lists the viewer, then each friend and squad member once by name', async () => {
  const [maya, zoe, ben, ana] = await createUsers('Maya', 'Zoe', 'ben', 'Ana');
  await createFriendship(maya, zoe);
  await createFriendship(maya, ben);
  await createSquad(maya, { members: [ben, ana] });

  assert.deepEqual(await listRosterNames(maya), ['Maya', 'Ana', 'ben', 'Zoe']);
});

test('leaves out a user whose friend request is pending', async () => {
  const [maya, ana] = await createUsers('Maya', 'Ana');
  await sendFriendRequest(maya, ana);

  assert.deepEqual(await listRosterNames(maya), ['Maya']);
});

test('leaves out squad members who blocked the viewer or are blocked', async () => {
  const { host, ana, ben } = await createSquadFixture(server);
  await blockUser(host, ana);
  await blockUser(ben, host);

  assert.deepEqual(await listRosterNames(host), ['Host', 'Admin']);
});

test('puts those who played with the viewer most recently first', async () => {
  const { admin, host, ana, ben, squad } = await createSquadFixture(server);
  await playGame(ana, { teamB: [host], startedAt: '2027-01-01T10:00:00Z' });
  await playGame(host, { teamB: ['Mike'], startedAt: '2027-01-02T10:00:00Z' });
  await playGame(ben, { teamB: [host], startedAt: '2027-01-03T10:00:00Z' });
  await playGame(admin, { teamB: [ana], squadId: squad.id });

  assert.deepEqual(await listRosterNames(host), ['Host', 'Ben', 'Mike', 'Ana', 'Admin']);
});

test("counts a user's wins and losses per sport over all their games", async () => {
  const [maya, ana] = await createUsers('Maya', 'Ana');
  await createFriendship(maya, ana);
  await playOutcomes(ana, 'WWLT');
  await playOutcomes(ana, 'L', { sport: 'soccer' });

  const [, entry] = await getRoster(maya);

  assert.deepEqual(entry.records, [
    { sport: 'basketball', winCount: 2, lossCount: 1 },
    { sport: 'soccer', winCount: 0, lossCount: 1 },
  ]);
});

test('names only the squads that a user shares with the viewer', async () => {
  const [maya, ana] = await createUsers('Maya', 'Ana');
  const sharedSquad = await createSquad(ana, { members: [maya] });
  await createSquad(ana);

  const [, entry] = await getRoster(maya);

  assert.deepEqual(entry.squadIds, [sharedSquad.id]);
});

test("describes a guest from the viewer's and their squads' games only", async () => {
  const [maya, ana] = await createUsers('Maya', 'Ana');
  const squad = await createSquad(ana, { members: [maya] });
  const guest = buildGuest('Mike');
  await playGame(maya, { teamB: [guest], scoreB: 1, startedAt: '2027-01-01T10:00:00Z' });
  await playGame(ana, { teamB: [{ ...guest, guestName: 'Big Mike' }], scoreA: 1, squadId: squad.id });
  await playGame(ana, { teamB: [guest], sport: 'soccer' });

  const [, entry] = await getRoster(maya);

  assert.deepEqual(entry, {
    user: null,
    guestId: guest.guestId,
    guestName: 'Big Mike',
    squadIds: [squad.id],
    lastPlayedAt: START_TIME,
    records: [{ sport: 'basketball', winCount: 1, lossCount: 1 }],
  });
});

test("follows an edit in a guest's record", async () => {
  const [maya] = await createUsers('Maya');
  const game = await playGame(maya, { teamB: ['Mike'], scoreA: 1 });

  await sendEvents(maya, game, [buildTeamEvent('B', 2)]);

  const [, entry] = await getRoster(maya);
  assert.deepEqual(entry.records, [{ sport: 'basketball', winCount: 1, lossCount: 0 }]);
});

test('lists two guests of the same name separately', async () => {
  const [maya] = await createUsers('Maya');
  await startGame(maya, { teamB: ['Mike', 'Mike'] });

  assert.deepEqual(await listRosterNames(maya), ['Maya', 'Mike', 'Mike']);
});

test("leaves out the host and the guests of a stranger's game", async () => {
  const [maya, stranger] = await createUsers('Maya', 'Stranger');
  await playGame(stranger, { teamB: [maya, 'Mike'] });

  assert.deepEqual(await listRosterNames(maya), ['Maya']);
});

test('leaves out an unnamed guest', async () => {
  const [maya, stranger] = await createUsers('Maya', 'Stranger');
  await withdrawFromGame(stranger, await playGame(maya, { teamB: [stranger] }));

  assert.deepEqual(await listRosterNames(maya), ['Maya']);
});
