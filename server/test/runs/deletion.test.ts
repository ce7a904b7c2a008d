import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { cancelFutureRunsOfHost } from '../../src/routes/runs/cancellation.ts';
import { removeUserFromSquads } from '../../src/routes/squads/memberService.ts';
import { playGame } from '../support/games.ts';
import { createRunFixture, getRun, listNotifiedNames, setRsvp } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function deleteUser(user) {
  return server.dependencies.database.runTransaction(async transaction => {
    await removeUserFromSquads(transaction, user.id);
    await cancelFutureRunsOfHost(transaction, server.dependencies, user.id);
    await transaction.executeStatement(sql`DELETE FROM users WHERE id = ${user.id}`);
  });
}

test("cancels a deleted host's future run and stops its series", async () => {
  const { run, host, ana } = await createRunFixture(server, { repeatsWeekly: true });

  await deleteUser(host);

  const { status, repeatsWeekly } = await getRun(ana, run);
  assert.deepEqual([status, repeatsWeekly], ['cancelled', false]);
});

test("notifies the players of a deleted host's future run", async () => {
  const { run, host, ana } = await createRunFixture(server);
  await setRsvp(ana, run, 'going');

  await deleteUser(host);

  assert.deepEqual(await listNotifiedNames(server, run, 'run_cancelled'), ['Ana']);
});

test("keeps a deleted host's past run, without a host", async () => {
  const { run, host, ana } = await createRunFixture(server, { startsAt: '2027-01-05T23:30:00Z' });

  await deleteUser(host);

  const storedRun = await getRun(ana, run);
  assert.deepEqual([storedRun.status, storedRun.host], ['scheduled', null]);
});

test('promotes a waitlisted player when a going player is deleted', async () => {
  const { run, ana, ben } = await createRunFixture(server, { capacity: 2 });
  await setRsvp(ana, run, 'going');
  await setRsvp(ben, run, 'going');

  await deleteUser(ana);
  await server.runPendingJobs();

  assert.deepEqual(await listNotifiedNames(server, run, 'waitlist_promoted'), ['Ben']);
});

test('omits a deleted player from the recap', async () => {
  const { run, host, ana } = await createRunFixture(server);
  await playGame(host, { runId: run.id, teamB: [ana] });

  await deleteUser(ana);

  const { body: recap } = await host.get(`/runs/${run.id}/recap`);
  assert.deepEqual(
    recap.players.map(player => player.user.displayName),
    ['Host'],
  );
});

test('deletes a weekly run with its squad', async () => {
  const { run, squad, admin } = await createRunFixture(server, { repeatsWeekly: true });

  await admin.delete(`/squads/${squad.id}`);

  assert.equal((await admin.get(`/runs/${run.id}`)).status, 404);
});
