import { QueryObserver } from '@tanstack/react-query';
import {
  buildChannel,
  buildDeletedMessage,
  buildHistory,
  buildMessage,
  buildMessages,
  createMessagePager,
  createRange,
  MESSAGES_ROUTE,
} from '@testing/builders/chat';
import { CHANNEL_ID } from '@testing/builders/squads';
import { advanceTime, startTestRealtime } from '@testing/realtime';
import { createTestSessionContext } from '@testing/sessionContext';
import { openPersistedCache } from '../query/persistedCache';
import { queryKeys } from '../query/queryKeys';
import { startChatSync } from './chatSync';
import { createHistoryOptions, getCachedHistory, loadOlderMessages } from './history';

async function startChat(messageCount) {
  const serverHistory = buildHistory(1, messageCount);
  const phone = await startTestRealtime({ routes: { [MESSAGES_ROUTE]: createMessagePager(serverHistory) } });
  await startChatSync(phone.context, phone.realtime);
  await phone.completeHandshake();
  return { ...phone, serverHistory };
}

async function openChat(messageCount) {
  const phone = await startChat(messageCount);
  new QueryObserver(phone.context.queryClient, createHistoryOptions(phone.context, CHANNEL_ID)).subscribe(() => {});
  await advanceTime();
  return phone;
}

async function receiveChannels({ queryClient }, channels) {
  await queryClient.query({ queryKey: queryKeys.channels, queryFn: () => channels, staleTime: 0 });
  await advanceTime();
}

function getHistory({ queryClient }) {
  return getCachedHistory(queryClient, CHANNEL_ID);
}

function listSequenceNumbers(context) {
  return getHistory(context).messages.map(message => message.sequenceNumber);
}

test('holds all 121 messages in order after it held 1, missed 2 to 120 and received 121', async () => {
  const { context, serverHistory, emitFrame } = await openChat(1);
  serverHistory.messages = buildMessages(1, 121);

  await emitFrame({ type: 'message.new', message: buildMessage(121) });

  expect(listSequenceNumbers(context)).toEqual(createRange(1, 121));
});

test('takes the next message from its frame', async () => {
  const { context, api, emitFrame } = await openChat(1);

  await emitFrame({ type: 'message.new', message: buildMessage(2) });

  expect(listSequenceNumbers(context)).toEqual([1, 2]);
  expect(api.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
});

test('requests only the missed messages after a reconnection', async () => {
  const { api, reconnectSocket } = await openChat(3);

  await reconnectSocket();

  expect(api.listRequests(MESSAGES_ROUTE).map(request => request.query)).toEqual([{}, { after: '3', limit: '100' }]);
});

test('replaces the history with the latest page when thousands of messages were missed', async () => {
  const { context, serverHistory, reconnectSocket } = await openChat(1);
  serverHistory.messages = buildMessages(1, 10_000);

  await reconnectSocket();

  expect(listSequenceNumbers(context)).toEqual(createRange(9951, 10_000));
});

test('applies a deletion from its frame', async () => {
  const { context, emitFrame } = await openChat(1);

  await emitFrame({ type: 'message.deleted', message: buildDeletedMessage(1) });

  expect(getHistory(context).messages).toEqual([buildDeletedMessage(1)]);
});

test('learns of a missed deletion from the history version', async () => {
  const { context, serverHistory, reconnectSocket } = await openChat(1);
  Object.assign(serverHistory, { historyVersion: 'version-2', messages: [buildDeletedMessage(1)] });

  await reconnectSocket();

  expect(getHistory(context).messages).toEqual([buildDeletedMessage(1)]);
});

test('prepends the page before the held messages', async () => {
  const { context } = await openChat(120);

  await loadOlderMessages(context, CHANNEL_ID, getHistory(context));

  expect(listSequenceNumbers(context)).toEqual(createRange(21, 120));
});

test('fetches the held messages again when an older page has another version', async () => {
  const { context, serverHistory } = await openChat(60);
  serverHistory.historyVersion = 'version-2';
  serverHistory.messages[59] = buildDeletedMessage(60);

  await loadOlderMessages(context, CHANNEL_ID, getHistory(context));

  expect(getHistory(context).messages).toEqual([...buildMessages(1, 59), buildDeletedMessage(60)]);
});

test('fetches the messages of a listed channel that is not open', async () => {
  const { context } = await startChat(2);

  await receiveChannels(context, [buildChannel({ lastMessage: buildMessage(2) })]);

  expect(listSequenceNumbers(context)).toEqual([1, 2]);
});

test('fetches nothing for a listed channel whose last message it holds', async () => {
  const { context, api } = await openChat(2);

  await receiveChannels(context, [buildChannel({ lastMessage: buildMessage(2) })]);

  expect(api.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
});

test('removes the messages of a channel that is no longer listed', async () => {
  const { context } = await startChat(2);
  await receiveChannels(context, [buildChannel({ lastMessage: buildMessage(2) })]);

  await receiveChannels(context, []);

  expect(getHistory(context)).toBeUndefined();
});

test('restores the latest 30 of 10,000 messages after a restart', async () => {
  const context = createTestSessionContext();
  await openPersistedCache(context.queryClient, context.storage);
  context.queryClient.setQueryData(queryKeys.messages.history(CHANNEL_ID), buildHistory(1, 10_000));
  await advanceTime(5000);
  const restartedContext = createTestSessionContext({ device: context.device });

  await openPersistedCache(restartedContext.queryClient, restartedContext.storage);

  expect(listSequenceNumbers(restartedContext)).toEqual(createRange(9971, 10_000));
});

test('leaves no stored message when the user signs out just after one arrives', async () => {
  const { queryClient, storage } = createTestSessionContext();
  const cache = await openPersistedCache(queryClient, storage);
  queryClient.setQueryData(queryKeys.messages.history(CHANNEL_ID), buildHistory(1, 1));

  cache.stopPersisting();
  await cache.deleteCache();
  await advanceTime(5000);

  expect(await storage.getAllKeys()).toEqual([]);
});
