import { getPlan, hasProExpired } from './plans';

test('gives the free limits to a user without Pro', () => {
  expect(getPlan(false)).toEqual({ isPro: false, maxHighlightsPerGame: 3, maxClipDurationSec: 15 });
});

test('gives the Pro limits to a user with Pro', () => {
  expect(getPlan(true)).toEqual({ isPro: true, maxHighlightsPerGame: 10, maxClipDurationSec: 60 });
});

test.each([
  [null, false],
  ['2027-02-01T00:00:00.001Z', false],
  ['2027-02-01T00:00:00.000Z', true],
])('at the start of 2027-02-01, hasProExpired for proExpiresAt %s is %s', (proExpiresAt, expected) => {
  expect(hasProExpired({ proExpiresAt }, new Date('2027-02-01T00:00:00.000Z'))).toBe(expected);
});
