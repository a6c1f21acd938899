import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native";

import { setNow, START_TIME } from "./clock";
import { stopInMemoryServers } from "./inMemoryServer";

configure({ asyncUtilTimeout: 15_000 });

// Requests to the in-memory server settle outside `act`. Any other console error fails the test.
const consoleErrors = [];
console.error = (...values) => {
  if (!/not wrapped in act|support act/.test(String(values[0]))) consoleErrors.push(values);
};

beforeEach(async () => {
  setNow(START_TIME);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  await stopInMemoryServers();
  expect(consoleErrors.splice(0)).toEqual([]);
});
