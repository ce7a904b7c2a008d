import { createMemoryStorage } from '@testing/device/memoryStorage';
import { createPushRegistrar } from './pushRegistrar';

jest.mock('react-native-background-fetch', () => ({}));

it('keeps its token after a restart', async () => {
  const installationStorage = createMemoryStorage();
  const { token } = await createPushRegistrar(installationStorage).getRegistration();

  expect(await createPushRegistrar(installationStorage).getRegistration()).toEqual({ token, platform: 'ios' });
});

it('gives concurrent first calls the same token', async () => {
  const pushRegistrar = createPushRegistrar(createMemoryStorage());

  const [first, second] = await Promise.all([pushRegistrar.getRegistration(), pushRegistrar.getRegistration()]);

  expect(second.token).toBe(first.token);
});
