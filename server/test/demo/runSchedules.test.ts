import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDemoRuns } from '../../dev/demo/runSchedules.ts';

/** The first and the last minute of each day of 2028, in local time. */
const LOAD_TIMES = Array.from({ length: 366 }).flatMap((_, dayIndex) => [
  new Date(2028, 0, 1 + dayIndex, 0, 0),
  new Date(2028, 0, 1 + dayIndex, 23, 59),
]);

function listDistinctSchedules(describeRun) {
  return [
    ...new Set(
      LOAD_TIMES.map(now =>
        listDemoRuns(now)
          .map(run => describeRun(run, now))
          .join(', '),
      ),
    ),
  ];
}

test("each demo run falls on its squad's weekday and time on every day of the year", () => {
  const schedules = listDistinctSchedules(
    ({ startsAt }) => `${startsAt.toDateString().slice(0, 3)} ${startsAt.toTimeString().slice(0, 5)}`,
  );

  assert.deepEqual(schedules, ['Tue 18:30, Tue 18:30, Tue 18:30, Thu 07:00, Tue 18:30, Sun 10:00']);
});

test('the same demo runs are past and future on every day of the year', () => {
  const schedules = listDistinctSchedules(({ startsAt }, now) => Math.sign(startsAt - now));

  assert.deepEqual(schedules, ['-1, -1, 1, 1, 1, 1']);
});
