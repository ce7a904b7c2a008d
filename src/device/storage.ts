export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** One write is atomic. Writes to different keys are not atomic together. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret in the Keychain or Keystore. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
