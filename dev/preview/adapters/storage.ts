import type { KeyValueStorage, SecureStorage } from '@device/storage';

const SECRET_KEY = 'secureStorage';

export function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    // The executor turns the exception for an exceeded quota into a rejection.
    setItem: (key, value) => new Promise(resolve => resolve(localStorage.setItem(prefix + key, value))),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys() {
      const prefixedKeys = Object.keys(localStorage).filter(key => key.startsWith(prefix));
      return Promise.resolve(prefixedKeys.map(key => key.slice(prefix.length)));
    },
  };
}

export const secureStorage: SecureStorage = {
  readSecret: () => Promise.resolve(localStorage.getItem(SECRET_KEY)),
  writeSecret: secret => Promise.resolve(localStorage.setItem(SECRET_KEY, secret)),
  deleteSecret: () => Promise.resolve(localStorage.removeItem(SECRET_KEY)),
};
