import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRun, createRunFixture, createSquadFixture, listRuns, setRsvp } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const THREE_HOURS_AGO = '2027-01-08T15:00:00.000Z';
const OVER_THREE_HOURS_AGO = '2027-01-08T14:59:59.999Z';

async function listRunIds(user, query) {
  return (await listRuns(user, query)).map(run => run.id);
}

test("lists the upcoming runs of all of the viewer's squads, earliest first", async () => {
  const { run, ana } = await createRunFixture(server);
  const earlierRun = await createRun(ana, await createSquad(ana), { startsAt: '2027-01-10T15:00:00Z' });

  assert.deepEqual(await listRunIds(ana, 'filter=upcoming'), [earlierRun.id, run.id]);
});

test("omits the runs of other users' squads", async () => {
  await createRunFixture(server);
  const { ana } = await createSquadFixture(server);

  assert.deepEqual(await listRunIds(ana, 'filter=upcoming'), []);
});

test('limits the list to squadId', async () => {
  const { run, squad, ana } = await createRunFixture(server);
  await createRun(ana, await createSquad(ana));

  assert.deepEqual(await listRunIds(ana, `squadId=${squad.id}`), [run.id]);
});

for (const [filter, expected] of [
  ['upcoming', THREE_HOURS_AGO],
  ['mine', THREE_HOURS_AGO],
  ['overdue', OVER_THREE_HOURS_AGO],
  ['past', OVER_THREE_HOURS_AGO],
]) {
  test(`bounds ${filter} at three hours after the start`, async () => {
    const { squad, host } = await createRunFixture(server, { startsAt: THREE_HOURS_AGO });
    await createRun(host, squad, { startsAt: OVER_THREE_HOURS_AGO });

    const runs = await listRuns(host, `filter=${filter}`);

    assert.deepEqual(
      runs.map(run => run.startsAt),
      [expected],
    );
  });
}

test('keeps a cancelled run in upcoming, with its status', async () => {
  const { run, host } = await createRunFixture(server);
  await host.post(`/runs/${run.id}/cancel`, {});

  const [item] = await listRuns(host, 'filter=upcoming');

  assert.equal(item.status, 'cancelled');
});

for (const [viewerName, answer, expected] of [
  ['ana', 'going', 1],
  ['ana', 'maybe', 1],
  ['ana', 'out', 0],
  ['host', 'out', 1],
]) {
  test(`lists ${expected} of 1 runs as mine after ${viewerName} answers ${answer}`, async () => {
    const { run, [viewerName]: viewer } = await createRunFixture(server);
    await setRsvp(viewer, run, answer);

    const runs = await listRuns(viewer, 'filter=mine');

    assert.equal(runs.length, expected);
  });
}

test('omits an unanswered run from mine', async () => {
  const { ana } = await createRunFixture(server);

  assert.deepEqual(await listRunIds(ana, 'filter=mine'), []);
});

test("omits another host's run from overdue, also for an admin", async () => {
  const { admin } = await createRunFixture(server, { startsAt: OVER_THREE_HOURS_AGO });

  assert.deepEqual(await listRunIds(admin, 'filter=overdue'), []);
});

test('gives an item the first three going members', async () => {
  const { run, admin, ana, ben } = await createRunFixture(server);
  for (const user of [ben, admin, ana]) {
    await setRsvp(user, run, 'going');
  }

  const [item] = await listRuns(ana);

  assert.deepEqual(
    item.firstGoingUsers.map(user => user.displayName),
    ['Host', 'Ben', 'Admin'],
  );
});

test('gives an item everything that its card shows to a waitlisted viewer', async () => {
  const { run, squad, ana } = await createRunFixture(server, { capacity: 2, guestCount: 1, repeatsWeekly: true });
  await setRsvp(ana, run, 'going');

  const [item] = await listRuns(ana);

  assert.deepEqual(item, {
    id: run.id,
    squadId: squad.id,
    squadName: 'Tuesday Hoops',
    sport: 'basketball',
    startsAt: '2027-01-12T23:30:00.000Z',
    locationText: 'Riverside Park',
    status: 'scheduled',
    isOverdue: false,
    repeatsWeekly: true,
    capacity: 2,
    headcount: 2,
    firstGoingUsers: [run.host],
    viewerAnswer: 'going',
    viewerWaitlistPosition: 1,
  });
});

for (const [filter, dates] of [
  ['upcoming', ['2027-01-10', '2027-01-11', '2027-01-11', '2027-01-12']],
  ['past', ['2027-01-06', '2027-01-05', '2027-01-05', '2027-01-04']],
]) {
  test(`pages ${filter} runs across squads and equal starts`, async () => {
    const host = await server.createUser();
    const squads = [await createSquad(host), await createSquad(host)];
    await Promise.all(
      dates.map((date, index) => createRun(host, squads[index % 2], { startsAt: `${date}T12:00:00Z` })),
    );

    const { body: firstPage } = await host.get(`/runs?filter=${filter}&limit=2`);
    const { body: secondPage } = await host.get(`/runs?filter=${filter}&limit=2&cursor=${firstPage.nextCursor}`);

    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(run => run.startsAt.slice(0, 10)),
      dates,
    );
  });
}
