import type { KeyValueStorage, SecureStorage } from '@device/storage';

export function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async key => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async key => void valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
  };
}

export function createMemorySecureStorage(initialSecret: string | null = null): SecureStorage {
  let storedSecret = initialSecret;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
