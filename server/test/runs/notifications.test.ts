import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createRun,
  createRunFixture,
  createSquadFixture,
  listNotifiedNames,
  RUN_START,
  setRsvp,
} from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Host and Ana are going, Ben answered maybe and Admin is out. */
async function createAnsweredRunFixture() {
  const fixture = await createRunFixture(server);
  await setRsvp(fixture.ana, fixture.run, 'going');
  await setRsvp(fixture.ben, fixture.run, 'maybe');
  await setRsvp(fixture.admin, fixture.run, 'out');
  return fixture;
}

function listMails(user) {
  return server.mails.filter(mail => mail.to === user.email);
}

/** Returns a function that lists the `run.updated` events published from now on. */
function recordRunEvents(context) {
  const { mock } = context.mock.method(server.dependencies.eventPublisher, 'publishEvent');
  return () => mock.calls.map(call => call.arguments[0]).filter(event => event.change.type === 'run.updated');
}

function buildRunEvent({ id, squadId }) {
  return { audience: { squadId }, change: { type: 'run.updated', runId: id, squadId } };
}

for (const [description, update, expected] of [
  ['going and maybe of a new time', { startsAt: '2027-01-13T00:00:00Z' }, ['Ana', 'Ben']],
  ['going and maybe of a new location', { locationText: 'Pier 40' }, ['Ana', 'Ben']],
  ['going and maybe of a new pin', { lat: 40.729, lng: -74.012 }, ['Ana', 'Ben']],
  ['nobody of a new note', { note: 'Dark shirt' }, []],
  ['nobody of the same time in another offset', { startsAt: '2027-01-12T18:30:00-05:00' }, []],
]) {
  test(`notifies ${description}`, async () => {
    const { run, host } = await createAnsweredRunFixture();

    await host.patch(`/runs/${run.id}`, update);

    assert.deepEqual(await listNotifiedNames(server, run, 'run_changed'), expected);
  });
}

test('notifies going and maybe once of a cancellation that is sent twice', async () => {
  const { run, host } = await createAnsweredRunFixture();

  await Promise.all([host.post(`/runs/${run.id}/cancel`, {}), host.post(`/runs/${run.id}/cancel`, {})]);

  assert.deepEqual(await listNotifiedNames(server, run, 'run_cancelled'), ['Ana', 'Ben']);
});

test('notifies the host of a cancellation by an admin', async () => {
  const { run, admin } = await createRunFixture(server);

  await admin.post(`/runs/${run.id}/cancel`, {});

  assert.deepEqual(await listNotifiedNames(server, run, 'run_cancelled'), ['Host']);
});

test('notifies nobody of the cancellation of an overdue run', async () => {
  const { run, host } = await createAnsweredRunFixture();
  server.clock.setTime('2027-01-14T00:00:00Z');

  await host.post(`/runs/${run.id}/cancel`, {});

  assert.deepEqual(await listNotifiedNames(server, run, 'run_cancelled'), []);
});

test('emails a cancellation to going and maybe, except the user who cancelled', async () => {
  const { run, host, admin, ana, ben } = await createAnsweredRunFixture();

  await host.post(`/runs/${run.id}/cancel`, {});
  await server.runPendingJobs();

  assert.deepEqual(
    [ana, ben, admin, host].map(user => listMails(user).length),
    [1, 1, 0, 0],
  );
});

test("emails the new location, and the new time in the squad's time zone", async () => {
  const { run, host, ana } = await createAnsweredRunFixture();

  await host.patch(`/runs/${run.id}`, {
    startsAt: '2027-01-13T01:00:00Z',
    locationText: '<b>Pier 40</b>',
    lat: 40.729,
    lng: -74.012,
  });
  await server.runPendingJobs();

  assert.deepEqual(listMails(ana)[0].text.split('\n\n'), [
    'Basketball with Tuesday Hoops has a new time or location.',
    'When: Tuesday, January 12 at 8:00 PM EST\nWhere: <b>Pier 40</b> (40.729, -74.012)',
    "You're getting this email because you answered Going or Maybe in Runback.",
  ]);
});

test('emails only the cancellation when an earlier change was still unsent', async () => {
  const { run, host, ana } = await createAnsweredRunFixture();
  await host.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });

  await host.post(`/runs/${run.id}/cancel`, {});
  await server.runPendingJobs();

  assert.deepEqual(
    listMails(ana).map(mail => mail.subject),
    ['Cancelled: Tuesday Hoops, Tuesday, January 12 at 6:30 PM EST'],
  );
});

test('does not email a member who was removed before the mail was sent', async () => {
  const { run, squad, admin, ana } = await createAnsweredRunFixture();
  await admin.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });
  await admin.delete(`/squads/${squad.id}/members/${ana.id}`);

  await server.runPendingJobs();

  assert.deepEqual(listMails(ana), []);
});

test('does not email a member who disabled that kind of notification', async () => {
  const { run, host, ana } = await createAnsweredRunFixture();
  await ana.put('/me/notification-settings', { disabledKinds: ['run_changed'] });

  await host.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });
  await server.runPendingJobs();

  assert.deepEqual(listMails(ana), []);
});

test('publishes run.updated for a new run', async context => {
  const { squad, host } = await createSquadFixture(server);
  const listEvents = recordRunEvents(context);

  const run = await createRun(host, squad);

  assert.deepEqual(listEvents(), [buildRunEvent(run)]);
});

for (const [description, changeRun] of [
  ['an answer', (host, run) => setRsvp(host, run, 'maybe')],
  ['an edit', (host, run) => host.patch(`/runs/${run.id}`, { note: 'Dark shirt' })],
  ['a cancellation', (host, run) => host.post(`/runs/${run.id}/cancel`, {})],
]) {
  test(`publishes run.updated for ${description}`, async context => {
    const { run, host } = await createRunFixture(server);
    const listEvents = recordRunEvents(context);

    await changeRun(host, run);

    assert.deepEqual(listEvents(), [buildRunEvent(run)]);
  });
}

test('publishes run.updated for a resolution', async context => {
  const { run, host } = await createRunFixture(server);
  server.clock.setTime(RUN_START);
  const listEvents = recordRunEvents(context);

  await host.post(`/runs/${run.id}/resolve`, { status: 'played' });

  assert.deepEqual(listEvents(), [buildRunEvent(run)]);
});

test('publishes run.updated when a member who answered leaves the squad', async context => {
  const { run, squad, ben } = await createAnsweredRunFixture();
  const listEvents = recordRunEvents(context);

  await ben.delete(`/squads/${squad.id}/members/${ben.id}`);
  await server.runPendingJobs();

  assert.deepEqual(listEvents(), [buildRunEvent(run)]);
});
