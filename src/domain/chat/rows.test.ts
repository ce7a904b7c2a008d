import { buildDeletedMessage, buildMessage, buildUnsentMessage } from '@testing/builders/chat';
import { buildUserSummary, USER_ID } from '@testing/builders/users';
import { findFirstUnreadIndex, getRowLayout, listChatMessages } from './rows';

const SNAPSHOT = { viewerId: USER_ID, lastReadSequenceNumber: 1, openedAt: '2026-01-06T00:00:00.000Z' };

function buildMessageAt(localTime) {
  return buildMessage(1, { createdAt: new Date(localTime).toISOString() });
}

function getLayoutAfter(previous, message) {
  return getRowLayout(message, { previous }, USER_ID);
}

test('lists an unsent message once when the history already holds it', () => {
  expect(listChatMessages([buildMessage(1)], [buildUnsentMessage({ id: 'message-1' })])).toEqual([buildMessage(1)]);
});

test("groups one sender's messages that are five minutes apart", () => {
  expect(getLayoutAfter(buildMessageAt('2027-01-05T18:00'), buildMessageAt('2027-01-05T18:05')).startsGroup).toBe(
    false,
  );
});

test('starts a group after six minutes', () => {
  expect(getLayoutAfter(buildMessageAt('2027-01-05T18:00'), buildMessageAt('2027-01-05T18:06')).startsGroup).toBe(true);
});

test("ends a group before another sender's message", () => {
  const next = buildMessage(2, { sender: buildUserSummary() });

  expect(getRowLayout(buildMessage(1), { next }, USER_ID).endsGroup).toBe(true);
});

test('starts a group at the first unread message, so that its sender is named', () => {
  const firstUnread = buildMessage(2);

  expect(getRowLayout(firstUnread, { previous: buildMessage(1), firstUnread }, USER_ID).startsGroup).toBe(true);
});

test('ends a group before the first unread message', () => {
  const firstUnread = buildMessage(2);

  expect(getRowLayout(buildMessage(1), { next: firstUnread, firstUnread }, USER_ID).endsGroup).toBe(true);
});

test("starts a day and a group at the phone's midnight", () => {
  const layout = getLayoutAfter(buildMessageAt('2027-01-05T23:59'), buildMessageAt('2027-01-06T00:01'));

  expect(layout).toMatchObject({ startsDay: true, startsGroup: true });
});

test('starts no day at an unsent message from an earlier day', () => {
  expect(getLayoutAfter(buildMessageAt('2027-01-05T18:00'), buildUnsentMessage()).startsDay).toBe(false);
});

test("skips the viewer's own and deleted messages when it finds the first unread one", () => {
  const messages = [
    buildMessage(1),
    buildMessage(2, { sender: buildUserSummary() }),
    buildDeletedMessage(3),
    buildMessage(4),
  ];

  expect(findFirstUnreadIndex(messages, SNAPSHOT)).toBe(3);
});

test('does not treat a message that arrives in the open chat as unread', () => {
  expect(findFirstUnreadIndex([buildMessage(2, { createdAt: '2026-01-06T00:00:01.000Z' })], SNAPSHOT)).toBe(-1);
});

test('finds no first unread message while earlier unread ones are not loaded', () => {
  expect(findFirstUnreadIndex([buildMessage(3)], SNAPSHOT)).toBe(-1);
});
