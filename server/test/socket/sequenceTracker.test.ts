import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSequenceTracker } from '../../src/realtime/sequenceTracker.ts';

function createTrackerAfter(...sequenceNumbers) {
  const tracker = createSequenceTracker();
  sequenceNumbers.forEach(sequenceNumber => tracker.claimRange('channel', sequenceNumber));
  return tracker;
}

test("claims only the named message for an untracked channel's first event", () => {
  assert.deepEqual(createTrackerAfter().claimRange('channel', 7), { first: 7, last: 7 });
});

test('claims the earlier messages whose events have not arrived', () => {
  assert.deepEqual(createTrackerAfter(7).claimRange('channel', 10), { first: 8, last: 10 });
});

test('claims nothing for a late event whose message was already claimed', () => {
  assert.equal(createTrackerAfter(7, 10).claimRange('channel', 9), undefined);
});

test('claims a late message that precedes the first event', () => {
  assert.deepEqual(createTrackerAfter(7).claimRange('channel', 6), { first: 6, last: 6 });
});

test('claims at most the last 50 messages of a gap', () => {
  assert.deepEqual(createTrackerAfter(7).claimRange('channel', 1000), { first: 951, last: 1000 });
});
