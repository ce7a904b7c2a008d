import { buildRun, buildRunFields } from '@testing/builders/runs';
import { getChangedFields, suggestStartTime } from './runFields';

function buildLastRun(localTime, overrides = {}) {
  return buildRun({ startsAt: new Date(localTime).toISOString(), ...overrides });
}

test('returns only the fields that changed', () => {
  const run = buildRun({ note: 'Bring a ball', lat: 40.801, lng: -73.972 });

  expect(getChangedFields(run, buildRunFields(run, { note: null }))).toEqual({ note: null });
});

test('returns both coordinates when one changed', () => {
  const run = buildRun({ lat: 40.801, lng: -73.972 });

  expect(getChangedFields(run, buildRunFields(run, { lng: -74 }))).toEqual({ lat: 40.801, lng: -74 });
});

test("suggests the next repeat of the last run's weekday and local time", () => {
  const start = suggestStartTime(buildLastRun('2027-02-23T19:00'), new Date('2027-03-12T09:00'));

  expect(start).toEqual(new Date('2027-03-16T19:00'));
});

test('suggests today while the time of last week is still ahead', () => {
  const start = suggestStartTime(buildLastRun('2027-01-05T19:00'), new Date('2027-01-12T09:00'));

  expect(start).toEqual(new Date('2027-01-12T19:00'));
});

test('suggests the week after a run that has not started', () => {
  const start = suggestStartTime(buildLastRun('2027-01-12T19:00'), new Date('2027-01-11T09:00'));

  expect(start).toEqual(new Date('2027-01-19T19:00'));
});

test('does not suggest the time that a weekly series already covers', () => {
  const lastRun = buildLastRun('2027-01-05T19:00', { repeatsWeekly: true });

  expect(suggestStartTime(lastRun, new Date('2027-01-08T09:00'))).toEqual(new Date('2027-01-08T18:00'));
});

test('suggests tomorrow evening when this evening is under an hour away', () => {
  expect(suggestStartTime(undefined, new Date('2027-01-08T17:30'))).toEqual(new Date('2027-01-09T18:00'));
});
