import { act, screen } from '@testing-library/react-native';
import { buildCurrentUser, USER_ID } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, pressButton, renderApp } from '@testing/renderApp';

async function submitEmail(email, routes = {}) {
  const app = await renderApp({
    isSignedIn: false,
    routes: {
      'POST /auth/start': undefined,
      'POST /auth/verify': { token: 'new-token', userId: USER_ID },
      'GET /me': buildCurrentUser({ handle: null, displayName: null }),
      ...routes,
    },
  });
  await enterText('Email', email);
  await pressButton('Email me a code');
  return app;
}

test.each(['ana@', 'ana@example'])('shows the error of the invalid email %s under the field', async email => {
  await submitEmail(email);

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an email like you@example.com.');
});

test('accepts an email with an apostrophe', async () => {
  const { api } = await submitEmail("o'neal@example.com");

  await screen.findByLabelText('Code');
  expect(api.listRequests('POST /auth/start')[0].body).toEqual({ email: "o'neal@example.com" });
});

test('submits a normalized email and a pasted code', async () => {
  const { api } = await submitEmail(' Ana@Example.com ');

  await enterText('Code', '123 456');

  await screen.findByText("Who's playing?");
  expect(api.listRequests('POST /auth/verify')[0].body).toEqual({ email: 'ana@example.com', code: '123456' });
});

test('keeps the token in secure storage', async () => {
  const { device } = await submitEmail('ana@example.com');

  await enterText('Code', '123456');

  await screen.findByText("Who's playing?");
  expect(JSON.parse(await device.secureStorage.readSecret()).token).toBe('new-token');
});

test('shows the error of a wrong code under the field', async () => {
  await submitEmail('ana@example.com', { 'POST /auth/verify': createErrorResponse(400, 'invalid_sign_in_code') });

  await enterText('Code', '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
});

test('continues to code entry when Retry succeeds after a server error', async () => {
  const { api } = await submitEmail('ana@example.com', {
    'POST /auth/start': createErrorResponse(500, 'internal_error'),
  });
  await screen.findByText('Runback ran into a problem. Try again.');
  api.routes['POST /auth/start'] = undefined;

  await pressButton('Retry');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('returns to Sign in after a 401', async () => {
  await renderApp({ routes: { 'GET /me': createErrorResponse(401, 'unauthenticated') } });

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

describe('resend', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

  async function resendAfterCountdown() {
    await screen.findByLabelText('Code');
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send a new code');
  }

  test('is disabled while the countdown runs', async () => {
    await submitEmail('ana@example.com');

    expect(await screen.findByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
  });

  test('requests another code after the countdown', async () => {
    const { api } = await submitEmail('ana@example.com');

    await resendAfterCountdown();

    await screen.findByText('New code sent.');
    expect(api.listRequests('POST /auth/start')).toHaveLength(2);
  });

  test('restarts the countdown', async () => {
    await submitEmail('ana@example.com');

    await resendAfterCountdown();

    expect(await screen.findByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
  });

  test('stays enabled after a failed request', async () => {
    const { api } = await submitEmail('ana@example.com');
    api.routes['POST /auth/start'] = createErrorResponse(500, 'internal_error');

    await resendAfterCountdown();

    await screen.findByText('Runback ran into a problem. Try again.');
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
