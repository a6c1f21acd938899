import AsyncStorage from "@react-native-async-storage/async-storage";

import { createQueryStorage } from "./queryStorage";

const LARGE_VALUE = "x".repeat(900_000);

beforeEach(() => AsyncStorage.clear());

it("evicts the least recently written value past 3 MB", async () => {
  const storage = createQueryStorage();

  for (const name of ["a", "b", "c", "a", "d"]) await storage.setItem(`query-${name}`, LARGE_VALUE);

  expect(await AsyncStorage.getAllKeys()).toEqual(["query-a", "query-c", "query-d"]);
});

it("counts the values of an earlier launch", async () => {
  for (const name of ["a", "b", "c"]) await AsyncStorage.setItem(`query-${name}`, LARGE_VALUE);
  const storage = createQueryStorage();
  await storage.entries();

  await storage.setItem("query-d", LARGE_VALUE);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
});

it("leaves the user's stores when it is cleared", async () => {
  await AsyncStorage.multiSet([
    ["store.profile", "{}"],
    ["query-a", "{}"],
  ]);

  await createQueryStorage().clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(["store.profile"]);
});
