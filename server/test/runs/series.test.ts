import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { runJobHandlers } from '../../src/jobs/runJobs.ts';
import { DAY_MS } from '../../src/lib/clock.ts';
import { createRunFixture, getRun, listNotifiedNames, listRuns, setRsvp } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const FIRST_START = '2027-01-12T23:30:00.000Z';
const SECOND_START = '2027-01-19T23:30:00.000Z';
const THIRD_START = '2027-01-26T23:30:00.000Z';

// The job covers every series in the database.
afterEach(() => server.dependencies.database.executeStatement(sql`DELETE FROM run_series`));

function createSeriesFixture(overrides = {}) {
  return createRunFixture(server, { startsAt: FIRST_START, repeatsWeekly: true, ...overrides });
}

function openWeeklyRunsAt(time) {
  server.clock.setTime(time);
  return runJobHandlers.openWeeklyRuns(server.dependencies);
}

async function listAllRuns(user) {
  const pastRuns = await listRuns(user, 'filter=past');
  return [...pastRuns.toReversed(), ...(await listRuns(user, 'filter=upcoming'))];
}

async function listFieldValues(user, fieldName) {
  return (await listAllRuns(user)).map(run => run[fieldName]);
}

test('opens the next run seven days before its start', async () => {
  const { host } = await createSeriesFixture();

  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [FIRST_START, SECOND_START]);
});

test('opens no run more than seven days before its start', async () => {
  const { host } = await createSeriesFixture();

  await openWeeklyRunsAt('2027-01-12T23:29:59.999Z');

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [FIRST_START]);
});

for (const [description, firstStart, expected] of [
  ['starts', '2027-03-10T00:00:00.000Z', '2027-03-16T23:00:00.000Z'],
  ['ends', '2027-11-02T23:00:00.000Z', '2027-11-10T00:00:00.000Z'],
]) {
  test(`keeps 19:00 in New York when daylight saving ${description}`, async () => {
    server.clock.setTime(firstStart);
    const { host } = await createSeriesFixture({ startsAt: firstStart });
    server.clock.advanceTime(DAY_MS);

    await runJobHandlers.openWeeklyRuns(server.dependencies);

    assert.deepEqual(await listFieldValues(host, 'startsAt'), [firstStart, expected]);
  });
}

test("returns the series' next start for a run that was moved on its own", async () => {
  const { host, run } = await createSeriesFixture();

  await host.patch(`/runs/${run.id}`, { startsAt: '2027-01-14T23:30:00.000Z' });

  assert.equal((await getRun(host, run)).nextWeekStartsAt, SECOND_START);
});

test('opens a run with the fields of the first and only its host going', async () => {
  const { run, host, ana } = await createSeriesFixture({
    lat: 40.801,
    lng: -73.972,
    note: 'Dark shirt',
    capacity: 10,
    guestCount: 2,
  });
  await setRsvp(ana, run, 'going');

  await openWeeklyRunsAt(FIRST_START);

  const [, secondRun] = await listAllRuns(host);
  assert.deepEqual(await getRun(host, secondRun), {
    ...run,
    id: secondRun.id,
    startsAt: SECOND_START,
    nextWeekStartsAt: THIRD_START,
  });
});

test('opens one run with one broadcast when several instances run the job at once', async () => {
  const { host } = await createSeriesFixture();

  await Promise.all(Array.from({ length: 4 }, () => openWeeklyRunsAt(FIRST_START)));

  const [, ...openedRuns] = await listAllRuns(host);
  const broadcasts = await Promise.all(openedRuns.map(run => listNotifiedNames(server, run, 'run_created')));
  assert.deepEqual(broadcasts, [['Admin', 'Ana', 'Ben']]);
});

test('skips the weeks that started during downtime', async () => {
  const { host } = await createSeriesFixture();

  await openWeeklyRunsAt('2027-02-04T12:00:00Z');

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [FIRST_START, '2027-02-09T23:30:00.000Z']);
});

test('continues the series after one run is cancelled', async () => {
  const { run, host } = await createSeriesFixture();
  await host.post(`/runs/${run.id}/cancel`, { scope: 'single' });

  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(host, 'status'), ['cancelled', 'scheduled']);
});

test('cancels the open following runs and opens no more', async () => {
  const { run, host } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);

  await host.post(`/runs/${run.id}/cancel`, { scope: 'following' });
  await openWeeklyRunsAt(SECOND_START);

  assert.deepEqual(await listFieldValues(host, 'status'), ['cancelled', 'cancelled']);
});

