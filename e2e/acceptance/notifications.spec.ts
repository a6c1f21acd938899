import { toIsoString } from "../../apps/mobile/src/time/instant";
import { expect, test } from "../support/fixtures";
import { buildOvernightTripEvents, DENVER, getLocalTimeMs, NEW_YORK } from "../support/schedules";

test.use({ weather: { lowC: 10, highC: 18 } });

test("a report at 06:00 tomorrow gives one pack reminder at 18:00 today with high, low and items", async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ calendarEvents: buildOvernightTripEvents() });
  await phone.page.clock.setSystemTime(getLocalTimeMs(0, "12:00", NEW_YORK));
  await phone.completeOnboarding();

  await phone.pressButton("Turn on notifications");

  await expect
    .poll(async () => (await phone.getDevState()).pendingReminders)
    .toMatchObject([
      {
        fireAt: toIsoString(getLocalTimeMs(0, "18:00", NEW_YORK)),
        body: "Denver: high 64°F, low 50°F. Bring: sweater, charger.",
      },
    ]);
});

test("an alarm 45 minutes before a 07:00 van rings at 06:15 and snoozes three times", async ({
  launchOnboardedPhone,
}) => {
  const phone = await launchOnboardedPhone({ calendarEvents: buildOvernightTripEvents() });
  await phone.openTab("Settings");
  for (const [setting, value] of [
    ["Wake alarm", "45 min"],
    ["Snooze", "10 min"],
  ]) {
    await phone.pressButton(setting);
    await phone.getControl("radio", value).click();
    await phone.pressButton("Done");
  }
  await phone.openTab("Trips");
  await phone.openLayover("Denver");
  await phone.setVanTime("07:00");

  for (const time of ["06:15", "06:25", "06:35", "06:45"]) {
    const fireTimeMs = getLocalTimeMs(2, time, DENVER);
    await expect
      .poll(async () => (await phone.getDevState()).pendingAlarms)
      .toMatchObject([{ fireAt: toIsoString(fireTimeMs) }]);
    await phone.page.clock.setFixedTime(fireTimeMs);
    await phone.resumeApp();
    await expect(phone.getControl("alertdialog", "Alarm")).toContainText(time);
    if (time !== "06:45") await phone.pressButton("Snooze 10 min");
  }

  await expect(phone.getControl("button", "No snoozes left")).toBeDisabled();
});
