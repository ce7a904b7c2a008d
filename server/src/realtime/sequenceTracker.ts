import type { SequenceRange } from '../routes/messages/queries.ts';

/** A client that sees a longer gap fetches the rest. */
const MAX_RANGE_LENGTH = 50;

export interface SequenceTracker {
  /** Orders the messages that follow `lastSequenceNumber`. It has no effect on a channel that is already tracked. */
  trackChannel(channelId: string, lastSequenceNumber: number): void;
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

  function trackChannel(channelId: string, lastSequenceNumber: number): SequenceRange {
    const claimed = claimedRangesByChannelId.get(channelId) ?? {
      first: lastSequenceNumber + 1,
      last: lastSequenceNumber,
    };
    claimedRangesByChannelId.set(channelId, claimed);
    return claimed;
  }

  return {
    trackChannel,
    claimRange(channelId, sequenceNumber) {
      const claimed = trackChannel(channelId, sequenceNumber - 1);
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
