import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "../interfaces";

/** Lists the other keys. The keychain survives a reinstall on iOS and cannot be enumerated. */
const INDEX_KEY = "keys";

/** Background tasks read the session token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The index uses the synchronous calls, so that concurrent writes cannot lose a key.
function listKeys(): string[] {
  return SecureStore.getItem(INDEX_KEY, OPTIONS)?.split(" ") ?? [];
}

function deleteItem(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}

export const secureStorage: SecureStorage = {
  deleteItem,
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),

  async setItem(key, value) {
    const keys = listKeys();
    if (!keys.includes(key)) SecureStore.setItem(INDEX_KEY, [...keys, key].join(" "), OPTIONS);
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },

  async clear() {
    await Promise.all(listKeys().map(deleteItem));
    await deleteItem(INDEX_KEY);
  },
};
