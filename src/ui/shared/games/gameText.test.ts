import { toGameListItem } from '@domain/games/listItems';
import { SPORT_CONFIGS } from '@domain/generated/catalog';
import { buildGame, buildGameListItem, buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import { USER_ID } from '@testing/builders/users';
import { initializeI18n } from '../i18n';
import { games } from '../i18n/en/games';
import { formatGameTitle, listStatPhrases } from './gameText';

beforeAll(initializeI18n);

test.each([
  ['one opponent', [buildPlayer(), buildGuestPlayer('Ben')], 'Basketball vs Ben'],
  ['a teammate', [buildPlayer(), buildGuestPlayer('Ben'), buildGuestPlayer('Cy', 'A')], 'Basketball with Cy'],
  ['no team', [buildGuestPlayer('Cy', 'A'), buildGuestPlayer('Ben')], 'Basketball with Cy'],
])('titles a game in which the user has %s', (_description, players, expectedTitle) => {
  expect(formatGameTitle(toGameListItem(buildGame({ players }), USER_ID))).toBe(expectedTitle);
});

test('titles a game that an earlier version of the app cached', () => {
  expect(formatGameTitle(buildGameListItem({ isOtherPlayerOpponent: undefined }))).toBe('Basketball with Ben');
});

test('lists the points and then the other stats in words', () => {
  const phrases = listStatPhrases('basketball', 7, { two_pointer: 2, turnover: 1, rebound: 3 });

  expect(phrases).toEqual(['7 pts', '3 reb', '1 turnover']);
});

test('omits zero points when there is another stat', () => {
  expect(listStatPhrases('soccer', 0, { save: 6 })).toEqual(['6 saves']);
});

test('lists zero points when there is no other stat', () => {
  expect(listStatPhrases('soccer', 0, {})).toEqual(['0 goals']);
});

test('every non-scoring stat of every sport has a phrase', () => {
  const statTypes = Object.values(SPORT_CONFIGS).flatMap(config => config.statTypes);

  expect(statTypes.filter(({ key, points }) => points === 0 && !(`${key}_other` in games.statCounts))).toEqual([]);
});
