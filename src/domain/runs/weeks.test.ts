import { buildRun } from '@testing/builders/runs';
import { groupRunsByWeek } from './weeks';

/** Each of `localTimes` is in the phone's time zone. */
function listSectionSizes(...localTimes) {
  const runs = localTimes.map(localTime => buildRun({ startsAt: new Date(localTime).toISOString() }));
  return groupRunsByWeek(runs).map(section => section.runs.length);
}

test('keeps a week that spans New Year in one section', () => {
  expect(listSectionSizes('2026-12-31T18:00', '2027-01-02T10:00')).toEqual([2]);
});

test("starts a section at midnight between Sunday and Monday in the phone's time zone", () => {
  expect(listSectionSizes('2027-01-17T23:30', '2027-01-18T00:30')).toEqual([1, 1]);
});

test('keeps Monday and the following Sunday in one section across a clock change', () => {
  expect(listSectionSizes('2027-03-08T00:00', '2027-03-14T23:59')).toEqual([2]);
});

test('separates the same week number of two years', () => {
  expect(listSectionSizes('2027-01-12T18:00', '2028-01-11T18:00')).toEqual([1, 1]);
});
