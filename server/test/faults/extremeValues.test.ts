import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { buildRun } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUserData, readUserData } from './support/userData.ts';

const server = await startTestServer();

const EXTREME_FIELDS = {
  timeZone: 'Pacific/Kiritimati',
  gameFields: { startedAt: '1900-01-01T23:00:00Z', targetScore: 999, scoreA: 999, scoreB: 999 },
  runFields: { startsAt: '2999-12-31T23:59:59.999Z', repeatsWeekly: true, lat: -90, lng: 5e-324, guestCount: 50 },
  seasonFields: { startsOn: '1900-01-01', endsOn: '2999-12-31' },
};

test('reads resources that hold the most extreme valid values', async () => {
  const userData = await createUserData(server, EXTREME_FIELDS);

  const responses = await readUserData(userData);

  const failedResponses = responses.filter(response => response.status !== 200);
  assert.deepEqual(failedResponses, []);
});

test('completes the jobs of resources that hold the most extreme valid values', async () => {
  await createUserData(server, EXTREME_FIELDS);

  await server.runPendingJobs();

  assert.deepEqual(await server.dependencies.database.queryRows(sql`SELECT last_error FROM graphile_worker.jobs`), []);
});

test('rejects a timestamp whose offset moves it past the year 2999, which no cursor could address', async () => {
  const host = await server.createUser();
  const run = buildRun(await createSquad(host), { startsAt: '2999-12-31T23:59:59-01:00' });

  const { body } = await host.post('/runs', run);

  assert.deepEqual(body.fieldErrors, { startsAt: 'expected a year from 1900 to 2999' });
});
