import { createApiClient } from '@data/api/client';
import { createQueryClient } from '@data/query/queryClient';
import { createUserStorage } from '@data/session/userStorage';
import { USER_ID } from './builders/users';
import { createFakeHeadlessServices } from './device/fakeHeadlessServices';

const queryClients = [];

afterEach(() => queryClients.splice(0).forEach(queryClient => queryClient.clear()));

/** A SessionContext for tests of the data layer. A second context on the same `device` is the app after a restart. */
export function createTestSessionContext({
  device = createFakeHeadlessServices(),
  userId = USER_ID,
  token = 'token',
} = {}) {
  const queryClient = createQueryClient();
  queryClients.push(queryClient);
  return {
    userId,
    token,
    device,
    api: createApiClient(device, { token, onTokenRejected: jest.fn() }),
    queryClient,
    storage: createUserStorage(device.storage, userId),
    reportError: jest.fn(),
  };
}
