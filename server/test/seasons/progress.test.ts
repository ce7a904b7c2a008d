import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endSeason, getSeason, startSeason } from '../support/seasons.ts';
import { createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

for (const { time, ...expected } of [
  { time: '2027-03-10T23:59:00-08:00', phase: 'upcoming', remainingDayCount: 10, elapsedFraction: 0 },
  { time: '2027-03-11T00:00:00-08:00', phase: 'in_progress', remainingDayCount: 9, elapsedFraction: 0 },
  { time: '2027-03-16T12:00:00-07:00', phase: 'in_progress', remainingDayCount: 4, elapsedFraction: 0.5 },
  { time: '2027-03-20T23:59:00-07:00', phase: 'in_progress', remainingDayCount: 0, elapsedFraction: 0.9 },
  { time: '2027-03-21T00:00:00-07:00', phase: 'overdue', remainingDayCount: 0, elapsedFraction: 1 },
]) {
  test(`reports a season of March 11 to 20 in Los Angeles as ${expected.phase} at ${time}`, async () => {
    const { admin, squad } = await createSquadWithMember(server, { timeZone: 'America/Los_Angeles' });
    const season = await startSeason(admin, squad, { startsOn: '2027-03-11', endsOn: '2027-03-20' });
    server.clock.setTime(time);

    const { progress } = await getSeason(admin, season);

    assert.deepEqual(progress, expected);
  });
}

test('reports no progress for an ended season', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await endSeason(admin, await startSeason(admin, squad));

  assert.equal(response.body.progress, null);
});
