import { addDays } from 'date-fns/addDays';
import { connectFakeApi, createErrorResponse } from '@testing/fakeApi';
import { createFakeDeviceServices } from '@testing/fakeDeviceServices';
import { createAuthStore } from './authStore';

let authStore;

afterEach(() => authStore.store.getState().session?.stop());

test("keeps the current user signed in when an earlier user's token is rejected late", async () => {
  const device = createFakeDeviceServices();
  connectFakeApi(device, {
    'POST /auth/verify': ({ body }) => ({ userId: body.email, token: `token-of-${body.email}` }),
    'GET /me': createErrorResponse(401, 'unauthenticated'),
  });
  authStore = createAuthStore({ device, reportError: jest.fn(), notificationFormatter: {} });
  await authStore.verifyCode('ana', '123456');
  const earlierSession = authStore.store.getState().session;
  await authStore.signOut();
  await authStore.verifyCode('ben', '123456');

  await Promise.allSettled([earlierSession.api.GET('/me')]);

  expect(authStore.store.getState().session.userId).toBe('ben');
});

test('revokes the token at sign-out when the keychain cannot delete it', async () => {
  const device = createFakeDeviceServices();
  const api = connectFakeApi(device, { 'POST /auth/verify': { userId: 'ana', token: 'token-of-ana' } });
  authStore = createAuthStore({ device, reportError: jest.fn(), notificationFormatter: {} });
  await authStore.verifyCode('ana', '123456');
  jest.spyOn(device.secureStorage, 'deleteSecret').mockRejectedValue(new Error('injected failure'));

  await authStore.signOut();

  expect(api.listRequests('POST /auth/sign-out')).toMatchObject([{ token: 'token-of-ana' }]);
});

test('deletes chat drafts at sign-out', async () => {
  const device = createFakeDeviceServices();
  connectFakeApi(device, { 'POST /auth/verify': { userId: 'ana', token: 'token-of-ana' } });
  authStore = createAuthStore({ device, reportError: jest.fn(), notificationFormatter: {} });
  await authStore.verifyCode('ana', '123456');
  authStore.store.getState().session.chat.drafts.updateDraft('channel', { text: 'Who is in for' });

  await authStore.signOut();
  await authStore.verifyCode('ana', '123456');

  expect(authStore.store.getState().session.chat.drafts.getDraft('channel').text).toBe('');
});

describe('after an account deletion without a response', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['deletes the stored data when the token is rejected a day later', 1, null],
    ['keeps the stored data when the token is rejected after it could have expired', 90, '{}'],
  ])('%s', async (_description, dayCount, expectedValue) => {
    const device = createFakeDeviceServices();
    const api = connectFakeApi(device, { 'POST /auth/verify': { userId: 'ana', token: 'token-of-ana' } });
    authStore = createAuthStore({ device, reportError: jest.fn(), notificationFormatter: {} });
    await authStore.verifyCode('ana', '123456');
    const { session } = authStore.store.getState();
    await session.storage.setItem('draft', '{}');
    await Promise.allSettled([authStore.deleteAccount(session)]);
    jest.setSystemTime(addDays(new Date(), dayCount));
    api.routes['GET /me'] = createErrorResponse(401, 'unauthenticated');

    await Promise.allSettled([session.api.GET('/me')]);
    await jest.advanceTimersByTimeAsync(0);

    expect(await session.storage.getItem('draft')).toBe(expectedValue);
  });
});
