import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRun, createRunFixture, createSquadFixture, getRun, listNotifiedNames } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('stores the pin, the note and the capacity of a run', async () => {
  const { run } = await createRunFixture(server, { lat: 40.801, lng: -73.972, note: ' Dark shirt ', capacity: 10 });

  assert.deepEqual([run.lat, run.lng, run.note, run.capacity], [40.801, -73.972, 'Dark shirt', 10]);
});

test('stores a start with an offset in UTC', async () => {
  const { run } = await createRunFixture(server, { startsAt: '2027-01-12T18:30:00-05:00' });

  assert.equal(run.startsAt, '2027-01-12T23:30:00.000Z');
});

test('stores a blank note as null', async () => {
  const { run } = await createRunFixture(server, { note: '  ' });

  assert.equal(run.note, null);
});

test('starts the host as going', async () => {
  const { run, host } = await createRunFixture(server);

  const user = { id: host.id, handle: host.handle, displayName: 'Host', avatarUrl: null };
  assert.deepEqual(run.rsvps, [{ user, answer: 'going', waitlistPosition: null }]);
});

test('lists the members who have not answered, by name', async () => {
  const { run } = await createRunFixture(server);

  assert.deepEqual(
    run.membersWithoutRsvp.map(user => user.displayName),
    ['Admin', 'Ana', 'Ben'],
  );
});

test("counts the host's guests in the headcount", async () => {
  const { run } = await createRunFixture(server, { guestCount: 2 });

  assert.equal(run.headcount, 3);
});

for (const [viewerName, expected] of [
  ['host', true],
  ['admin', true],
  ['ana', false],
]) {
  test(`gives ${viewerName} canManage ${expected}`, async () => {
    const fixture = await createRunFixture(server);

    const run = await getRun(fixture[viewerName], fixture.run);

    assert.equal(run.canManage, expected);
  });
}

test('broadcasts a new run to every member except its host', async () => {
  const { run } = await createRunFixture(server);

  assert.deepEqual(await listNotifiedNames(server, run, 'run_created'), ['Admin', 'Ana', 'Ben']);
});

test('does not broadcast a run whose start has passed', async () => {
  const { run } = await createRunFixture(server, { startsAt: '2027-01-08T17:00:00Z' });

  assert.deepEqual(await listNotifiedNames(server, run, 'run_created'), []);
});

test('answers a repeated request with the same run', async () => {
  const { run, host, squad } = await createRunFixture(server);

  const response = await host.post('/runs', buildRun(squad, { id: run.id }));

  assert.deepEqual([response.status, response.body], [201, run]);
});

test('does not broadcast a repeated request again', async () => {
  const { run, host, squad } = await createRunFixture(server);

  await host.post('/runs', buildRun(squad, { id: run.id }));

  assert.deepEqual(await listNotifiedNames(server, run, 'run_created'), ['Admin', 'Ana', 'Ben']);
});

test("rejects the id of another host's run", async () => {
  const { run, ana, squad } = await createRunFixture(server);

  const response = await ana.post('/runs', buildRun(squad, { id: run.id }));

  assert.equal(response.body.code, 'id_in_use');
});

test('accepts every field at its limit', async () => {
  const { host, squad } = await createSquadFixture(server);
  const limits = {
    locationText: 'l'.repeat(200),
    note: 'n'.repeat(500),
    capacity: 500,
    guestCount: 50,
    lat: -90,
    lng: 180,
  };

  const response = await host.post('/runs', buildRun(squad, limits));

  assert.equal(response.status, 201);
});

for (const [description, overrides, fieldName] of [
  ['lat without lng', { lat: 40.801 }, 'lng'],
  ['lng with a null lat', { lat: null, lng: -73.972 }, 'lat'],
  ['lat 90.1', { lat: 90.1, lng: 0 }, 'lat'],
  ['a blank location', { locationText: ' ' }, 'locationText'],
  ['a location of 201 characters', { locationText: 'l'.repeat(201) }, 'locationText'],
  ['a note of 501 characters', { note: 'n'.repeat(501) }, 'note'],
  ['a note with NUL', { note: 'a\0b' }, 'note'],
  ['February 30', { startsAt: '2027-02-30T18:00:00Z' }, 'startsAt'],
  ['capacity 0', { capacity: 0 }, 'capacity'],
  ['capacity 501', { capacity: 501 }, 'capacity'],
  ['a capacity below the host and the guests', { capacity: 2, guestCount: 2 }, 'capacity'],
  ['51 guests', { guestCount: 51 }, 'guestCount'],
]) {
  test(`rejects ${description} and names ${fieldName}`, async () => {
    const { host, squad } = await createSquadFixture(server);

    const response = await host.post('/runs', buildRun(squad, overrides));

    assert.deepEqual(Object.keys(response.body.fieldErrors), [fieldName]);
  });
}
