import { createApiClient } from './client';
import { isRejection } from './errors';

const UNAUTHENTICATED_BODY = JSON.stringify({ code: 'unauthenticated', message: 'expired' });

function requestCurrentUser(sendRequest, onTokenRejected = jest.fn()) {
  const device = { config: { apiUrl: 'https://api.runback.test' }, network: { sendRequest } };
  return createApiClient(device, { token: 'token', onTokenRejected })
    .GET('/me')
    .catch(error => error);
}

function respondWith(status, body, contentType = 'application/json') {
  return async () => new Response(body, { status, headers: { 'content-type': contentType } });
}

afterEach(() => jest.useRealTimers());

test('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const result = requestCurrentUser(
    (_request, signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await result).code).toBe('timeout');
});

test.each([200, 401, 403])("treats a captive portal's page with status %d as a network error", async status => {
  const error = await requestCurrentUser(respondWith(status, '<html>Log in to Wi-Fi</html>', 'text/html'));

  expect(error.code).toBe('network');
});

test('reports a token that the API rejected', async () => {
  const onTokenRejected = jest.fn();

  await requestCurrentUser(respondWith(401, UNAUTHENTICATED_BODY), onTokenRejected);

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

test.each([
  [400, 'validation_failed', true],
  [409, 'edit_window_expired', true],
  [401, 'unauthenticated', false],
  [429, 'rate_limited', false],
  [500, 'internal_error', false],
])('classifies %d %s as a rejection: %s', async (status, code, expected) => {
  const error = await requestCurrentUser(respondWith(status, JSON.stringify({ code, message: code })));

  expect(isRejection(error)).toBe(expected);
});
