import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../storage';

const SERVICE = 'app.runback.session';

/** Keychain items survive an uninstall on iOS. This key does not, so it tells whether this installation wrote one. */
const HAS_WRITTEN_KEY = 'hasWrittenSecret';

export function createSecureStorage(installationStorage: KeyValueStorage): SecureStorage {
  async function deleteSecret(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }

  return {
    async readSecret() {
      if ((await installationStorage.getItem(HAS_WRITTEN_KEY)) === null) {
        await deleteSecret();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      // The background task reads the secret while the phone is locked.
      const result = await setGenericPassword('session', secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`the keychain did not store the secret for service ${SERVICE}`);
      }
      await installationStorage.setItem(HAS_WRITTEN_KEY, 'true');
    },
    deleteSecret,
  };
}
