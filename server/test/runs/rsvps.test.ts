import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playGame } from '../support/games.ts';
import { createRunFixture, getRun, RUN_START, setRsvp } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listAnswers(viewer, run) {
  const { rsvps } = await getRun(viewer, run);
  return rsvps.map(rsvp => `${rsvp.user.displayName} ${rsvp.answer}`);
}

test("shows the host each member's answer, in the order given", async () => {
  const { run, host, admin, ana, ben } = await createRunFixture(server);

  await setRsvp(ben, run, 'maybe');
  await setRsvp(ana, run, 'going');
  await setRsvp(admin, run, 'out');

  assert.deepEqual(await listAnswers(host, run), ['Host going', 'Ben maybe', 'Ana going', 'Admin out']);
});

test('counts an answer before the start of a run that already has a final game', async () => {
  const { run, host, ana } = await createRunFixture(server);
  await playGame(host, { runId: run.id });

  await setRsvp(ana, run, 'going');

  assert.equal((await getRun(host, run)).headcount, 2);
});

test('replaces an earlier answer', async () => {
  const { run, host } = await createRunFixture(server);

  await setRsvp(host, run, 'out');

  assert.deepEqual(await listAnswers(host, run), ['Host out']);
});

test('counts only going answers in the headcount', async () => {
  const { run, ana, ben } = await createRunFixture(server);
  await setRsvp(ana, run, 'going');

  const response = await setRsvp(ben, run, 'maybe');

  assert.equal(response.body.headcount, 2);
});

test('accepts an answer just before the start', async () => {
  const { run, ana } = await createRunFixture(server);
  server.clock.setTime('2027-01-12T23:29:59.999Z');

  const response = await setRsvp(ana, run, 'going');

  assert.equal(response.body.viewerAnswer, 'going');
});

test('rejects an answer at the start', async () => {
  const { run, ana } = await createRunFixture(server);
  server.clock.setTime(RUN_START);

  const response = await setRsvp(ana, run, 'going');

  assert.equal(response.body.code, 'rsvp_closed');
});

test('rejects an answer to a cancelled run', async () => {
  const { run, host, ana } = await createRunFixture(server);
  await host.post(`/runs/${run.id}/cancel`, {});

  const response = await setRsvp(ana, run, 'going');

  assert.equal(response.body.code, 'run_not_scheduled');
});

test('omits the answer of a member who left the squad', async () => {
  const { run, squad, host, ana } = await createRunFixture(server);
  await setRsvp(ana, run, 'going');

  await ana.delete(`/squads/${squad.id}/members/${ana.id}`);

  assert.deepEqual(await listAnswers(host, run), ['Host going']);
});
