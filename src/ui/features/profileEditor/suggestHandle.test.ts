import { suggestHandle } from './suggestHandle';

test.each([
  ['Nikola Jokić', 'nikolajokic'],
  [" D'Angelo 23 🏀", 'dangelo23'],
  ['Maximiliana Featherstonehaugh', 'maximilianafeatherst'],
  ['姚明', ''],
])('for the name "%s" suggests the handle "%s"', (displayName, expectedHandle) => {
  expect(suggestHandle(displayName)).toBe(expectedHandle);
});
