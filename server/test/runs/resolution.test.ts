import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/clock.ts';
import { getGame, playGame, startGame, updateGame } from '../support/games.ts';
import { createRun, createRunFixture, getRun, listRuns } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function createOverdueRunFixture() {
  return createRunFixture(server, { startsAt: '2027-01-08T14:00:00Z' });
}

function linkGame(user, run, game) {
  return user.post(`/runs/${run.id}/resolve`, { status: 'played', gameId: game.id });
}

test('marks a scheduled run that started four hours ago as overdue', async () => {
  const { run } = await createOverdueRunFixture();

  assert.equal(run.isOverdue, true);
});

for (const status of ['played', 'didnt_happen']) {
  test(`removes a run from overdue when it is resolved as ${status}`, async () => {
    const { run, host } = await createOverdueRunFixture();

    await host.post(`/runs/${run.id}/resolve`, { status });

    assert.deepEqual(await listRuns(host, 'filter=overdue'), []);
  });

  test(`answers a repeated ${status} resolution with the run`, async () => {
    const { run, host } = await createOverdueRunFixture();
    await host.post(`/runs/${run.id}/resolve`, { status });

    const response = await host.post(`/runs/${run.id}/resolve`, { status });

    assert.equal(response.body.status, status);
  });
}

test('rejects the resolution of a run that has not started', async () => {
  const { run, host } = await createRunFixture(server);

  const response = await host.post(`/runs/${run.id}/resolve`, { status: 'didnt_happen' });

  assert.equal(response.body.code, 'conflict');
});

test('rejects didnt_happen for a run with a final game', async () => {
  const { run, host } = await createOverdueRunFixture();
  await playGame(host, { runId: run.id });

  const response = await host.post(`/runs/${run.id}/resolve`, { status: 'didnt_happen' });

  assert.equal(response.body.code, 'run_not_scheduled');
});

test("links another member's squad game after its edit window", async () => {
  const { run, squad, host, ana } = await createOverdueRunFixture();
  const game = await playGame(ana, { squadId: squad.id });
  server.clock.advanceTime(2 * DAY_MS);

  const { body } = await linkGame(host, run, game);

  assert.deepEqual([body.status, body.gameId], ['played', game.id]);
});

test("moves a linked game without a squad into the run's squad", async () => {
  const { run, squad, host, ana } = await createOverdueRunFixture();
  const game = await playGame(host);

  await linkGame(host, run, game);

  assert.equal((await getGame(ana, game)).squadId, squad.id);
});

test('answers conflict to an edit that was made before the game was linked', async () => {
  const { run, squad, host, ana } = await createOverdueRunFixture();
  const game = await playGame(ana, { squadId: squad.id });
  await linkGame(host, run, game);

  const response = await updateGame(ana, game, { baseRevision: game.revision });

  assert.equal(response.body.code, 'conflict');
});

test('keeps the revision of a game when its link is repeated', async () => {
  const { run, host } = await createOverdueRunFixture();
  const game = await playGame(host);
  await linkGame(host, run, game);

  await linkGame(host, run, game);

  assert.equal((await getGame(host, game)).revision, 1);
});

test('links a game that has the highest revision', async () => {
  const { run, host } = await createOverdueRunFixture();
  const game = await playGame(host);
  await updateGame(host, game, { revision: 2 ** 31 - 1 });

  const response = await linkGame(host, run, game);

  assert.equal(response.body.gameId, game.id);
});

test("links the host's game of another squad within its edit window", async () => {
  const { run, host } = await createOverdueRunFixture();
  const game = await playGame(host, { squadId: (await createSquad(host)).id });

  const response = await linkGame(host, run, game);

  assert.equal(response.body.gameId, game.id);
});

test("rejects the host's game of another squad after its edit window", async () => {
  const { run, host } = await createOverdueRunFixture();
  const game = await playGame(host, { squadId: (await createSquad(host)).id });
  server.clock.advanceTime(2 * DAY_MS);

  const response = await linkGame(host, run, game);

  assert.equal(response.body.code, 'edit_window_expired');
});

test("rejects another user's game outside the squad", async () => {
  const { run, host, ana } = await createOverdueRunFixture();
  const game = await playGame(ana, { teamB: [host] });

  const response = await linkGame(host, run, game);

  assert.equal(response.body.code, 'not_found');
});

test('rejects a live game', async () => {
  const { run, host } = await createOverdueRunFixture();

  const response = await linkGame(host, run, await startGame(host));

  assert.equal(response.body.code, 'conflict');
});

test('leaves the run overdue when the game belongs to another run', async () => {
  const { run, squad, host } = await createOverdueRunFixture();
  const game = await playGame(host, { runId: (await createRun(host, squad)).id });

  await linkGame(host, run, game);

  assert.deepEqual(await getRun(host, run), run);
});

test('gives a run its earliest game and its game count', async () => {
  const { run, host } = await createOverdueRunFixture();
  await playGame(host, { runId: run.id, startedAt: '2027-01-08T15:00:00Z' });
  const earliestGame = await playGame(host, { runId: run.id, startedAt: '2027-01-08T14:00:00Z' });

  const { gameId, gameCount } = await getRun(host, run);

  assert.deepEqual([gameId, gameCount], [earliestGame.id, 2]);
});
