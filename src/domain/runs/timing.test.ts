import { buildRun } from '@testing/builders/runs';
import { canStartGameEarly, findNextRun, isOverdue, isRsvpOpen, listCancelledRuns, matchesRunFilter } from './timing';

const startsAt = '2027-01-12T18:00:00.000Z';
const BEFORE_START = new Date('2027-01-12T12:00:00Z');

test.each([
  ['2027-01-12T21:00:00Z', false],
  ['2027-01-12T21:00:01Z', true],
])('is overdue only when more than 3 hours have passed: %s', (now, expected) => {
  expect(isOverdue(buildRun({ startsAt }), new Date(now))).toBe(expected);
});

test.each([
  ['2027-01-12T09:00', '2027-01-12T18:00', true],
  ['2027-01-12T23:50', '2027-01-13T00:00', true],
  ['2027-01-12T23:50', '2027-01-13T07:00', false],
])('at %s, a game of the run at %s can start early: %s', (now, runStartsAt, expected) => {
  expect(canStartGameEarly(buildRun({ startsAt: runStartsAt }), new Date(now))).toBe(expected);
});

test('closes RSVPs at the start', () => {
  expect(isRsvpOpen(buildRun({ startsAt }), new Date(startsAt))).toBe(false);
});

test('closes RSVPs of a cancelled run', () => {
  expect(isRsvpOpen(buildRun({ startsAt, status: 'cancelled' }), BEFORE_START)).toBe(false);
});

test.each([{ status: 'cancelled' }, { viewerAnswer: 'out' }, { startsAt: '2027-01-12T08:00:00Z' }])(
  'skips a run with %j when it finds the next run',
  overrides => {
    const runs = [buildRun({ startsAt, ...overrides }), buildRun({ id: 'second', startsAt, viewerAnswer: 'maybe' })];

    expect(findNextRun(runs, BEFORE_START).id).toBe('second');
  },
);

test('keeps a run as the next one after its first game', () => {
  const run = buildRun({ startsAt, status: 'played' });

  expect(findNextRun([run], new Date('2027-01-12T19:00:00Z'))).toBe(run);
});

test.each([{ viewerAnswer: 'out' }, { startsAt: '2027-01-12T08:00:00Z' }, { startsAt: '2027-01-14T12:00:01Z' }])(
  'omits a run with %j from the cancelled runs',
  overrides => {
    const run = buildRun({ startsAt, status: 'cancelled', ...overrides });

    expect(listCancelledRuns([run], BEFORE_START)).toEqual([]);
  },
);

test("drops yesterday's run from a cached upcoming list", () => {
  expect(matchesRunFilter(buildRun({ startsAt }), 'upcoming', new Date('2027-01-13T12:00:00Z'))).toBe(false);
});

test('drops a resolved run from a cached overdue list', () => {
  const run = buildRun({ startsAt, status: 'didnt_happen' });

  expect(matchesRunFilter(run, 'overdue', new Date('2027-01-13T12:00:00Z'))).toBe(false);
});
