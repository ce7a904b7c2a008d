import { buildGame } from '@testing/builders/games';
import { buildSeason, buildStanding } from '@testing/builders/seasons';
import { SQUAD_ID } from '@testing/builders/squads';
import {
  calculateEndDate,
  canCountTowardSeason,
  countLeaders,
  findChampion,
  getLastDay,
  listTopStandings,
  parseCalendarDate,
  toCalendarDate,
} from './seasons';

const { standings } = buildSeason();

test('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-06-30')).toEqual(new Date(2027, 5, 30));
});

test.each([0, 23])('keeps the local date at hour %i', hour => {
  expect(toCalendarDate(new Date(2027, 5, 30, hour))).toBe('2027-06-30');
});

test.each([
  ['2027-03-01', '2027-03-28'],
  ['2027-10-25', '2027-11-21'],
  ['2027-12-20', '2028-01-16'],
])('four weeks from %s end on %s', (startsOn, expected) => {
  expect(calculateEndDate(startsOn, 4)).toBe(expected);
});

test.each([
  [8, 'a', [1, 2, 3, 4, 5]],
  [8, 'h', [1, 2, 3, 4, 5, 8]],
  [6, 'a', [1, 2, 3, 4, 5, 6]],
])('shortens %i standings for the viewer %s to the ranks %j', (playerCount, viewerId, expectedRanks) => {
  const allStandings = Array.from('ABCDEFGH'.slice(0, playerCount), (name, index) => buildStanding(name, index + 1));

  expect(listTopStandings(allStandings, viewerId).map(({ rank }) => rank)).toEqual(expectedRanks);
});

test('counts every player with rank 1 as a leader', () => {
  expect(countLeaders([buildStanding('Sam', 1), buildStanding('Jo', 1), buildStanding('Kai', 3)])).toBe(2);
});

test('chooses the leader without a selection', () => {
  expect(findChampion(standings, null).id).toBe('sam');
});

test('chooses the selected player', () => {
  expect(findChampion(standings, 'jo').id).toBe('jo');
});

test('chooses the leader when the selected player is no longer in the standings', () => {
  expect(findChampion(standings, 'kai').id).toBe('sam');
});

test('chooses no champion from empty standings', () => {
  expect(findChampion([], null)).toBeNull();
});

test.each([
  [SQUAD_ID, null, true],
  [SQUAD_ID, 'basketball', true],
  [SQUAD_ID, 'soccer', false],
  [null, null, false],
])('a basketball game of squad %s can count toward a season with sport %s: %s', (squadId, sport, expected) => {
  expect(canCountTowardSeason(buildGame({ squadId }), buildSeason({ sport }))).toBe(expected);
});

test.each([
  ['is active', null, '2027-06-30'],
  ['ended early', new Date(2027, 5, 10, 21).toISOString(), '2027-06-10'],
  ['ended late', new Date(2027, 6, 4).toISOString(), '2027-06-30'],
  ['ended before its start', new Date(2027, 4, 20).toISOString(), '2027-06-01'],
])('gives the last day of a June season that %s', (_description, endedAt, expectedDate) => {
  expect(getLastDay(buildSeason({ startsOn: '2027-06-01', endsOn: '2027-06-30', endedAt }))).toBe(expectedDate);
});
