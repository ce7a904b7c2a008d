import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getCareer, playOutcomes } from '../support/careers.ts';
import { buildTeamEvent, playGame, sendEvents, startGame } from '../support/games.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getFirstSplit(user) {
  return (await getCareer(user)).splits[0];
}

test('is empty for a new user', async () => {
  const user = await server.createUser();

  assert.deepEqual(await getCareer(user), {
    overall: { gameCount: 0, winCount: 0, lossCount: 0, tieCount: 0, winPercentage: null, recentOutcomes: [] },
    splits: [],
  });
});

test('has a split with the average of every stat of the sport', async () => {
  const user = await server.createUser();
  await playGame(user, { sport: 'soccer', stats: [[user, 'goal', 2]] });
  await playGame(user, { sport: 'soccer', stats: [[user, 'goal', 2]] });
  await playGame(user, {
    sport: 'soccer',
    stats: [
      [user, 'goal'],
      [user, 'assist'],
    ],
  });

  assert.deepEqual(await getFirstSplit(user), {
    sport: 'soccer',
    gameCount: 3,
    winCount: 3,
    lossCount: 0,
    tieCount: 0,
    winPercentage: 100,
    recentOutcomes: ['win', 'win', 'win'],
    averagedGameCount: 3,
    pointsPerGame: 1.7,
    statsPerGame: { goal: 1.7, own_goal: 0, assist: 0.3, shot: 0, save: 0, tackle: 0 },
  });
});

test('has no win percentage when the only game is a tie', async () => {
  const user = await server.createUser();
  await playOutcomes(user, 'T');

  const { gameCount, winPercentage } = await getFirstSplit(user);

  assert.deepEqual({ gameCount, winPercentage }, { gameCount: 1, winPercentage: null });
});

test('counts a tie as a game and excludes it from the win percentage', async () => {
  const user = await server.createUser();
  await playOutcomes(user, 'WWLT');

  const { gameCount, winPercentage } = await getFirstSplit(user);

  assert.deepEqual({ gameCount, winPercentage }, { gameCount: 4, winPercentage: 66.7 });
});

test('lists the last five outcomes by start time, newest first', async () => {
  const user = await server.createUser();
  await playOutcomes(user, 'WWT', { firstDate: '2026-06-01' });
  await playOutcomes(user, 'WLL', { firstDate: '2026-01-01' });

  assert.deepEqual((await getFirstSplit(user)).recentOutcomes, ['tie', 'win', 'win', 'loss', 'loss']);
});

test('combines every sport in the overall record', async () => {
  const user = await server.createUser();
  await playOutcomes(user, 'WW', { sport: 'soccer', firstDate: '2026-01-01' });
  await playOutcomes(user, 'L', { sport: 'basketball', firstDate: '2026-06-01' });

  assert.deepEqual((await getCareer(user)).overall, {
    gameCount: 3,
    winCount: 2,
    lossCount: 1,
    tieCount: 0,
    winPercentage: 66.7,
    recentOutcomes: ['loss', 'win', 'win'],
  });
});

test('orders splits by game count', async () => {
  const user = await server.createUser();
  await playOutcomes(user, 'W', { sport: 'basketball' });
  await playOutcomes(user, 'LL', { sport: 'ultimate' });

  const { splits } = await getCareer(user);

  assert.deepEqual(
    splits.map(split => split.sport),
    ['ultimate', 'basketball'],
  );
});

test('excludes a game scored mostly with team points from the averages', async () => {
  const user = await server.createUser();
  await playGame(user, { stats: [[user, 'two_pointer', 3]] });
  await playGame(user, { stats: [[user, 'two_pointer']], scoreA: 19 });

  const split = await getFirstSplit(user);

  assert.equal(split.gameCount, 2);
  assert.equal(split.averagedGameCount, 1);
  assert.equal(split.pointsPerGame, 6);
  assert.equal(split.statsPerGame.two_pointer, 3);
});

test('has null averages when every game was scored with team points', async () => {
  const user = await server.createUser();
  await playGame(user, { sport: 'pickleball', scoreA: 11 });

  const split = await getFirstSplit(user);

  assert.equal(split.pointsPerGame, null);
  assert.deepEqual(split.statsPerGame, { point: null, ace: null, side_out_won: null, service_fault: null });
});

test('ignores a live game', async () => {
  const user = await server.createUser();
  await startGame(user);

  assert.deepEqual((await getCareer(user)).splits, []);
});

test('ignores a game that the user only hosted', async () => {
  const user = await server.createUser();
  await playGame(user, { teamA: ['Ana'], scoreA: 11 });

  assert.deepEqual((await getCareer(user)).splits, []);
});

test('follows an edit that changes the winner', async () => {
  const user = await server.createUser();
  const game = await playGame(user, { scoreA: 11, scoreB: 10 });

  await sendEvents(user, game, [buildTeamEvent('B', 2, { sequenceNumber: 3 })]);

  assert.deepEqual((await getFirstSplit(user)).recentOutcomes, ['loss']);
});

test('answers an unknown user with 404', async () => {
  const viewer = await server.createUser();

  const response = await viewer.get(`/users/${randomUUID()}/career`);

  assert.equal(response.status, 404);
});
