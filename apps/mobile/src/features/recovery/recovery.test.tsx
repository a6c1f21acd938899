import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { openTab, pressButton, pressControl } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";
import { FIRE_AT, renderWithAlarm } from "../../../test/renderWithAlarm";

async function launchWithStoredValue(key, value) {
  const app = await renderWithAlarm();
  await screen.unmountAsync();
  const originalValue = await AsyncStorage.getItem(key);
  await AsyncStorage.setItem(key, value);
  await app.launchApp();
  await screen.findByText("Couldn't open your saved data");
  return { ...app, originalValue };
}

describe("a store that fails to load", () => {
  it.each(['{"version":1,"sta', '{"version":1,"state":{"alarms":7}}', '{"version":2,"state":{}}'])(
    "is left intact when it holds %s",
    async (value) => {
      await launchWithStoredValue("store.alarms", value);

      await resumeApp();

      expect(await AsyncStorage.getItem("store.alarms")).toBe(value);
    },
  );

  it("cancels no alarm", async () => {
    const { listAlarmTimes } = await launchWithStoredValue("store.alarms", "{");

    await resumeApp();

    expect(listAlarmTimes()).toEqual([FIRE_AT]);
  });

  it("opens on Try again once it is readable", async () => {
    const { originalValue } = await launchWithStoredValue("store.schedule", "{");
    await AsyncStorage.setItem("store.schedule", originalValue);

    await pressButton("Try again");

    expect(await screen.findByText("Feb 9 – 11")).toBeOnTheScreen();
  });

  it("keeps Wi-Fi passwords when the profile is reset", async () => {
    const { devStore } = await launchWithStoredValue("store.profile", "{");
    devStore.setState({ secrets: { "wifi.a": "tulip 42" } });
    await pressButton("Reset saved data");

    await pressButton("Reset");

    await screen.findByText("Your airline");
    expect(devStore.getState().secrets).toEqual({ "wifi.a": "tulip 42" });
  });

  it("is the only one that a reset deletes", async () => {
    const { listAlarmTimes } = await launchWithStoredValue("store.packing", "{");
    await pressButton("Reset saved data");

    await pressButton("Reset");

    await screen.findByText("Feb 9 – 11");
    expect(listAlarmTimes()).toEqual([FIRE_AT]);
  });
});

it("reports a failed write, then repeats it at the next sync", async () => {
  await renderOnboardedApp({ dev: { networkMode: "offline" } });
  await pressButton(/Pack for this trip/);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Disk full"));
  await pressControl("checkbox", /Charger/);
  await screen.findByText("Your last change isn't saved");

  await resumeApp();

  await waitFor(async () => expect(await AsyncStorage.getItem("store.packing")).toContain("charger"));
});

it("recovers from a render error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  await renderOnboardedApp({ server: { delayPrograms: [null] } });
  await openTab("Briefing");

  await pressButton("Reopen Nightstop");

  consoleError.mockRestore();
  expect(await screen.findByText("Feb 9 – 11")).toBeOnTheScreen();
});
