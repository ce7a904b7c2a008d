import { buildEvent, buildTeamEvent } from '@testing/builders/games';
import { calculateGameFlow } from './gameFlow';

const events = [
  buildTeamEvent({ team: 'A', points: 2 }),
  buildEvent({ statKey: 'rebound', points: 0 }),
  buildTeamEvent({ team: 'B', points: 2 }),
  buildTeamEvent({ team: 'B', points: 3 }),
  buildTeamEvent({ team: 'A', points: 3 }),
  buildTeamEvent({ team: 'B', points: 1 }),
];

test('lists the margin after each scoring event', () => {
  expect(calculateGameFlow(events).margins).toEqual([2, 0, -3, 0, -1]);
});

test('finds the biggest lead', () => {
  expect(calculateGameFlow(events).biggestLead).toEqual({ team: 'B', points: 3 });
});

test('does not count a tie as a lead change', () => {
  expect(calculateGameFlow(events).leadChangeCount).toBe(1);
});

test('has no lead without a scoring event', () => {
  expect(calculateGameFlow([]).biggestLead).toBeNull();
});
