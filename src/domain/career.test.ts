import { buildCareerSplit, buildPersonalBest } from '@testing/builders/people';
import { getStatAverage, listFeaturedStatKeys, selectPersonalBests } from './career';
import { findStatType } from './games/statTypes';
import { SPORTS } from './generated/catalog';

function selectStatKeys(sportStatPairs) {
  const personalBests = sportStatPairs.map(([sport, statKey]) => buildPersonalBest({ sport, statKey }));
  return selectPersonalBests(personalBests).map(best => `${best.sport} ${best.statKey}`);
}

test.each(SPORTS)('features only stats that %s has', sport => {
  const unknownKeys = listFeaturedStatKeys(sport).filter(key => key !== 'points' && !findStatType(sport, key));

  expect(unknownKeys).toEqual([]);
});

test.each([
  ['points', 8.4],
  ['rebound', 0],
  ['steal', null],
])('reads the %s average as %s', (statKey, expected) => {
  const split = buildCareerSplit({ pointsPerGame: 8.4, statsPerGame: { rebound: 0 } });

  expect(getStatAverage(split, statKey)).toBe(expected);
});

test('selects every featured best of a single sport', () => {
  const statKeys = selectStatKeys([
    ['soccer', 'points'],
    ['soccer', 'goal'],
    ['soccer', 'save'],
  ]);

  expect(statKeys).toEqual(['soccer goal', 'soccer save']);
});

test('selects the most important best of each of several sports', () => {
  const statKeys = selectStatKeys([
    ['basketball', 'points'],
    ['basketball', 'rebound'],
    ['soccer', 'save'],
  ]);

  expect(statKeys).toEqual(['basketball points', 'soccer save']);
});
