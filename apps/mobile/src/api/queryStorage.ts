import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AsyncStorage as PersisterStorage } from "@tanstack/query-persist-client-core";

export const QUERY_KEY_PREFIX = "query";

/** Android's AsyncStorage holds 6 MB in all, and the user's own data must always fit. */
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_VALUE_BYTES = 1_000_000;

export interface QueryStorage extends Required<PersisterStorage> {
  clear(): Promise<void>;
}

function getByteLength(value: string): number {
  return new TextEncoder().encode(value).length;
}

/** Returns a storage that evicts the least recently written values to stay within `MAX_TOTAL_BYTES`. */
export function createQueryStorage(): QueryStorage {
  // Insertion order is write order.
  const byteLengthsByKey = new Map<string, number>();

  async function removeItem(key: string): Promise<void> {
    byteLengthsByKey.delete(key);
    await AsyncStorage.removeItem(key);
  }

  async function listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(QUERY_KEY_PREFIX));
  }

  function listKeysOverLimit(): string[] {
    let totalBytes = 0;
    return [...byteLengthsByKey].reverse().flatMap(([key, byteLength]) => {
      totalBytes += byteLength;
      return totalBytes > MAX_TOTAL_BYTES ? [key] : [];
    });
  }

  return {
    removeItem,
    getItem: (key) => AsyncStorage.getItem(key),

    async setItem(key, value) {
      const byteLength = getByteLength(value);
      if (byteLength > MAX_VALUE_BYTES) return;

      byteLengthsByKey.delete(key);
      byteLengthsByKey.set(key, byteLength);
      await Promise.all([...listKeysOverLimit().map(removeItem), AsyncStorage.setItem(key, value)]);
    },

    async entries() {
      const pairs = await AsyncStorage.multiGet(await listKeys());
      const entries = pairs.map(([key, value]): [string, string] => [key, value ?? ""]);
      entries.forEach(([key, value]) => byteLengthsByKey.set(key, getByteLength(value)));
      return entries;
    },

    async clear() {
      await Promise.all((await listKeys()).map(removeItem));
    },
  };
}
