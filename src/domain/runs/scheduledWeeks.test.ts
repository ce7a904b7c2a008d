import { buildRun } from '@testing/builders/runs';
import { skipScheduledWeeks } from './scheduledWeeks';

const START = new Date(2027, 0, 12, 18, 30);

function buildRuns(...starts) {
  return starts.map(start => buildRun({ startsAt: start.toISOString() }));
}

test('keeps a start that no run has', () => {
  expect(skipScheduledWeeks(START, buildRuns(new Date(2027, 0, 19, 18, 30)))).toEqual(START);
});

test('skips each consecutive week that already has a run', () => {
  const runs = buildRuns(START, new Date(2027, 0, 19, 18, 30));

  expect(skipScheduledWeeks(START, runs)).toEqual(new Date(2027, 0, 26, 18, 30));
});

test('finds no week when a weekly run has the start', () => {
  const weeklyRun = buildRun({ startsAt: START.toISOString(), repeatsWeekly: true });

  expect(skipScheduledWeeks(START, [weeklyRun])).toBeNull();
});
