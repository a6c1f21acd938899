import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../test/interactions";
import { resumeApp } from "../../../test/renderApp";
import { FIRE_AT, renderWithAlarm } from "../../../test/renderWithAlarm";

it("covers the app when the alarm is due", async () => {
  await renderWithAlarm();

  await resumeApp(FIRE_AT);

  expect(screen.getByText("Van in 60 minutes")).toBeOnTheScreen();
  expect(screen.queryByRole("tab")).toBeNull();
});

it("reschedules by the snooze length", async () => {
  const { listAlarmTimes } = await renderWithAlarm();
  await resumeApp(FIRE_AT);

  await pressButton("Snooze 9 min · 3 left");

  await waitFor(() => expect(listAlarmTimes()).toEqual([expect.stringMatching(/^2027-02-10T12:39/)]));
});

it("disables the button after three snoozes, across restarts", async () => {
  const { restartApp } = await renderWithAlarm();

  for (const time of ["12:30", "12:40", "12:50"]) {
    await resumeApp(`2027-02-10T${time}:00Z`);
    await pressButton(/^Snooze/);
    await restartApp();
  }
  await resumeApp("2027-02-10T13:00:00Z");

  expect(await screen.findByRole("button", { name: "No snoozes left" })).toBeDisabled();
});

it("says when a snooze would ring after the van", async () => {
  await renderWithAlarm();

  await resumeApp("2027-02-10T13:25:00Z");

  expect(screen.getByText("Snooze 9 min · rings after the van")).toBeOnTheScreen();
});

it("stops the system's alarm when the user is up", async () => {
  const { listAlarmTimes } = await renderWithAlarm();
  await resumeApp(FIRE_AT);

  await pressButton("I'm up");

  await waitFor(() => expect(listAlarmTimes()).toEqual([]));
});

describe.each([
  ["without entitlement", (server) => (server.state.subscription.expiresAt = null), "Ready for every trip"],
  ["after a 401", (server) => (server.failures["*"] = "session_invalid"), "You're signed out"],
])("%s", (_description, revokeAccess, expectedText) => {
  async function renderLockedApp() {
    const app = await renderWithAlarm();
    revokeAccess(app.server);
    await resumeApp();
    await screen.findByText(expectedText);
    return app;
  }

  it("still rings", async () => {
    const { listAlarmTimes } = await renderLockedApp();

    await resumeApp(FIRE_AT);

    expect(screen.getByText("I'm up")).toBeOnTheScreen();
    expect(listAlarmTimes()).toEqual([FIRE_AT]);
  });

  it("can be cancelled", async () => {
    const { listAlarmTimes } = await renderLockedApp();
    await pressButton("Cancel alarm");

    await pressButton("Yes, cancel it");

    await waitFor(() => expect(listAlarmTimes()).toEqual([]));
  });
});
