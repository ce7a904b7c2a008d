import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playOutcomes } from '../support/careers.ts';
import { createFriendship, sendFriendRequest } from '../support/friends.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createPlayer(displayName, outcomes) {
  const user = await server.createUser({ displayName });
  await playOutcomes(user, outcomes);
  return user;
}

async function listEntries(user, query = '') {
  return (await user.get(`/friends/leaderboard?${query}`)).body.items;
}

async function listRanks(user) {
  const entries = await listEntries(user);
  return entries.map(entry => ({ name: entry.user.displayName, rank: entry.rank }));
}

test('includes the user with their record', async () => {
  const user = await createPlayer('Maya', 'WWWLT');

  assert.deepEqual(await listEntries(user), [
    {
      user: { id: user.id, handle: user.handle, displayName: 'Maya', avatarUrl: null },
      rank: 1,
      missingGameCount: 0,
      gameCount: 5,
      winCount: 3,
      lossCount: 1,
      tieCount: 1,
      winPercentage: 75,
    },
  ]);
});

test('ranks by win percentage and not by wins', async () => {
  const user = await createPlayer('Maya', 'WWWWL');
  await createFriendship(user, await createPlayer('Sam', 'WWTTT'));

  assert.deepEqual(await listRanks(user), [
    { name: 'Sam', rank: 1 },
    { name: 'Maya', rank: 2 },
  ]);
});

test('gives equal win percentages the same rank', async () => {
  const user = await createPlayer('Maya', 'WWLLT');
  await createFriendship(user, await createPlayer('Sam', 'WWWLLL'));
  await createFriendship(user, await createPlayer('Dev', 'WLLLL'));

  assert.deepEqual(await listRanks(user), [
    { name: 'Sam', rank: 1 },
    { name: 'Maya', rank: 1 },
    { name: 'Dev', rank: 3 },
  ]);
});

test('ranks a player with only ties last', async () => {
  const user = await createPlayer('Maya', 'TTTTT');
  await createFriendship(user, await createPlayer('Sam', 'WLLLL'));

  assert.deepEqual((await listRanks(user)).at(-1), { name: 'Maya', rank: 2 });
});

test('lists players under five games unranked, below the ranked ones', async () => {
  const user = await createPlayer('Maya', '');
  await createFriendship(user, await createPlayer('Sam', 'WWWW'));
  await createFriendship(user, await createPlayer('Dev', 'LLLLL'));

  assert.deepEqual(await listRanks(user), [
    { name: 'Dev', rank: 1 },
    { name: 'Sam', rank: null },
    { name: 'Maya', rank: null },
  ]);
});

test('counts the missing games within the requested sport', async () => {
  const user = await createPlayer('Maya', 'WWWWW');
  await playOutcomes(user, 'WL', { sport: 'soccer' });

  const [entry] = await listEntries(user, 'sport=soccer');

  assert.equal(entry.missingGameCount, 3);
});

test('omits a user with a pending request', async () => {
  const user = await createPlayer('Maya', '');
  await sendFriendRequest(user, await server.createUser());

  assert.deepEqual(await listRanks(user), [{ name: 'Maya', rank: null }]);
});

test('is empty for a user without a profile', async () => {
  assert.deepEqual(await listEntries(await server.createUserWithoutProfile()), []);
});