test('keeps the earlier runs when the following are cancelled', async () => {
  const { host } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);
  const [, secondRun] = await listAllRuns(host);

  await host.post(`/runs/${secondRun.id}/cancel`, { scope: 'following' });

  assert.deepEqual(await listFieldValues(host, 'status'), ['scheduled', 'cancelled']);
});

test('stops the series from a run that is already cancelled', async () => {
  const { run, host } = await createSeriesFixture();
  await host.post(`/runs/${run.id}/cancel`, { scope: 'single' });

  const response = await host.post(`/runs/${run.id}/cancel`, { scope: 'following' });

  assert.equal(response.body.repeatsWeekly, false);
});

test('keeps the time of the series when one run is moved', async () => {
  const { run, host } = await createSeriesFixture();
  await host.patch(`/runs/${run.id}`, { startsAt: '2027-01-13T22:00:00Z' });

  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(host, 'startsAt'), ['2027-01-13T22:00:00.000Z', SECOND_START]);
});

test('moves the open and the future following runs to a new weekday and time', async () => {
  const { run, host } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);

  await host.patch(`/runs/${run.id}`, { startsAt: '2027-01-13T22:00:00Z', scope: 'following' });
  await openWeeklyRunsAt('2027-01-21T00:00:00Z');

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [
    '2027-01-13T22:00:00.000Z',
    '2027-01-20T22:00:00.000Z',
    '2027-01-27T22:00:00.000Z',
  ]);
});

test('edits a run and the following, and keeps the earlier', async () => {
  const { host } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);
  const [, secondRun] = await listAllRuns(host);

  await host.patch(`/runs/${secondRun.id}`, { locationText: 'Pier 40', scope: 'following' });
  await openWeeklyRunsAt(SECOND_START);

  assert.deepEqual(await listFieldValues(host, 'locationText'), ['Riverside Park', 'Pier 40', 'Pier 40']);
});

test('keeps the weekly interval when a later run and the following are saved with the same start', async () => {
  const { host } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);
  const [, secondRun] = await listAllRuns(host);

  await host.patch(`/runs/${secondRun.id}`, { startsAt: SECOND_START, scope: 'following' });
  await openWeeklyRunsAt(SECOND_START);

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [FIRST_START, SECOND_START, THIRD_START]);
});

test('starts a series from an existing run', async () => {
  const { run, host } = await createSeriesFixture({ repeatsWeekly: false });

  await host.patch(`/runs/${run.id}`, { repeatsWeekly: true });
  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [FIRST_START, SECOND_START]);
});

test('stops a series and keeps its open run', async () => {
  const { run, host } = await createSeriesFixture();

  await host.patch(`/runs/${run.id}`, { repeatsWeekly: false });
  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(host, 'status'), ['scheduled']);
});

test('does not open a week twice when a series is stopped and started again', async () => {
  const { run, host } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);
  await host.patch(`/runs/${run.id}`, { repeatsWeekly: false });

  await host.patch(`/runs/${run.id}`, { repeatsWeekly: true });
  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(host, 'startsAt'), [FIRST_START, SECOND_START]);
});

test('stops a series when its host leaves the squad', async () => {
  const { squad, host, admin } = await createSeriesFixture();

  await host.delete(`/squads/${squad.id}/members/${host.id}`);
  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(admin, 'startsAt'), [FIRST_START]);
});

test('opens no week twice when an admin restarts the series of a host who left the squad', async () => {
  const { run, squad, host, admin } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);
  await host.delete(`/squads/${squad.id}/members/${host.id}`);
  await admin.patch(`/runs/${run.id}`, { repeatsWeekly: true });

  await openWeeklyRunsAt(FIRST_START);

  assert.deepEqual(await listFieldValues(admin, 'startsAt'), [FIRST_START, SECOND_START]);
});

test("makes the admin who restarts a former member's series the host of its open runs", async () => {
  const { run, squad, host, admin } = await createSeriesFixture();
  await openWeeklyRunsAt(FIRST_START);
  await host.delete(`/squads/${squad.id}/members/${host.id}`);

  await admin.patch(`/runs/${run.id}`, { repeatsWeekly: true });

  const runs = await Promise.all((await listAllRuns(admin)).map(listedRun => getRun(admin, listedRun)));
  assert.deepEqual(
    runs.map(({ host: { id } }) => id),
    [admin.id, admin.id],
  );
});

test("rejects a capacity that fits one run and not its series' guests", async () => {
  const { host, run } = await createSeriesFixture({ capacity: 10, guestCount: 5 });
  await host.patch(`/runs/${run.id}`, { guestCount: 0 });

  const response = await host.patch(`/runs/${run.id}`, { capacity: 4, scope: 'following' });

  assert.deepEqual(response.body.fieldErrors, { capacity: 'headcount 6 exceeds capacity 4' });
});
