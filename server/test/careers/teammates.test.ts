import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getInsights, playOutcomes } from '../support/careers.ts';
import { blockUser, createUserPair } from '../support/friends.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createTeammate(user, outcomes) {
  const teammate = await server.createUser();
  await playOutcomes(user, outcomes, { teamA: [user, teammate] });
  return teammate;
}

test('names the teammate with the highest win percentage together', async () => {
  const user = await server.createUser();
  await createTeammate(user, 'WWWWLLL');
  const teammate = await createTeammate(user, 'WWWLT');

  assert.deepEqual((await getInsights(user)).bestTeammate, {
    user: { id: teammate.id, handle: teammate.handle, displayName: 'Test Player', avatarUrl: null },
    record: { gameCount: 5, winCount: 3, lossCount: 1, tieCount: 1, winPercentage: 75 },
  });
});

test('has no best teammate after four games together', async () => {
  const user = await server.createUser();
  await createTeammate(user, 'WWWW');

  assert.equal((await getInsights(user)).bestTeammate, null);
});

test('has no best teammate without a win together', async () => {
  const user = await server.createUser();
  await createTeammate(user, 'LLLLT');

  assert.equal((await getInsights(user)).bestTeammate, null);
});

test('has no best teammate in a sport that they did not play together', async () => {
  const user = await server.createUser();
  await createTeammate(user, 'WWWWW');

  assert.equal((await getInsights(user, { query: 'sport=soccer' })).bestTeammate, null);
});

test('does not count an opponent as a teammate', async () => {
  const [user, opponent] = await createUserPair(server);
  await playOutcomes(user, 'WWWWW', { teamB: [opponent] });

  assert.equal((await getInsights(user)).bestTeammate, null);
});

test('skips a teammate whom the user blocked', async () => {
  const user = await server.createUser();
  await blockUser(user, await createTeammate(user, 'WWWWW'));

  assert.equal((await getInsights(user)).bestTeammate, null);
});

test('skips a teammate who blocked the viewer', async () => {
  const [user, viewer] = await createUserPair(server);
  await blockUser(await createTeammate(user, 'WWWWW'), viewer);

  assert.equal((await getInsights(user, { viewer })).bestTeammate, null);
});

test("gives the viewer's record with and against the user", async () => {
  const [user, viewer] = await createUserPair(server);
  await playOutcomes(viewer, 'WT', { teamA: [viewer, user] });
  await playOutcomes(viewer, 'WLL', { teamB: [user] });
  await playOutcomes(viewer, 'W');
  await playOutcomes(user, 'W');

  assert.deepEqual((await getInsights(user, { viewer })).headToHead, {
    asTeammates: { gameCount: 2, winCount: 1, lossCount: 0, tieCount: 1, winPercentage: 100 },
    asOpponents: { gameCount: 3, winCount: 1, lossCount: 2, tieCount: 0, winPercentage: 33.3 },
  });
});

test('limits the record against the user to the requested sport', async () => {
  const [user, viewer] = await createUserPair(server);
  await playOutcomes(viewer, 'W', { sport: 'soccer', teamB: [user] });
  await playOutcomes(viewer, 'W', { sport: 'basketball', teamB: [user] });

  const { headToHead } = await getInsights(user, { viewer, query: 'sport=soccer' });

  assert.equal(headToHead.asOpponents.gameCount, 1);
});
