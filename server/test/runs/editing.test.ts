import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRunFixture, getRun, setRsvp } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const OPTIONAL_FIELDS = { lat: 40.801, lng: -73.972, note: 'Dark shirt', capacity: 10 };

test('changes only the fields that an edit names', async () => {
  const { run, host } = await createRunFixture(server, { ...OPTIONAL_FIELDS, guestCount: 1, repeatsWeekly: true });

  const response = await host.patch(`/runs/${run.id}`, { sport: 'soccer' });

  assert.deepEqual(response.body, { ...run, sport: 'soccer' });
});

test('clears the pin, the note and the capacity with null', async () => {
  const { run, host } = await createRunFixture(server, OPTIONAL_FIELDS);

  const { body } = await host.patch(`/runs/${run.id}`, { lat: null, lng: null, note: null, capacity: null });

  assert.deepEqual([body.lat, body.lng, body.note, body.capacity], [null, null, null, null]);
});

test("lets an admin edit another member's run", async () => {
  const { run, admin } = await createRunFixture(server);

  const response = await admin.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });

  assert.equal(response.body.locationText, 'Pier 40');
});

for (const [description, update, fieldName] of [
  ['a capacity below the headcount', { capacity: 1 }, 'capacity'],
  ['a guest beyond the capacity', { guestCount: 1 }, 'guestCount'],
  ['clearing lat without lng', { lat: null }, 'lat'],
]) {
  test(`rejects ${description} and names ${fieldName}`, async () => {
    const { run, host, ana } = await createRunFixture(server, { ...OPTIONAL_FIELDS, capacity: 2 });
    await setRsvp(ana, run, 'going');

    const response = await host.patch(`/runs/${run.id}`, update);

    assert.deepEqual(Object.keys(response.body.fieldErrors), [fieldName]);
  });
}

test('stores no field of a rejected edit', async () => {
  const { run, host } = await createRunFixture(server, { capacity: 1 });

  await host.patch(`/runs/${run.id}`, { locationText: 'Pier 40', guestCount: 1 });

  assert.deepEqual(await getRun(host, run), run);
});

for (const managerName of ['host', 'admin']) {
  test(`lets the ${managerName} cancel a run`, async () => {
    const { run, [managerName]: manager } = await createRunFixture(server);

    const response = await manager.post(`/runs/${run.id}/cancel`, {});

    assert.equal(response.body.status, 'cancelled');
  });
}

test('rejects an edit of a cancelled run', async () => {
  const { run, host } = await createRunFixture(server);
  await host.post(`/runs/${run.id}/cancel`, {});

  const response = await host.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });

  assert.equal(response.body.code, 'run_not_scheduled');
});

test('rejects the cancellation of a played run', async () => {
  const { run, host } = await createRunFixture(server, { startsAt: '2027-01-08T14:00:00Z' });
  await host.post(`/runs/${run.id}/resolve`, { status: 'played' });

  const response = await host.post(`/runs/${run.id}/cancel`, {});

  assert.equal(response.body.code, 'run_not_scheduled');
});

test('rejects an edit by a host who left the squad', async () => {
  const { run, squad, host } = await createRunFixture(server);
  await host.delete(`/squads/${squad.id}/members/${host.id}`);

  const response = await host.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });

  assert.equal(response.body.code, 'not_found');
});
