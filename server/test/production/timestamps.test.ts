import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIsoTimestamp } from '../../src/lib/timestamps.ts';

for (const [text, expected] of [
  ['2027-01-08 18:00:00+00', '2027-01-08T18:00:00.000Z'],
  ['2027-01-08 18:00:00.05+00', '2027-01-08T18:00:00.050Z'],
  ['2027-01-08 18:00:00.123999+00', '2027-01-08T18:00:00.123Z'],
  ['2027-01-08T18:00:00.5+00:00', '2027-01-08T18:00:00.500Z'],
]) {
  test(`converts ${text} to ${expected}`, () => {
    assert.equal(toIsoTimestamp(text), expected);
  });
}

test('rejects a timestamp with an offset', () => {
  assert.throws(() => toIsoTimestamp('2027-01-08 18:00:00-05'), /expected a timestamp in UTC/);
});
