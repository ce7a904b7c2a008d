import { getElapsedSec, pauseTimer, readTimer, resumeTimer } from './timer';

const RUNNING_TIMER = { accumulatedSec: 60, runningSince: '2027-01-08T18:00:00.000Z' };

test('a timer at 1:00 reads 6:00 after five minutes in the background', () => {
  expect(getElapsedSec(RUNNING_TIMER, new Date('2027-01-08T18:05:00Z'))).toBe(360);
});

test('a clock that jumps back an hour subtracts no time', () => {
  expect(getElapsedSec(RUNNING_TIMER, new Date('2027-01-08T17:00:00Z'))).toBe(60);
});

test('pausing keeps the fraction of a second', () => {
  expect(pauseTimer(RUNNING_TIMER, new Date('2027-01-08T18:00:10.500Z'))).toEqual({
    accumulatedSec: 70.5,
    runningSince: null,
  });
});

test('the time spent paused does not count', () => {
  const timer = resumeTimer({ accumulatedSec: 70, runningSince: null }, new Date('2027-01-08T19:00:00Z'));

  expect(getElapsedSec(timer, new Date('2027-01-08T19:00:05Z'))).toBe(75);
});

test.each([
  [0, { displayedSec: 1200, isOvertime: false }],
  [1199, { displayedSec: 1, isOvertime: false }],
  [1200, { displayedSec: 0, isOvertime: true }],
  [1230, { displayedSec: 30, isOvertime: true }],
])('a basketball countdown after %i s reads %j', (elapsedSec, expectedReading) => {
  expect(readTimer({ sport: 'basketball', targetScore: null }, elapsedSec)).toEqual(expectedReading);
});

test('a game with a target score counts up and has no overtime', () => {
  expect(readTimer({ sport: 'basketball', targetScore: 21 }, 1230)).toEqual({ displayedSec: 1230, isOvertime: false });
});
