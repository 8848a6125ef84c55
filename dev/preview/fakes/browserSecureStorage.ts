import type { SecureStorage } from "../../../src/domain/dependencies/SecureStorage";

const KEY_PREFIX = "preview.secureStorage.";

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
