import { getPlan } from './plans';

const proUser = { isPro: true, proExpiresAt: '2027-02-01T00:00:00.000Z' };

test('gives the free limits to a user who never subscribed', () => {
  const plan = getPlan({ isPro: false, proExpiresAt: null }, new Date('2027-01-08T00:00:00.000Z'));

  expect(plan).toEqual({ isPro: false, maxHighlightsPerGame: 3, maxClipDurationSec: 15 });
});

test('gives the Pro limits until proExpiresAt', () => {
  const plan = getPlan(proUser, new Date('2027-01-31T23:59:59.999Z'));

  expect(plan).toEqual({ isPro: true, maxHighlightsPerGame: 10, maxClipDurationSec: 60 });
});

test('ignores a cached isPro from proExpiresAt on', () => {
  expect(getPlan(proUser, new Date('2027-02-01T00:00:00.000Z')).isPro).toBe(false);
});

test("does not restore Pro when the phone's clock is set back", () => {
  expect(getPlan({ ...proUser, isPro: false }, new Date('2027-01-08T00:00:00.000Z')).isPro).toBe(false);
});
