import { screen, waitFor } from "@testing-library/react-native";

import { findButtonByContent, openTab, pressButton, pressControl } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp, writeStore } from "../../../test/renderApp";

async function renderSettings(options) {
  const app = await renderOnboardedApp(options);
  await openTab("Settings");
  return app;
}

it("shows the months earned and the progress toward the next", async () => {
  await renderSettings();

  expect(await findButtonByContent(/1 free month earned.*2 of 3 toward the next one/)).toBeOnTheScreen();
});

it("reschedules the pack reminder when its lead changes", async () => {
  const { devStore } = await renderSettings();
  await pressButton(/Pack reminder/);

  await pressControl("radio", "6 h");

  await waitFor(() => expect(devStore.getState().pendingReminders).toMatchObject([{ fireAt: "2027-02-09T06:05:00Z" }]));
});

it.each([
  [{ packLeadHours: 1 }, /Pack reminder/, "Decrease"],
  [{ packLeadHours: 48 }, /Pack reminder/, "Increase"],
  [{ wakeLeadMin: 15 }, /Wake alarm/, "Decrease"],
  [{ wakeLeadMin: 180 }, /Wake alarm/, "Increase"],
  [{ snoozeMin: 1 }, /Snooze/, "Decrease"],
  [{ snoozeMin: 30 }, /Snooze/, "Increase"],
])("stops at %j", async (profile, rowName, buttonName) => {
  await renderSettings({ profile });

  await pressButton(rowName);

  expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
});

it.each([
  ["°F", /68° \/ 68°/],
  ["12-hour", /7:05\sAM/],
])("applies %s to Trips at once", async (option, expectedText) => {
  await renderSettings();
  await pressButton(/Units/);
  await pressControl("radio", option);
  await pressButton("Done");

  await openTab("Trips");

  expect(await screen.findByRole("button", { name: expectedText })).toBeOnTheScreen();
});

it("deletes the watches when delay alerts are switched off", async () => {
  const { server, devStore } = await renderSettings();
  await waitFor(() => expect(server.listRequestBodies("PUT /delaywatch")).toHaveLength(1));

  await pressControl("switch", "Delay alerts");

  await waitFor(() =>
    expect(server.listRequestBodies("DELETE /delaywatch")).toEqual([{ pushToken: devStore.getState().pushToken }]),
  );
});

it("rings a test alarm", async () => {
  const { devStore } = await renderSettings();
  await pressButton("Test alarm");

  await resumeApp(devStore.getState().pendingAlarms[0].fireAt);

  expect(await screen.findByRole("button", { name: "I'm up" })).toBeOnTheScreen();
});

it("unblocks a crew ID", async () => {
  await writeStore("moderation", { hasAcceptedRules: true, blockedCrewIds: ["crew_otherpilot"], reportedIds: [] });
  await renderSettings();
  await pressButton("Blocked crew");

  await pressButton("Unblock crew_otherpilot");

  expect(screen.getByText("Nobody blocked")).toBeOnTheScreen();
});

it.each([
  ["Manage subscription", "Feb 1, 2027 – Mar 1, 2027"],
  ["What leaves your phone", "Never leaves this phone"],
  ["Credits", /GeoNames/],
  [/free month earned/, "Every three earn a month"],
])("opens %s", async (rowName, expectedText) => {
  await renderSettings();

  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
