import { buildEvent, buildGame, buildTeamEvent } from '@testing/builders/games';
import { calculateBoxScore } from './boxScore';

test('totals the points and stats of a player', () => {
  const events = [buildEvent(), buildEvent(), buildEvent({ statKey: 'rebound', points: 0 })];

  expect(calculateBoxScore(buildGame({ events }))[0]).toMatchObject({
    points: 4,
    statCounts: { two_pointer: 2, rebound: 1 },
  });
});

test('gives team points to no player', () => {
  const rows = calculateBoxScore(buildGame({ events: [buildTeamEvent()] }));

  expect(rows.map(row => row.points)).toEqual([0, 0]);
});
