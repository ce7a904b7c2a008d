import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCareer } from '../support/careers.ts';
import {
  buildTeamEvent,
  deleteEvent,
  getGame,
  listResultRows,
  playGame,
  sendEvents,
  startGame,
} from '../support/games.ts';
import { getSeason, startSeason } from '../support/seasons.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('ends a game with its winner, duration and a stopped timer', async () => {
  const host = await server.createUser();
  const game = await startGame(host, { startedAt: '2027-01-08T17:00:00Z' });
  await sendEvents(host, game, [buildTeamEvent('B', 2)]);

  const { body } = await host.post(`/games/${game.id}/final`, { endedAt: '2027-01-08T17:15:00Z', elapsedSec: 725 });

  assert.deepEqual([body.status, body.winner], ['final', 'B']);
  assert.deepEqual([body.endedAt, body.elapsedSec], ['2027-01-08T17:15:00.000Z', 725]);
  assert.deepEqual(body.timer, { accumulatedSec: 725, runningSince: null });
});

test('ends a game without events as a tie for every player', async () => {
  const host = await server.createUser();

  const game = await playGame(host);

  assert.equal(game.winner, 'tie');
  assert.deepEqual(
    (await listResultRows(server, game)).map(row => row.outcome),
    ['tie', 'tie'],
  );
});

test('writes one result row per player', async () => {
  const host = await server.createUser();

  const game = await playGame(host, {
    stats: [
      [host, 'two_pointer', 2],
      [host, 'rebound'],
    ],
    scoreB: 1,
  });

  assert.deepEqual(await listResultRows(server, game), [
    { outcome: 'win', points: 4, statCounts: { two_pointer: 2, rebound: 1 }, countsTowardAverages: true },
    { outcome: 'loss', points: 0, statCounts: {}, countsTowardAverages: true },
  ]);
});

test('writes no result row for a live game', async () => {
  const host = await server.createUser();

  const game = await startGame(host);

  assert.deepEqual(await listResultRows(server, game), []);
});

test('gives no points to the scorer of an own goal', async () => {
  const host = await server.createUser();

  const game = await playGame(host, { sport: 'soccer', stats: [[host, 'own_goal']] });

  const [hostRow] = await listResultRows(server, game);
  assert.deepEqual(hostRow, { outcome: 'loss', points: 0, statCounts: { own_goal: 1 }, countsTowardAverages: true });
});

test('averages a game in which team events gave exactly half of the points', async () => {
  const host = await server.createUser();

  const game = await playGame(host, { stats: [[host, 'two_pointer']], scoreB: 2 });

  assert.equal((await listResultRows(server, game))[0].countsTowardAverages, true);
});

test('does not average a game in which team events gave more than half of the points', async () => {
  const host = await server.createUser();

  const game = await playGame(host, { stats: [[host, 'two_pointer']], scoreB: 3 });

  assert.equal((await listResultRows(server, game))[0].countsTowardAverages, false);
});

test('changes the winner, the career and the standings when 11-10 is edited to 11-12', async () => {
  const host = await server.createUser();
  const squad = await createSquad(host);
  const season = await startSeason(host, squad);
  const game = await playGame(host, { squadId: squad.id, scoreA: 11, scoreB: 10 });

  await sendEvents(host, game, [buildTeamEvent('B', 2)]);

  assert.equal((await getGame(host, game)).winner, 'B');
  assert.equal((await getCareer(host)).splits[0].lossCount, 1);
  assert.equal((await getSeason(host, season)).standings[0].lossCount, 1);
});

test('rewrites the result rows when an event of a final game is deleted', async () => {
  const host = await server.createUser();
  const game = await playGame(host, { stats: [[host, 'three_pointer']], scoreB: 1 });

  await deleteEvent(host, game, game.events[0]);

  const [hostRow] = await listResultRows(server, game);
  assert.deepEqual(hostRow, { outcome: 'loss', points: 0, statCounts: {}, countsTowardAverages: false });
});

test('removes a deleted game from the career', async () => {
  const host = await server.createUser();
  await playGame(host);
  const game = await playGame(host);

  await host.delete(`/games/${game.id}`);

  assert.equal((await getCareer(host)).splits[0].gameCount, 1);
});
