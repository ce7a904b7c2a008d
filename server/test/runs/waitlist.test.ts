import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRun, createRunFixture, getRun, listNotifiedNames, setRsvp } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Host and Ana fill the run. Ben is first on the waitlist and Admin is second. */
async function createFullRunFixture(overrides = {}) {
  const fixture = await createRunFixture(server, { capacity: 2, ...overrides });
  for (const user of [fixture.ana, fixture.ben, fixture.admin]) {
    await setRsvp(user, fixture.run, 'going');
  }
  return fixture;
}

async function getWaitlist(viewer, run) {
  const { rsvps } = await getRun(viewer, run);
  return rsvps.filter(rsvp => rsvp.waitlistPosition).map(rsvp => `${rsvp.waitlistPosition} ${rsvp.user.displayName}`);
}

test('waitlists going answers beyond the capacity, first come first', async () => {
  const { run, host } = await createFullRunFixture();

  assert.deepEqual(await getWaitlist(host, run), ['1 Ben', '2 Admin']);
});

test('promotes the first waitlisted player when the host changes to out', async () => {
  const { run, host } = await createFullRunFixture();

  await setRsvp(host, run, 'out');

  assert.deepEqual(await getWaitlist(host, run), ['1 Admin']);
});

test('notifies only the promoted player', async () => {
  const { run, host } = await createFullRunFixture();

  await setRsvp(host, run, 'out');

  assert.deepEqual(await listNotifiedNames(server, run, 'waitlist_promoted'), ['Ben']);
});

test('promotes nobody when a waitlisted player changes to out', async () => {
  const { run, ben } = await createFullRunFixture();

  await setRsvp(ben, run, 'out');

  assert.deepEqual(await getWaitlist(ben, run), ['1 Admin']);
});

for (const playerName of ['ana', 'ben']) {
  test(`keeps the waitlist when ${playerName} repeats a going answer`, async () => {
    const { run, [playerName]: player } = await createFullRunFixture();

    await setRsvp(player, run, 'going');

    assert.deepEqual(await getWaitlist(player, run), ['1 Ben', '2 Admin']);
  });
}

test('puts a player who returns to going at the end of the waitlist', async () => {
  const { run, ana } = await createFullRunFixture();
  await setRsvp(ana, run, 'maybe');

  await setRsvp(ana, run, 'going');

  assert.deepEqual(await getWaitlist(ana, run), ['1 Admin', '2 Ana']);
});

test('promotes as many players as a higher capacity admits', async () => {
  const { run, host } = await createFullRunFixture();

  await host.patch(`/runs/${run.id}`, { capacity: 3 });

  assert.deepEqual(await listNotifiedNames(server, run, 'waitlist_promoted'), ['Ben']);
});

test('promotes every player when the capacity is removed', async () => {
  const { run, host } = await createFullRunFixture();

  await host.patch(`/runs/${run.id}`, { capacity: null });

  assert.deepEqual(await listNotifiedNames(server, run, 'waitlist_promoted'), ['Admin', 'Ben']);
});

test('promotes a player when the host brings fewer guests', async () => {
  const { run, host } = await createFullRunFixture({ capacity: 4, guestCount: 2 });

  await host.patch(`/runs/${run.id}`, { guestCount: 1 });

  assert.deepEqual(await listNotifiedNames(server, run, 'waitlist_promoted'), ['Ben']);
});

for (const [description, removePlayer] of [
  ['leaves the squad', ({ squad, ana }) => ana.delete(`/squads/${squad.id}/members/${ana.id}`)],
  ['is removed from the squad', ({ squad, admin, ana }) => admin.delete(`/squads/${squad.id}/members/${ana.id}`)],
]) {
  test(`promotes a player when a going player ${description}`, async () => {
    const fixture = await createFullRunFixture();

    await removePlayer(fixture);
    await server.runPendingJobs();

    assert.deepEqual(await listNotifiedNames(server, fixture.run, 'waitlist_promoted'), ['Ben']);
  });
}

test('does not let a new answer overtake the waitlist while the promotion job is pending', async () => {
  const { run, squad, admin, ana } = await createFullRunFixture();
  await setRsvp(admin, run, 'out');
  await ana.delete(`/squads/${squad.id}/members/${ana.id}`);

  await setRsvp(admin, run, 'going');

  assert.deepEqual(await getWaitlist(admin, run), ['1 Admin']);
});

test('promotes nobody into an overdue run', async () => {
  const { run, squad, ana } = await createFullRunFixture();
  server.clock.setTime('2027-01-14T00:00:00Z');

  await ana.delete(`/squads/${squad.id}/members/${ana.id}`);
  await server.runPendingJobs();

  assert.deepEqual(await listNotifiedNames(server, run, 'waitlist_promoted'), []);
});

test('does not overfill a run under concurrent answers', async () => {
  const [host, ...members] = await Promise.all(Array.from({ length: 10 }, () => server.createUser()));
  const run = await createRun(host, await createSquad(host, { members }), { capacity: 4 });

  await Promise.all(members.map(member => setRsvp(member, run, 'going')));

  const { rsvps } = await getRun(host, run);
  assert.deepEqual(
    rsvps.map(rsvp => rsvp.waitlistPosition),
    [null, null, null, null, 1, 2, 3, 4, 5, 6],
  );
});
