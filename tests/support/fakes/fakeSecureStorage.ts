import type { SecureStorage } from "../../../src/domain/dependencies/SecureStorage";

const VALID_KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (!VALID_KEY_PATTERN.test(key)) throw new Error(`Invalid secure storage key '${key}'.`);
      items.set(key, value);
    },
    deleteItem: async (key) => void items.delete(key),
  };
}
