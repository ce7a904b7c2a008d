import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

function createStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
  };
}

export const storage = createStorage('app');

/** The adapters' own values, apart from the keys that the app lists and removes. */
export const installationStorage = createStorage('installation');
