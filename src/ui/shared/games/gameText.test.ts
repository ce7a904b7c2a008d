import { SPORT_CONFIGS } from '@domain/generated/catalog';
import { initializeI18n } from '../i18n';
import { games } from '../i18n/en/games';
import { listStatPhrases } from './gameText';

beforeAll(initializeI18n);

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
