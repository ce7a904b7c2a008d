import { RequestError } from '../api/errors';
import { createQueueWorker } from './queueWorker';

const networkError = new RequestError('network', 'offline');
const serverError = new RequestError('internal_error', 'failed', 500);
const rejection = new RequestError('validation_failed', 'invalid', 400);

function createQueue(items, errors = []) {
  const queue = { sentItems: [], rejectedItems: [], reportError: jest.fn() };
  const sendRequest = jest.fn();
  errors.forEach(error => sendRequest.mockRejectedValueOnce(error));
  const worker = createQueueWorker({
    getNextItem: () => items[0],
    async sendItem() {
      await sendRequest();
      queue.sentItems.push(items.shift());
    },
    onRejection: () => queue.rejectedItems.push(items.shift()),
    reportError: queue.reportError,
  });
  return { ...queue, worker };
}

beforeEach(() => jest.useFakeTimers());

test('sends items in order', async () => {
  const { worker, sentItems } = createQueue(['first', 'second']);

  await worker.flushQueue();

  expect(sentItems).toEqual(['first', 'second']);
});

test('keeps retrying after 50 network errors', async () => {
  const { worker, sentItems } = createQueue(['first'], Array(50).fill(networkError));

  worker.requestFlush();
  await jest.runAllTimersAsync();

  expect(sentItems).toEqual(['first']);
});

test('does not shorten a backoff when a flush is requested', async () => {
  const { worker, sentItems } = createQueue(['first'], [networkError]);
  await worker.flushQueue();

  worker.requestFlush();
  await jest.advanceTimersByTimeAsync(999);

  expect(sentItems).toEqual([]);
});

test('reports only the first of consecutive server errors', async () => {
  const { worker, reportError } = createQueue(['first'], [networkError, serverError, serverError]);

  worker.requestFlush();
  await jest.runAllTimersAsync();

  expect(reportError.mock.calls).toEqual([[serverError, expect.any(Function)]]);
});

test('continues with the next item after a rejection', async () => {
  const { worker, sentItems, rejectedItems } = createQueue(['first', 'second'], [rejection]);

  await worker.flushQueue();

  expect({ sentItems, rejectedItems }).toEqual({ sentItems: ['second'], rejectedItems: ['first'] });
});

test('does not retry after it is stopped', async () => {
  const { worker, sentItems } = createQueue(['first'], [networkError]);
  worker.requestFlush();

  worker.stop();
  await jest.runAllTimersAsync();

  expect(sentItems).toEqual([]);
});
