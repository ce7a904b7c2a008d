import { buildGameListItem } from '@testing/builders/games';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { SQUAD_ID } from '@testing/builders/squads';
import { findCurrentRun, preselectRules, preselectRunId, preselectSquad } from './preselection';

const NOW = new Date('2027-01-08T18:30');
const SQUAD_GAME = buildGameListItem({ squadId: SQUAD_ID, squadName: 'Tuesday Hoops' });

test.each([
  ['pickleball', { targetScore: 11, winByTwo: true }],
  ['volleyball', { targetScore: 25, winByTwo: true }],
  ['basketball', { targetScore: null, winByTwo: false }],
])('preselects the default rules for a first game of %s', (sport, expectedRules) => {
  expect(preselectRules(sport, undefined)).toEqual(expectedRules);
});

test('preselects no target when the last game had none, whatever the default', () => {
  expect(preselectRules('pickleball', buildGameListItem())).toEqual({ targetScore: null, winByTwo: false });
});

test('preselects no squad when the user has left the last one', () => {
  expect(preselectSquad(SQUAD_GAME, [])).toEqual({ squadId: null, squadName: null });
});

test('preselects the last squad while the squad list is not on the phone', () => {
  expect(preselectSquad(SQUAD_GAME, undefined)).toEqual({ squadId: SQUAD_ID, squadName: 'Tuesday Hoops' });
});

test("preselects the nearest of today's runs", () => {
  const runs = [buildRun({ id: 'morning', startsAt: '2027-01-08T07:00' }), buildRun({ startsAt: '2027-01-08T19:00' })];

  expect(preselectRunId(runs, SQUAD_GAME, NOW)).toBe(RUN_ID);
});

test('preselects a run that is about to start on the next play day', () => {
  const runs = [buildRun({ startsAt: '2027-01-09T04:30' })];

  expect(preselectRunId(runs, SQUAD_GAME, new Date('2027-01-09T03:50'))).toBe(RUN_ID);
});

test('preselects a run that its first game has marked as played', () => {
  expect(preselectRunId([buildRun({ startsAt: '2027-01-08T18:00', status: 'played' })], SQUAD_GAME, NOW)).toBe(RUN_ID);
});

test.each([
  ['tomorrow', { startsAt: '2027-01-09T19:00' }],
  ['cancelled', { status: 'cancelled' }],
  ["another squad's", { squadId: 'other' }],
  ['of another sport', { sport: 'soccer' }],
])('preselects no run that is %s', (_, overrides) => {
  expect(preselectRunId([buildRun({ startsAt: '2027-01-08T19:00', ...overrides })], SQUAD_GAME, NOW)).toBeNull();
});

describe('the current run', () => {
  function findCurrentRunId(overrides) {
    const run = buildRun({ startsAt: '2027-01-08T18:35', ...overrides });
    return findCurrentRun([run], 'basketball', NOW)?.id;
  }

  test.each([
    ['starts in 5 minutes', {}],
    ['started 2 hours ago', { startsAt: '2027-01-08T16:30', status: 'played' }],
  ])('is one that %s', (_description, overrides) => {
    expect(findCurrentRunId(overrides)).toBe(RUN_ID);
  });

  test.each([
    ['starts in 2 hours', { startsAt: '2027-01-08T20:30' }],
    ['started 4 hours ago', { startsAt: '2027-01-08T14:30' }],
    ['is cancelled', { status: 'cancelled' }],
    ['has another sport', { sport: 'soccer' }],
  ])('is not one that %s', (_description, overrides) => {
    expect(findCurrentRunId(overrides)).toBeUndefined();
  });
});
