// zustand's persist middleware writes even when loading failed and does not report failed writes, so it is not used.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { createSerialTask } from "./createSerialTask";

interface StoreOptions<State> {
  name: string;
  /** The format version. A stored value with another version fails to load and is left intact. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

interface RegisteredStore {
  key: string;
  serialize(): string;
  /** Replaces the state with the stored `json`, or with the initial state if it is null. Throws if it is invalid. */
  restore(json: string | null): void;
}

interface StorageStatus {
  loadState: "loading" | "loaded" | "failed";
  hasWriteError: boolean;
}

const registeredStores: RegisteredStore[] = [];
const unsavedStores = new Set<RegisteredStore>();
const unreadableStores = new Set<RegisteredStore>();

export const useStorageStatus = create<StorageStatus>(() => ({ loadState: "loading", hasWriteError: false }));

export function areStoresLoaded(): boolean {
  return useStorageStatus.getState().loadState === "loaded";
}

/** Writes every changed store. After a failure the changes stay in memory and the next call writes them. */
export const saveStores = createSerialTask(async () => {
  const stores = [...unsavedStores];
  if (stores.length === 0) return;

  unsavedStores.clear();
  try {
    await AsyncStorage.multiSet(stores.map((store) => [store.key, store.serialize()]));
    useStorageStatus.setState({ hasWriteError: false });
  } catch {
    stores.forEach((store) => unsavedStores.add(store));
    useStorageStatus.setState({ hasWriteError: true });
  }
});

export function createPersistedStore<State>({
  name,
  version,
  schema,
  initialState,
}: StoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initialState);
  const envelopeSchema = z.object({ version: z.literal(version), state: z.unknown() });
  const store: RegisteredStore = {
    key: `store.${name}`,
    serialize: () => JSON.stringify({ version, state: useStore.getState() }),
    restore: (json) =>
      useStore.setState(
        json === null ? initialState : schema.parse(envelopeSchema.parse(JSON.parse(json)).state),
        true,
      ),
  };

  registeredStores.push(store);
  useStore.subscribe(() => {
    if (!areStoresLoaded()) return;
    unsavedStores.add(store);
    void saveStores();
  });
  return useStore;
}

/** Loads every store and returns whether all succeeded. Nothing is written until `loadState` is set to "loaded". */
export async function loadStores(): Promise<boolean> {
  unsavedStores.clear();
  unreadableStores.clear();
  await Promise.all(
    registeredStores.map(async (store) => {
      try {
        store.restore(await AsyncStorage.getItem(store.key));
      } catch {
        unreadableStores.add(store);
      }
    }),
  );
  return unreadableStores.size === 0;
}

export async function isFirstLaunch(): Promise<boolean> {
  const storedKeys = await AsyncStorage.getAllKeys();
  return !registeredStores.some(({ key }) => storedKeys.includes(key));
}

/** Deletes the stores that the last `loadStores` could not read, and keeps the others. */
export async function deleteUnreadableStores(): Promise<void> {
  await Promise.all([...unreadableStores].map((store) => AsyncStorage.removeItem(store.key)));
}

export function resetStores(): void {
  registeredStores.forEach((store) => store.restore(null));
}
