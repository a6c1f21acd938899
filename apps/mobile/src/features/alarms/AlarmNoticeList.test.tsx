import { screen, waitFor } from "@testing-library/react-native";

import { buildTripEvents } from "../../../dev/buildTripEvents";
import { pressButton } from "../../../test/interactions";
import { resumeApp } from "../../../test/renderApp";
import { FIRE_AT, renderWithAlarm } from "../../../test/renderWithAlarm";
import { buildSampleTripEvents } from "../../../test/sampleTrip";

async function renderAfterChange(calendarEvents) {
  const app = await renderWithAlarm();
  app.devStore.setState({ calendarEvents });
  await resumeApp();
  return app;
}

it("moves the alarm for an earlier report and says so", async () => {
  const { listAlarmTimes } = await renderAfterChange(buildSampleTripEvents({ denverDelayMinutes: -40 }));

  expect(await screen.findByText(/Your alarm moved to Wed 04:50/)).toBeOnTheScreen();
  expect(listAlarmTimes()).toEqual(["2027-02-10T11:50:00Z"]);
});

it.each([
  ["a later report", buildSampleTripEvents({ denverDelayMinutes: 120 }), "Report in Denver is later"],
  ["a dropped next leg", buildSampleTripEvents().slice(0, 2), "Keep your Denver alarm?"],
  ["an empty calendar", [], "Keep your Denver alarm?"],
])("keeps the alarm and asks after %s", async (_description, calendarEvents, expectedTitle) => {
  const { listAlarmTimes } = await renderAfterChange(calendarEvents);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(listAlarmTimes()).toEqual([FIRE_AT]);
});

it("moves the alarm later when the user agrees", async () => {
  const { listAlarmTimes } = await renderAfterChange(buildSampleTripEvents({ denverDelayMinutes: 120 }));

  await pressButton("Move to 07:30");

  await waitFor(() => expect(listAlarmTimes()).toEqual(["2027-02-10T14:30:00Z"]));
});

it("lists a kept alarm whose layover is gone", async () => {
  await renderAfterChange([]);

  await pressButton("Keep alarm");

  expect(screen.getByText("Alarm at 05:30")).toBeOnTheScreen();
});

it("asks again when a layover that returned is removed a second time", async () => {
  const { devStore } = await renderAfterChange([]);
  await pressButton("Keep alarm");

  for (const calendarEvents of [buildSampleTripEvents(), []]) {
    devStore.setState({ calendarEvents });
    await resumeApp();
  }

  expect(await screen.findByText("Keep your Denver alarm?")).toBeOnTheScreen();
});

it("warns about a duty that is added inside the layover, before the alarm", async () => {
  const addedEvents = buildTripEvents(
    [
      ["DL7", "DEN-COS", 30, 40],
      ["DL8", "COS-DEN", 30, 40],
    ],
    Date.parse("2027-02-10T03:30:00Z"),
  );

  const { listAlarmTimes } = await renderAfterChange([...buildSampleTripEvents(), ...addedEvents]);

  expect(await screen.findByText(/You now also report Tue 20:30, and no alarm is set/)).toBeOnTheScreen();
  expect(listAlarmTimes()).toEqual([FIRE_AT]);
});
