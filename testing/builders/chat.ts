import { CHANNEL_ID, SQUAD_ID } from './squads';
import { buildUserSummary } from './users';

export const SENDER = buildUserSummary({
  id: '22222222-2222-4222-8222-222222222222',
  handle: 'ben',
  displayName: 'Ben Cole',
});

export const MESSAGES_ROUTE = `GET /channels/${CHANNEL_ID}/messages`;

/** The integers from `first` to `last`, both included. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** A message from SENDER. */
export function buildMessage(sequenceNumber, overrides = {}) {
  return {
    id: `message-${sequenceNumber}`,
    channelId: CHANNEL_ID,
    sequenceNumber,
    status: 'visible',
    sender: SENDER,
    text: `Message ${sequenceNumber}`,
    image: null,
    createdAt: '2026-01-05T12:00:00.000Z',
    ...overrides,
  };
}

export function buildDeletedMessage(sequenceNumber) {
  return buildMessage(sequenceNumber, { status: 'deleted', sender: null, text: '' });
}

export function buildMessages(first, last) {
  return createRange(first, last).map(sequenceNumber => buildMessage(sequenceNumber));
}

export function buildHistory(first, last) {
  return { historyVersion: 'version-1', messages: buildMessages(first, last) };
}

export function buildUnsentMessage(overrides = {}) {
  const { channelId, createdAt } = buildMessage(1);
  const content = { text: 'On my way', image: null };
  return {
    status: 'unsent',
    id: 'unsent',
    channelId,
    createdAt,
    queueIndex: 0,
    rejectionCode: null,
    ...content,
    ...overrides,
  };
}

export function buildChannel(overrides = {}) {
  return {
    id: CHANNEL_ID,
    squadId: SQUAD_ID,
    lastMessage: null,
    lastReadSequenceNumber: 0,
    unreadCount: 0,
    isMuted: false,
    ...overrides,
  };
}

/** Answers MESSAGES_ROUTE as the server does, from `history`, which starts at message 1 and which a test can change. */
export function createMessagePager(history) {
  return ({ query }) => {
    const { historyVersion, messages } = history;
    const limit = Number(query.limit ?? 50);
    if (query.after) {
      const endIndex = Number(query.after) + limit;
      const nextCursor = endIndex < messages.length ? String(endIndex) : null;
      return { historyVersion, items: messages.slice(Number(query.after), endIndex), nextCursor };
    }
    const items = messages.slice(0, Number(query.before ?? Infinity) - 1).slice(-limit);
    return { historyVersion, items, nextCursor: items[0]?.sequenceNumber > 1 ? String(items[0].sequenceNumber) : null };
  };
}

export const PICKED_IMAGE = { uri: 'file:///tmp/image.jpg', width: 800, height: 600 };
