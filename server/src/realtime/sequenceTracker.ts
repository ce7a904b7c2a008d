import type { SequenceRange } from '../routes/messages/queries.ts';

/** A client that sees a longer gap fetches the rest. */
const MAX_RANGE_LENGTH = 50;

export interface SequenceTracker {
  /**
   * Returns the messages to deliver for the event that names `sequenceNumber`: that message and the undelivered ones
   * before it. Returns undefined when an earlier range included it.
   */
  claimRange(channelId: string, sequenceNumber: number): SequenceRange | undefined;
  clearRanges(): void;
}

/** Messages commit in sequence order, but their events are published after commit and can arrive in any order. */
export function createSequenceTracker(): SequenceTracker {
  const claimedRangesByChannelId = new Map<string, SequenceRange>();

  return {
    claimRange(channelId, sequenceNumber) {
      const claimed = claimedRangesByChannelId.get(channelId) ?? { first: sequenceNumber, last: sequenceNumber - 1 };
      if (sequenceNumber < claimed.first) {
        return { first: sequenceNumber, last: sequenceNumber };
      }
      if (sequenceNumber <= claimed.last) {
        return undefined;
      }
      claimedRangesByChannelId.set(channelId, { first: claimed.first, last: sequenceNumber });
      return { first: Math.max(claimed.last, sequenceNumber - MAX_RANGE_LENGTH) + 1, last: sequenceNumber };
    },
    clearRanges: () => claimedRangesByChannelId.clear(),
  };
}
