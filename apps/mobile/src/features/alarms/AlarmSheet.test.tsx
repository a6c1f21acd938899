import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { enterText, openLayover, openSampleTrip, pressButton, setDenverAlarm } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";
import { buildSampleTripEvents } from "../../../test/sampleTrip";

async function renderAlarmSheet(options) {
  const app = await renderOnboardedApp(options);
  await openLayover("Denver");
  await pressButton("Set your van time");
  return app;
}

it("schedules the alarm in the layover's zone", async () => {
  const { listAlarmTimes } = await renderOnboardedApp();

  await setDenverAlarm("06:30");

  await waitFor(() => expect(listAlarmTimes()).toEqual(["2027-02-10T12:30:00Z"]));
});

it("shows when a set alarm rings", async () => {
  await renderOnboardedApp();
  await setDenverAlarm("06:30");

  await resumeApp("2027-02-10T05:18:00Z");

  expect(screen.getByText("Alarm set · rings in 7h 12m")).toBeOnTheScreen();
});

it("shows the bedtime for eight hours of sleep", async () => {
  await renderOnboardedApp();

  await setDenverAlarm("06:30");

  expect(screen.getByText("In bed by 21:30 for eight hours.")).toBeOnTheScreen();
});

it("refuses a time that has passed, with the reason", async () => {
  await renderAlarmSheet({ now: "2027-02-10T13:00:00Z" });

  await enterText("Van time", "06:30");

  expect(screen.getByText(/It would ring at 05:30, which has already passed/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Set alarm" })).toBeDisabled();
});

it("warns about a van in the evening before report", async () => {
  await renderAlarmSheet();

  await enterText("Van time", "6:30 pm");

  expect(screen.getByText("18:30 on Tue, Feb 9 is 12h 45m before report.")).toBeOnTheScreen();
});

it("mentions the silent switch only on iOS", async () => {
  await renderAlarmSheet();

  expect(screen.queryByText(/The silent switch mutes this alarm/) !== null).toBe(Platform.OS === "ios");
});

it("cancels the alarm after asking", async () => {
  const { listAlarmTimes } = await renderOnboardedApp();
  await setDenverAlarm();
  await pressButton("Change alarm");
  await pressButton("Cancel alarm");

  await pressButton("Yes, cancel it");

  await waitFor(() => expect(listAlarmTimes()).toEqual([]));
});

it("sets an alarm before a trip's first report", async () => {
  const { listAlarmTimes } = await renderOnboardedApp();
  await openSampleTrip();
  await pressButton("Set a wake alarm");
  await enterText("Time to leave", "06:00");

  await pressButton("Set alarm");

  await waitFor(() => expect(listAlarmTimes()).toEqual(["2027-02-09T10:00:00Z"]));
});

it("sets an alarm when a reroute ends the trip away from home", async () => {
  const { listAlarmTimes } = await renderOnboardedApp({
    now: "2027-02-10T02:00:00Z",
    dev: { calendarEvents: buildSampleTripEvents().slice(0, 2) },
  });
  await pressButton("Set your van time");
  await enterText("Van time", "09:00");

  await pressButton("Set alarm");

  await waitFor(() => expect(listAlarmTimes()).toEqual(["2027-02-10T15:00:00Z"]));
});

describe.each([
  [{ notificationPermission: "denied" }, "Open Settings", "app settings"],
  [{ isAlarmAllowed: false }, "Allow alarms", "alarm settings"],
])("with %j", (devState, buttonLabel, expectedSystemScreen) => {
  it("cannot set an alarm", async () => {
    await renderAlarmSheet({ dev: devState });

    expect(screen.getByRole("button", { name: "Set alarm" })).toBeDisabled();
  });

  it("leads to the right system screen", async () => {
    const { devStore } = await renderAlarmSheet({ dev: devState });

    await pressButton(buttonLabel);

    expect(devStore.getState().openedSystemScreen).toBe(expectedSystemScreen);
  });

  it("stops showing an existing alarm as set", async () => {
    const { devStore } = await renderOnboardedApp();
    await setDenverAlarm();
    devStore.setState(devState);

    await resumeApp();

    expect(await screen.findByText("Alarm can't ring")).toBeOnTheScreen();
  });
});

it("says when the system refuses the alarm", async () => {
  await renderOnboardedApp({ dev: { isSchedulingFailing: true } });

  await setDenverAlarm();

  expect(await screen.findByText("This phone refused your alarm")).toBeOnTheScreen();
});
