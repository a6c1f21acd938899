import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItem: (key, value) => mockKeychain.set(key, value),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

it("writes values that background tasks can read and that stay on this device", async () => {
  await secureStorage.setItem("sessionToken", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "secret", {
    keychainAccessible: "after-first-unlock",
  });
});

it("clears every value, including those written concurrently", async () => {
  await Promise.all([secureStorage.setItem("wifi.a", "1"), secureStorage.setItem("wifi.b", "2")]);

  await secureStorage.clear();

  expect([...mockKeychain]).toEqual([]);
});
