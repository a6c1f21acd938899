import { buildTripEvents } from "../../apps/mobile/dev/buildTripEvents";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { buildSchedule, getLocalTimeMs, NEW_YORK } from "../support/schedules";

test("Trips", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone({ notificationPermission: "undetermined" });
  await captureScreen(phone, "trips-prompts", "Get your wake-up call");
  await phone.pressButton("Turn on notifications");
  await phone.pressButton("Yes");
  await phone.restartApp();
  await captureScreen(phone, "trips");
  await captureScreen(phone, "trips-later", "1 event not recognized");
  await phone.pressButton("1 event not recognized");
  await captureScreen(phone, "trips-unrecognized");
  await phone.restartApp({ calendarEvents: buildSchedule("rerouted") });
  await captureScreen(phone, "trips-changed");
  await phone.pressButton("Dismiss");
  await phone.restartApp({ calendarMode: "deleted" });
  await captureScreen(phone, "trips-calendar-deleted");
});

test("The top card's phases", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.pressButton("Yes");
  for (const name of ["empty", "before report", "in flight", "just home", "in Tokyo", "on layover"]) {
    await phone.deleteStoredData("store.schedule");
    await phone.restartApp({ calendarEvents: buildSchedule(name) });
    await captureScreen(phone, `trips-${name.toLowerCase().replace(" ", "-")}`);
  }
  await phone.pressButton("Set your van time");
  await phone.pressButton("Set alarm");
  await captureScreen(phone, "trips-van-countdown");
  await phone.deleteStoredData("store.schedule", "store.alarms");
  await phone.restartApp({ calendarMode: "stalled" });
  await captureScreen(phone, "trips-loading");
});

test("Trip detail and packing", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.openNextTrip();
  await captureScreen(phone, "trip");
  await captureScreen(phone, "trip-layovers", /^Layover · 19h/);
  await phone.pressButton("Pack for this trip");
  await phone.pressButton("Add your own items");
  await phone.enterText("New item", "Noise-cancelling headset and spare cable");
  await phone.pressButton("Add item");
  await captureScreen(phone, "packing-own-items");
  await phone.pressButton("Close");
  await phone.getControl("checkbox", "Charger").click();
  await captureScreen(phone, "packing");
  await phone.setCalendarEvents([]);
  await captureScreen(phone, "trip-removed");
});

test("Long names on a 12-hour clock, in a trip that ends away from home", async ({ launchOnboardedPhone }) => {
  const legs = [
    ["D DL8812", "ATL-LPA", 90, 520, "Gran Hotel Residencia del Atlántico Conference Resort & Thalasso Spa"],
    ["DL8813", "LPA-BLR", 2400, 700],
  ];
  const phone = await launchOnboardedPhone({
    calendarEvents: buildTripEvents(legs, getLocalTimeMs(1, "22:15", NEW_YORK)),
  });
  await phone.openTab("Settings");
  await phone.pressButton("Clock");
  await phone.getControl("radio", "12-hour").click();
  await phone.restartApp();
  await captureScreen(phone, "trips-long-text");
  await phone.openNextTrip();
  await captureScreen(phone, "trip-long-text", "Set a wake alarm");
  await phone.pressButton(/^Layover/i);
  await phone.pressButton("Set your van time");
  await phone.pressButton("Set alarm");
  await captureScreen(phone, "layover-long-text");
  await captureScreen(phone, "layover-no-crew-content", /^Gran Hotel/);
  await phone.pressButton("I live here");
  await captureScreen(phone, "layover-live-here");
});
