import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { buildSchedule } from "../support/schedules";

test("Briefing", async ({ launchOnboardedPhone, api }) => {
  const phone = await launchOnboardedPhone({ calendarEvents: buildSchedule("before report") });
  await phone.openTab("Briefing");
  await captureScreen(phone, "briefing");
  await api.setDelayFeed([
    {
      airport: "ORD",
      type: "ground_stop",
      reason: "low ceilings",
      endAt: new Date(Date.now() + 7_200_000),
      averageDelayMinutes: null,
    },
  ]);
  await phone.resumeApp();
  await phone.getText("Ground stop at ORD").waitFor();
  await captureScreen(phone, "briefing-ground-stop");
  await phone.setDevState({ networkMode: "offline" });
  await phone.page.clock.fastForward("02:00:00");
  await captureScreen(phone, "briefing-stale");
});

test.describe(() => {
  test.use({ weather: { lowC: -3, highC: -1, weatherCode: 67, gustKt: 34, visibilityM: 900 } });

  test("Briefing with hazards, abroad", async ({ launchOnboardedPhone }) => {
    const phone = await launchOnboardedPhone({ calendarEvents: buildSchedule("in Tokyo") });
    await phone.openTab("Briefing");
    await captureScreen(phone, "briefing-hazards");
  });
});

test("Tabs without data", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone({ calendarEvents: [] });
  for (const tabName of ["Briefing", "Picks", "Chat"]) {
    await phone.openTab(tabName);
    await captureScreen(phone, `${tabName.toLowerCase()}-no-trips`);
  }

  for (const [networkMode, state] of [
    ["stalled", "loading"],
    ["offline", "offline"],
  ]) {
    await phone.restartApp({ networkMode, calendarEvents: buildSchedule("trip tomorrow") });
    for (const tabName of ["Briefing", "Picks", "Settings"]) {
      await phone.openTab(tabName);
      await captureScreen(phone, `${tabName.toLowerCase()}-${state}`);
    }
    await phone.pressButton("Manage subscription");
    await captureScreen(phone, `subscription-${state}`);
    await phone.pressButton("Back");
    await phone.openFirstRoom();
    await captureScreen(phone, `room-${state}`);
  }
});

test("Settings", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.openTab("Settings");
  await captureScreen(phone, "settings");
  await captureScreen(phone, "settings-account", /^Account$/);

  for (const rowTitle of [
    "0 free months earned",
    "Airline and role",
    "Home base",
    "Calendar",
    "Wake alarm",
    "Units",
    "Manage subscription",
    "Blocked crew",
    "Sign out",
    "Delete account",
    "What leaves your phone",
    "Credits",
  ]) {
    await phone.pressButton(rowTitle);
    await captureScreen(phone, `settings-${rowTitle.toLowerCase().replaceAll(" ", "-")}`);
    await phone.pressButton(/^(Close|Back)$/);
  }
});
