import type { KeyValueStorage } from '@device/storage';

export function createUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `user:${userId}:`;
  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: key => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}
