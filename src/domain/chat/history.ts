import type { Message } from '../generated/api';

/** The latest part of a channel that the phone holds. */
export interface MessageHistory {
  historyVersion: string;
  /** Oldest first, with consecutive sequence numbers. Empty only when the channel has no message. */
  messages: Message[];
}

export function getFirstSequenceNumber({ messages }: MessageHistory): number {
  return messages[0]?.sequenceNumber ?? 1;
}

export function getLastSequenceNumber({ messages }: MessageHistory): number {
  return messages.at(-1)?.sequenceNumber ?? 0;
}

export function hasOlderMessages(history: MessageHistory): boolean {
  return getFirstSequenceNumber(history) > 1;
}

/** Adds or replaces `messages`, in any order. A message beyond a gap is omitted, and a deletion is never reverted. */
export function mergeMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const messagesBySequenceNumber = new Map(history.messages.map(message => [message.sequenceNumber, message]));
  for (const message of messages) {
    if (messagesBySequenceNumber.get(message.sequenceNumber)?.status !== 'deleted') {
      messagesBySequenceNumber.set(message.sequenceNumber, message);
    }
  }

  let firstSequenceNumber = getFirstSequenceNumber(history);
  while (messagesBySequenceNumber.has(firstSequenceNumber - 1)) {
    firstSequenceNumber -= 1;
  }

  const consecutiveMessages: Message[] = [];
  let nextMessage = messagesBySequenceNumber.get(firstSequenceNumber);
  while (nextMessage) {
    consecutiveMessages.push(nextMessage);
    nextMessage = messagesBySequenceNumber.get(nextMessage.sequenceNumber + 1);
  }
  return { ...history, messages: consecutiveMessages };
}

export function keepLatestMessages(history: MessageHistory, messageCount: number): MessageHistory {
  return { ...history, messages: history.messages.slice(-messageCount) };
}
