import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMemoryStorage } from '@testing/device/memoryStorage';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => ({ password: 'stored-token' })),
  setGenericPassword: jest.fn(async () => ({ storage: 'keychain' })),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('reads the secret after a restart', async () => {
  const installationStorage = createMemoryStorage();
  await createSecureStorage(installationStorage).writeSecret('stored-token');

  expect(await createSecureStorage(installationStorage).readSecret()).toBe('stored-token');
});

it('discards the secret of an earlier installation', async () => {
  const secret = await createSecureStorage(createMemoryStorage()).readSecret();

  expect(secret).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.runback.session' });
});

it('reads null when the keychain has no item', async () => {
  const secureStorage = createSecureStorage(createMemoryStorage());
  await secureStorage.writeSecret('stored-token');
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await secureStorage.readSecret()).toBeNull();
});

it('keeps the secret readable while the phone is locked', async () => {
  await createSecureStorage(createMemoryStorage()).writeSecret('token');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(createSecureStorage(createMemoryStorage()).writeSecret('token')).rejects.toThrow('did not store');
});
