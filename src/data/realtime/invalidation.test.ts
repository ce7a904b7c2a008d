import { QueryObserver } from '@tanstack/react-query';
import { createRange } from '@testing/builders/chat';
import { advanceTime, startTestRealtime } from '@testing/realtime';
import { queryKeys } from '../query/queryKeys';

const LIVE_FRAME = { type: 'game.updated', gameId: 'game', status: 'live' };

/** Observes `queryKey` as a screen does, from before the socket is ready. */
async function startWithQuery(queryKey, { handshakeDurationMs = 0 } = {}) {
  const phone = await startTestRealtime();
  const queryFn = jest.fn().mockResolvedValue('data');
  new QueryObserver(phone.context.queryClient, { queryKey, queryFn }).subscribe(() => {});
  await advanceTime(handshakeDurationMs);
  await phone.completeHandshake();
  return { ...phone, queryFn, countRefetches: () => queryFn.mock.calls.length - 1 };
}

function delayResponse(data, delayMs) {
  return () => new Promise(resolve => setTimeout(() => resolve(data), delayMs));
}

test.each([
  [LIVE_FRAME, queryKeys.games.detail('game')],
  [LIVE_FRAME, queryKeys.games.list({ status: 'live' })],
  [{ ...LIVE_FRAME, status: 'final' }, queryKeys.stats.career('user')],
  [{ type: 'highlights.updated', gameId: 'game' }, queryKeys.highlights.list({ gameId: 'game' })],
  [{ type: 'run.updated', runId: 'run', squadId: 'squad' }, queryKeys.runs.detail('run')],
  [{ type: 'season.updated', seasonId: 'season', squadId: 'squad' }, queryKeys.seasons.active('squad')],
  [{ type: 'squad.updated', squadId: 'squad' }, queryKeys.squads.members('squad')],
  [{ type: 'friends.updated' }, queryKeys.people.friendRequests],
  [{ type: 'channel.updated', channelId: 'channel' }, queryKeys.messages.history('channel')],
  [{ type: 'message.new' }, queryKeys.channels],
  [{ type: 'notification.new' }, queryKeys.notifications.unreadCount],
  [{ type: 'notifications.updated' }, queryKeys.notifications.list],
])('%j refetches %j', async (frame, queryKey) => {
  const { emitFrame, countRefetches } = await startWithQuery(queryKey);

  await emitFrame(frame);

  expect(countRefetches()).toBe(1);
});

test.each([
  [LIVE_FRAME, queryKeys.stats.career('user')],
  [LIVE_FRAME, queryKeys.games.detail('other-game')],
  [LIVE_FRAME, queryKeys.games.list({ status: 'final', sport: 'soccer' })],
  [{ type: 'league.updated' }, queryKeys.squads.list],
])('%j does not refetch %j', async (frame, queryKey) => {
  const { emitFrame, countRefetches } = await startWithQuery(queryKey);

  await emitFrame(frame);

  expect(countRefetches()).toBe(0);
});

test('refetches once for a burst of frames', async () => {
  const { getSocket, countRefetches } = await startWithQuery(queryKeys.games.lists);

  createRange(1, 50).forEach(() => getSocket().emitFrame(LIVE_FRAME));
  await advanceTime();

  expect(countRefetches()).toBe(1);
});

test('refetches nothing for a live game that this phone scores', async () => {
  const { games, emitFrame, countRefetches } = await startWithQuery(queryKeys.games.lists);
  games.records.setState({ game: {} });

  await emitFrame(LIVE_FRAME);

  expect(countRefetches()).toBe(0);
});

test("synchronizes a game of this phone that the host's other phone ended", async () => {
  const { games, emitFrame } = await startWithQuery(queryKeys.games.lists);
  games.records.setState({ game: {} });

  await emitFrame({ ...LIVE_FRAME, status: 'final' });

  expect(games.synchronize).toHaveBeenCalledTimes(1);
});

test('lets a slow refetch finish during a steady stream of frames', async () => {
  const { context, getSocket, queryFn } = await startWithQuery(queryKeys.games.lists);
  queryFn.mockImplementation(delayResponse('new data', 2000));

  setInterval(() => getSocket().emitFrame(LIVE_FRAME), 50);
  await advanceTime(2500);

  expect(context.queryClient.getQueryData(queryKeys.games.lists)).toBe('new data');
});

test('refetches again for a frame that arrives during a request', async () => {
  const { context, emitFrame, queryFn } = await startWithQuery(queryKeys.games.lists);
  queryFn.mockImplementationOnce(delayResponse('2–0', 2000)).mockResolvedValue('4–0');
  await emitFrame(LIVE_FRAME);

  await emitFrame(LIVE_FRAME);
  await advanceTime(2000);

  expect(context.queryClient.getQueryData(queryKeys.games.lists)).toBe('4–0');
});

test('defers a refetch while a write is pending', async () => {
  const { realtime, emitFrame, countRefetches } = await startWithQuery(queryKeys.games.lists);
  realtime.deferInvalidations(delayResponse(undefined, 2000));

  await emitFrame(LIVE_FRAME);

  expect(countRefetches()).toBe(0);
});

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('timeout'))],
])('makes a deferred refetch after the write %s', async (_description, settleWrite) => {
  const { realtime, emitFrame, countRefetches } = await startWithQuery(queryKeys.games.lists);

  await Promise.allSettled([realtime.deferInvalidations(() => emitFrame(LIVE_FRAME).then(settleWrite))]);
  await advanceTime();

  expect(countRefetches()).toBe(1);
});

test('does not repeat the requests of a cold start', async () => {
  const { countRefetches } = await startWithQuery(queryKeys.squads.list, { handshakeDurationMs: 300 });

  expect(countRefetches()).toBe(0);
});

test('fetches a restored query once when the socket is ready before its screen', async () => {
  const { context, completeHandshake } = await startTestRealtime();
  const queryKey = queryKeys.squads.list;
  const queryFn = jest.fn(delayResponse('data', 500));
  context.queryClient.setQueryData(queryKey, 'restored data', { updatedAt: 1 });
  await context.queryClient.invalidateQueries({ queryKey });

  const handshake = completeHandshake();
  new QueryObserver(context.queryClient, { queryKey, queryFn }).subscribe(() => {});
  await handshake;
  await advanceTime(2000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches after a slow first handshake', async () => {
  const { countRefetches } = await startWithQuery(queryKeys.squads.list, { handshakeDurationMs: 5000 });

  expect(countRefetches()).toBe(1);
});

test('refetches after a reconnection', async () => {
  const { reconnectSocket, countRefetches } = await startWithQuery(queryKeys.squads.list);

  await reconnectSocket();

  expect(countRefetches()).toBe(1);
});
