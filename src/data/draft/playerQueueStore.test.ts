import { buildGuest } from '@testing/builders/draft';
import { createTestSessionContext } from '@testing/sessionContext';
import { openPlayerQueueStore } from './playerQueueStore';

const QUEUE = [buildGuest('Al'), buildGuest('Bo')];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T21:00') }));
afterEach(() => jest.useRealTimers());

async function openStoreWithQueue(context = createTestSessionContext()) {
  const store = await openPlayerQueueStore(context);
  await store.saveQueue(QUEUE);
  return store;
}

test('keeps the queue across a restart', async () => {
  const context = createTestSessionContext();
  await openStoreWithQueue(context);

  const restartedStore = await openPlayerQueueStore(createTestSessionContext({ device: context.device }));

  expect(restartedStore.getQueue()).toEqual(QUEUE);
});

test('keeps the queue past midnight', async () => {
  const store = await openStoreWithQueue();

  jest.setSystemTime(new Date('2027-01-09T00:30'));

  expect(store.getQueue()).toEqual(QUEUE);
});

test('has an empty queue on the next morning', async () => {
  const store = await openStoreWithQueue();

  jest.setSystemTime(new Date('2027-01-09T07:00'));

  expect(store.getQueue()).toEqual([]);
});

test('has no recent queue two hours after its last use', async () => {
  const store = await openStoreWithQueue();

  jest.setSystemTime(new Date('2027-01-08T23:00'));

  expect(store.getRecentQueue()).toEqual([]);
});
