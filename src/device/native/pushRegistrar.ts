import { Platform } from 'react-native';
import { v4 as createId } from 'uuid';
import type { PushRegistrar } from '../notifications';
import type { KeyValueStorage } from '../storage';
import { registerBackgroundTask } from './backgroundFetch';

const TOKEN_KEY = 'pushToken';

/** No push vendor issues a token, so a random id identifies the installation. */
export function createPushRegistrar(installationStorage: KeyValueStorage): PushRegistrar {
  // Created once, so that concurrent first calls agree.
  const initialToken = createId();
  return {
    async getRegistration() {
      const token = (await installationStorage.getItem(TOKEN_KEY)) ?? initialToken;
      await installationStorage.setItem(TOKEN_KEY, token);
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    registerBackgroundTask,
  };
}
