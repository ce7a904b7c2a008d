import { isSameDay } from 'date-fns/isSameDay';
import type { Message } from '../generated/api';
import type { ChatMessage, UnsentMessage } from './messages';

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** A group is a sequence of one sender's messages, each within MAX_GROUP_GAP_MS of the previous one. */
export interface RowLayout {
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

/** Omits an unsent message that is already in `sentMessages`, as happens when its acknowledgement is lost. */
export function listChatMessages(sentMessages: Message[], unsentMessages: UnsentMessage[]): ChatMessage[] {
  const sentIds = new Set(sentMessages.map(message => message.id));
  return [...sentMessages, ...unsentMessages.filter(message => !sentIds.has(message.id))];
}

function isSameGroup(earlier: ChatMessage, later: ChatMessage): boolean {
  if (earlier.status !== 'visible' || later.status !== 'visible') {
    return false;
  }
  return (
    earlier.sender?.id === later.sender?.id &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) <= MAX_GROUP_GAP_MS &&
    isSameDay(earlier.createdAt, later.createdAt)
  );
}

/** An unsent message can be older than the sent message above it. */
function isOnLaterDay(message: ChatMessage, previous: ChatMessage): boolean {
  return message.createdAt > previous.createdAt && !isSameDay(previous.createdAt, message.createdAt);
}

export function getRowLayout(
  message: ChatMessage,
  { previous, next, firstUnread }: { previous?: ChatMessage; next?: ChatMessage; firstUnread?: ChatMessage },
  viewerId: string,
): RowLayout {
  return {
    isOwn: message.status === 'unsent' || message.sender?.id === viewerId,
    startsDay: !previous || isOnLaterDay(message, previous),
    startsGroup: !previous || message === firstUnread || !isSameGroup(previous, message),
    endsGroup: !next || next === firstUnread || !isSameGroup(message, next),
  };
}

/** The viewer's state at the moment when the chat opened. */
export interface ReadSnapshot {
  viewerId: string;
  lastReadSequenceNumber: number;
  openedAt: string;
}

/** Finds the first received message that was unread when the chat opened. Returns -1 unless `messages` holds it. */
export function findFirstUnreadIndex(messages: Message[], snapshot: ReadSnapshot): number {
  if (messages[0] && messages[0].sequenceNumber > snapshot.lastReadSequenceNumber + 1) {
    return -1;
  }
  return messages.findIndex(
    ({ sequenceNumber, sender, createdAt }) =>
      sequenceNumber > snapshot.lastReadSequenceNumber &&
      sender !== null &&
      sender.id !== snapshot.viewerId &&
      createdAt < snapshot.openedAt,
  );
}
