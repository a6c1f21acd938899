import AsyncStorage from "@react-native-async-storage/async-storage";

import storesVersion1 from "../../test/fixtures/storesVersion1.json";
import { useAlarmStore } from "../features/alarms/alarmStore";
import { useOutboxStore } from "../features/chat/outboxStore";
import { useHotelStore } from "../features/hotels/hotelStore";
import { usePackingStore } from "../features/packing/packingStore";
import { useProfile } from "../features/profile/profileStore";
import { useScheduleStore } from "../features/schedule/scheduleStore";
import { loadStores } from "./persistedStore";
// Importing the app registers every store.
import "../App";

beforeEach(() =>
  AsyncStorage.multiSet(Object.entries(storesVersion1).map(([key, value]) => [key, JSON.stringify(value)])),
);

it("loads every store that version 1 wrote", async () => {
  expect(await loadStores()).toBe(true);
});

it.each([
  ["profile", useProfile],
  ["schedule", useScheduleStore],
  ["packing", usePackingStore],
  ["alarms", useAlarmStore],
  ["hotels", useHotelStore],
  ["outbox", useOutboxStore],
])("keeps every field of the version 1 %s store", async (name, store) => {
  await loadStores();

  expect(store.getState()).toMatchObject(storesVersion1[`store.${name}`].state);
});
