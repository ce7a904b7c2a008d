import { buildEvent, buildTeamEvent } from '@testing/builders/games';
import { calculateScore, getOutcome, getTeamAtTarget, getWinner } from './score';

test('sums the points of each team', () => {
  const events = [buildEvent(), buildTeamEvent({ team: 'A', points: 1 }), buildTeamEvent({ team: 'B', points: 3 })];

  expect(calculateScore(events)).toEqual({ scoreA: 3, scoreB: 3 });
});

test.each([
  [2, 0, 'A'],
  [10, 11, 'B'],
  [0, 0, 'tie'],
])('the winner at %i–%i is %s', (scoreA, scoreB, expectedWinner) => {
  expect(getWinner({ scoreA, scoreB })).toBe(expectedWinner);
});

test.each([
  ['A', 'win'],
  ['B', 'loss'],
  ['tie', 'tie'],
])('the winner %s is a %s for Team A', (winner, expectedOutcome) => {
  expect(getOutcome(winner, 'A')).toBe(expectedOutcome);
});

test.each([
  [10, 9, false, null],
  [11, 10, false, 'A'],
  [9, 13, false, 'B'],
  [11, 11, false, null],
  [11, 10, true, null],
  [12, 14, true, 'B'],
])(
  'at %i–%i in a game to 11 with winByTwo %s, the team at the target is %s',
  (scoreA, scoreB, winByTwo, expectedTeam) => {
    expect(getTeamAtTarget({ scoreA, scoreB, targetScore: 11, winByTwo })).toBe(expectedTeam);
  },
);

test('no team reaches the target of a game without one', () => {
  expect(getTeamAtTarget({ scoreA: 99, scoreB: 0, targetScore: null, winByTwo: false })).toBeNull();
});
