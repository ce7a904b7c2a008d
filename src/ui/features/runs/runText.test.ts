import { buildRun } from '@testing/builders/runs';
import { initializeI18n } from '@ui/shared/i18n';
import { formatSeries, formatShareText, formatWeek } from './runText';

const NOW = new Date('2027-01-11T09:00');
const startsAt = new Date('2027-01-12T18:30').toISOString();

beforeAll(initializeI18n);
beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-04', 'Last week'],
  ['2027-01-11', 'This week'],
  ['2027-01-18', 'Next week'],
  ['2027-01-25', 'Jan 25 – 31'],
  ['2027-03-29', 'Mar 29 – Apr 4'],
  ['2026-12-14', 'Dec 14 – 20, 2026'],
])('titles the week of %s as %s', (monday, expected) => {
  expect(formatWeek(new Date(`${monday}T00:00`), NOW)).toBe(expected);
});

test('shares the time, location, note, headcount and link of a run', () => {
  const run = buildRun({ startsAt, lat: 40.801, lng: -73.972, note: 'Bring a dark shirt.', capacity: 10 });

  expect(formatShareText(run, new Date('2027-01-12T12:00')).split('\n')).toEqual([
    'Basketball with Tuesday Hoops',
    'Tue, Jan 12 · 6:30\u00a0PM',
    'Riverside Park, Court 2 (40.801, -73.972)',
    'Bring a dark shirt.',
    '1 of 10 going',
    'RSVP in Runback: runback://runs/77777777-7777-4777-8777-777777777777',
  ]);
});

test('ends the shared text of a cancelled run with its status', () => {
  expect(formatShareText(buildRun({ startsAt, status: 'cancelled' }), NOW)).toMatch(/\nCancelled$/);
});

test.each([
  ['2027-01-12T18:29', 'Weekly. RSVPs for Jan 19 open Jan 12'],
  ['2027-01-12T18:30', 'Repeats every week'],
])('formats a series at %s as "%s"', (now, expected) => {
  expect(formatSeries('2027-01-19T18:30', new Date(now))).toBe(expected);
});
