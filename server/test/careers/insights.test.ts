import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getInsights, playOutcomes } from '../support/careers.ts';
import { createFriendship, createUserPair } from '../support/friends.ts';
import { playGame } from '../support/games.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const EARLIER_TIME = '2026-01-01T18:00:00.000Z';
const LATER_TIME = '2026-06-01T18:00:00.000Z';

async function getInsightsAfterOutcomes(outcomes) {
  const user = await server.createUser();
  await playOutcomes(user, outcomes);
  return getInsights(user);
}

test('is empty for a new user', async () => {
  assert.deepEqual(await getInsights(await server.createUser()), {
    currentStreak: null,
    longestWinStreak: null,
    personalBests: [],
    winPercentageHistory: [],
    bestTeammate: null,
    headToHead: null,
  });
});

test('counts the current streak back from the last game', async () => {
  const { currentStreak } = await getInsightsAfterOutcomes('LWLL');

  assert.deepEqual(currentStreak, { outcome: 'loss', gameCount: 2 });
});

test('finds the longest win streak', async () => {
  const { longestWinStreak } = await getInsightsAfterOutcomes('WWLLLW');

  assert.deepEqual(longestWinStreak, { outcome: 'win', gameCount: 2 });
});

test('ends a win streak at a tie', async () => {
  const { longestWinStreak } = await getInsightsAfterOutcomes('WTW');

  assert.equal(longestWinStreak.gameCount, 1);
});

test('lists the cumulative win percentage from the first win or loss', async () => {
  const { winPercentageHistory } = await getInsightsAfterOutcomes('TWLW');

  assert.deepEqual(winPercentageHistory, [
    { startedAt: '2026-01-02T00:00:00.000Z', gameCount: 2, winPercentage: 100 },
    { startedAt: '2026-01-03T00:00:00.000Z', gameCount: 3, winPercentage: 50 },
    { startedAt: '2026-01-04T00:00:00.000Z', gameCount: 4, winPercentage: 66.7 },
  ]);
});

test('reduces a long history to 30 points that include the first and the last game', async () => {
  const { winPercentageHistory } = await getInsightsAfterOutcomes('WL'.repeat(16));

  assert.equal(winPercentageHistory.length, 30);
  assert.equal(winPercentageHistory.at(0).gameCount, 1);
  assert.equal(winPercentageHistory.at(-1).gameCount, 32);
});

test('considers only the games of the requested sport', async () => {
  const user = await server.createUser();
  await playOutcomes(user, 'WW', { sport: 'soccer', firstDate: '2026-01-01' });
  await playOutcomes(user, 'L', { sport: 'basketball', firstDate: '2026-06-01' });

  const { currentStreak } = await getInsights(user, { query: 'sport=soccer' });

  assert.deepEqual(currentStreak, { outcome: 'win', gameCount: 2 });
});

test('takes each personal best from its own game', async () => {
  const user = await server.createUser();
  const earlierGame = await playGame(user, { startedAt: EARLIER_TIME, stats: [[user, 'two_pointer', 2]] });
  const laterGame = await playGame(user, { startedAt: LATER_TIME, stats: [[user, 'three_pointer', 3]] });

  assert.deepEqual((await getInsights(user)).personalBests, [
    { sport: 'basketball', statKey: 'points', value: 9, startedAt: LATER_TIME, gameId: laterGame.id },
    { sport: 'basketball', statKey: 'two_pointer', value: 2, startedAt: EARLIER_TIME, gameId: earlierGame.id },
    { sport: 'basketball', statKey: 'three_pointer', value: 3, startedAt: LATER_TIME, gameId: laterGame.id },
  ]);
});

test('keeps the earlier game when a personal best is equalled', async () => {
  const user = await server.createUser();
  await playGame(user, { startedAt: LATER_TIME, stats: [[user, 'rebound', 4]] });
  await playGame(user, { startedAt: EARLIER_TIME, stats: [[user, 'rebound', 4]] });

  assert.equal((await getInsights(user)).personalBests[0].startedAt, EARLIER_TIME);
});

test('separates the personal bests of sports that share a statKey', async () => {
  const user = await server.createUser();
  await playGame(user, { sport: 'basketball', stats: [[user, 'assist', 5]] });
  await playGame(user, { sport: 'soccer', stats: [[user, 'assist', 2]] });

  const { personalBests } = await getInsights(user);

  assert.deepEqual(
    personalBests.map(best => `${best.sport} ${best.value}`),
    ['basketball 5', 'soccer 2'],
  );
});

test('has no personal best for turnovers', async () => {
  const user = await server.createUser();
  await playGame(user, { stats: [[user, 'turnover', 6]] });

  assert.deepEqual((await getInsights(user)).personalBests, []);
});

test('omits the gameId of a personal best for a viewer who may not see the game', async () => {
  const [user, viewer] = await createUserPair(server);
  await playGame(user, { stats: [[user, 'rebound']] });

  assert.equal((await getInsights(user, { viewer })).personalBests[0].gameId, null);
});

test('includes the gameId of a personal best for a friend', async () => {
  const [user, viewer] = await createUserPair(server);
  await createFriendship(user, viewer);
  const game = await playGame(user, { stats: [[user, 'rebound']] });

  assert.equal((await getInsights(user, { viewer })).personalBests[0].gameId, game.id);
});

test('rejects an unknown sport', async () => {
  const user = await server.createUser();

  const response = await user.get(`/users/${user.id}/insights?sport=chess`);

  assert.equal(response.status, 400);
});

test('answers an unknown user with 404', async () => {
  const viewer = await server.createUser();

  const response = await viewer.get(`/users/${randomUUID()}/insights`);

  assert.equal(response.status, 404);
});
