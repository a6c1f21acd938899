import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { buildSchedule, DENVER, getLocalTimeMs } from "../support/schedules";

test("Alarm", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.openLayover("Denver");
  await phone.pressButton("Set your van time");
  await phone.enterText("Van time", "09:00");
  await captureScreen(phone, "alarm-sheet-refused");
  await phone.enterText("Van time", "06:30");
  await captureScreen(phone, "alarm-sheet");
  await phone.pressButton("Set alarm");
  await captureScreen(phone, "layover");
  await phone.setDevState({ notificationPermission: "denied" });
  await phone.resumeApp();
  await captureScreen(phone, "layover-notifications-denied");
  await phone.pressButton("Change alarm");
  await captureScreen(phone, "alarm-sheet-denied");
  await phone.pressButton("Cancel alarm");
  await captureScreen(phone, "alarm-cancel");
  await phone.restartApp({ notificationPermission: "granted", calendarEvents: buildSchedule("rerouted") });
  await captureScreen(phone, "trips-alarm-question");
  await phone.setCalendarEvents(buildSchedule("trip tomorrow"));

  await phone.advanceClockTo(getLocalTimeMs(2, "05:30", DENVER));
  await captureScreen(phone, "alarm-ringing");
  for (const time of ["05:40", "05:50", "06:00"]) {
    await phone.pressButton("Snooze");
    await phone.advanceClockTo(getLocalTimeMs(2, time, DENVER));
  }
  await captureScreen(phone, "alarm-no-snoozes");
});

test("Hotel and van", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.openLayover("Denver");
  await phone.pressButton("Edit hotel");
  await phone.enterText("Wi-Fi password", "tulip-4242");
  await phone.enterText("Gym hours", "05:00–22:00");
  await captureScreen(phone, "hotel-sheet");
  await phone.pressButton("Close");
  await captureScreen(phone, "hotel-sheet-discard");
  await phone.pressButton("Save");
  await captureScreen(phone, "layover-hotel", "The Larkspur Downtown");
  await captureScreen(phone, "layover-van-and-picks", "Updated by crew");
  await phone.pressButton("Share with crew");
  await captureScreen(phone, "hotel-share");
  await phone.pressButton("Share these details");
  await captureScreen(phone, "community-rules");
  await phone.pressButton("Agree and post");
  await phone.pressButton("Add instructions for your group");
  await phone.enterText("Where to catch the van", "Door 507, second island.");
  await phone.setDevState({ networkMode: "offline" });
  await phone.pressButton("Post instructions");
  await captureScreen(phone, "van-sheet-failed");
  await phone.restartApp({ networkMode: "online" });
  await phone.openLayover("San Diego");
  await captureScreen(phone, "layover-no-hotel", "Packing");
});

test("Layover without data", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.pressButton(/ATL · HND/);
  await phone.pressButton(/^Layover/i);
  await captureScreen(phone, "layover-beyond-forecast");

  for (const [networkMode, state] of [
    ["stalled", "loading"],
    ["offline", "offline"],
  ]) {
    await phone.deleteStoredData("query");
    await phone.restartApp({ networkMode });
    await captureScreen(phone, `trips-weather-${state}`);
    await phone.openLayover("Denver");
    await captureScreen(phone, `layover-${state}`);
    await captureScreen(phone, `layover-crew-content-${state}`, "The Larkspur Downtown");
  }
});
