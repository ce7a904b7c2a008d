import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTeamEvent, getGame, playGame, sendEvents, startGame, updateGame } from '../support/games.ts';
import { createRunFixture, getRun } from '../support/runs.ts';
import { endSeason, getSeason, startSeason } from '../support/seasons.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createSeasonFixture(seasonFields = {}) {
  const host = await server.createUser();
  const squad = await createSquad(host, { timeZone: 'America/Los_Angeles' });
  return { host, squad, season: await startSeason(host, squad, seasonFields) };
}

const seasonBoundaryCases = [
  ['excludes a game at 23:59 on the day before it', '2026-05-31T23:59:00-07:00', false],
  ['includes a game at 00:00 on its first day', '2026-06-01T00:00:00-07:00', true],
  ['includes a game at 21:00 on its last day', '2026-06-30T21:00:00-07:00', true],
  ['excludes a game at 00:00 on the day after it', '2026-07-01T00:00:00-07:00', false],
];

for (const [description, startedAt, isIncluded] of seasonBoundaryCases) {
  test(`a season in Los Angeles ${description}`, async () => {
    const { host, squad, season } = await createSeasonFixture({ startsOn: '2026-06-01', endsOn: '2026-06-30' });

    const game = await playGame(host, { squadId: squad.id, startedAt });

    assert.equal(game.seasonId === season.id, isIncluded);
  });
}

test('leaves a live game out of the season', async () => {
  const { host, squad } = await createSeasonFixture();

  const game = await startGame(host, { squadId: squad.id });

  assert.equal(game.seasonId, null);
});

test('leaves a game out of a season of another sport', async () => {
  const { host, squad } = await createSeasonFixture({ sport: 'soccer' });

  const game = await playGame(host, { squadId: squad.id, sport: 'basketball' });

  assert.equal(game.seasonId, null);
});

test('adds a final game to the season of the squad that it moves to', async () => {
  const { host, squad, season } = await createSeasonFixture();
  const game = await playGame(host, { scoreA: 1 });

  await updateGame(host, game, { squadId: squad.id });

  assert.equal((await getSeason(host, season)).standings[0].winCount, 1);
});

test('removes a game from the standings of the squad that it leaves', async () => {
  const { host, squad, season } = await createSeasonFixture();
  const game = await playGame(host, { squadId: squad.id });

  await updateGame(host, game, { squadId: null });

  assert.deepEqual((await getSeason(host, season)).standings, []);
});

test('keeps an edited game in its ended season when a new season covers its date', async () => {
  const { host, squad, season } = await createSeasonFixture();
  const game = await playGame(host, { squadId: squad.id, scoreA: 1 });
  await endSeason(host, season, host);
  await startSeason(host, squad);

  await sendEvents(host, game, [buildTeamEvent('B', 2)]);

  assert.equal((await getGame(host, game)).seasonId, season.id);
});

test('adds no game to an ended season', async () => {
  const { host, squad, season } = await createSeasonFixture();
  await endSeason(host, season);

  const game = await playGame(host, { squadId: squad.id });

  assert.equal(game.seasonId, null);
});

test("takes the run's squad when the request names only the run", async () => {
  const { ana, squad, run } = await createRunFixture(server);

  const game = await startGame(ana, { runId: run.id });

  assert.deepEqual([game.squadId, game.runId], [squad.id, run.id]);
});

test('leaves a run scheduled while its game is live', async () => {
  const { ana, run } = await createRunFixture(server);

  await startGame(ana, { runId: run.id });

  assert.equal((await getRun(ana, run)).status, 'scheduled');
});

test('marks a run played on its first final game', async () => {
  const { ana, run } = await createRunFixture(server);

  await playGame(ana, { runId: run.id });

  assert.equal((await getRun(ana, run)).status, 'played');
});

test('leaves a cancelled run cancelled', async () => {
  const { host, run } = await createRunFixture(server);
  await host.post(`/runs/${run.id}/cancel`, {});

  await playGame(host, { runId: run.id });

  assert.equal((await getRun(host, run)).status, 'cancelled');
});

test('schedules a run again when its only final game is detached', async () => {
  const { ana, run } = await createRunFixture(server);
  const game = await playGame(ana, { runId: run.id });

  await updateGame(ana, game, { runId: null });

  assert.equal((await getRun(ana, run)).status, 'scheduled');
});

test('keeps a run played when one of its two final games is deleted', async () => {
  const { ana, run } = await createRunFixture(server);
  await playGame(ana, { runId: run.id });
  const game = await playGame(ana, { runId: run.id });

  await ana.delete(`/games/${game.id}`);

  assert.equal((await getRun(ana, run)).status, 'played');
});
