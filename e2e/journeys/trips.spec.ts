import { readFileSync } from "node:fs";
import path from "node:path";

import { buildTripEvents } from "../../apps/mobile/dev/buildTripEvents";
import { formatInZone } from "../../apps/mobile/src/format/dates";
import { addMillis, DAY_MS, HOUR_MS } from "../../apps/mobile/src/time/instant";
import { expect, test } from "../support/fixtures";
import { buildSchedule, getLocalTimeMs, NEW_YORK } from "../support/schedules";

/** Returns the MiCrew fixture's events, moved from February 2027 so that the trip starts in two days. */
function readMovedMiCrewEvents() {
  const { events } = JSON.parse(
    readFileSync(path.join(__dirname, "../../apps/mobile/test/fixtures/calendars/micrew-leg.json"), "utf8"),
  );
  const offsetMs = (Math.floor(Date.now() / DAY_MS) + 2) * DAY_MS - Date.parse("2027-02-03");
  const moveDate = (_match, day) => formatInZone(Date.parse(`2027-02-${day}`) + offsetMs, "UTC", "ddLLL").toUpperCase();

  return events.map((event) => ({
    ...event,
    startDate: addMillis(event.startDate, offsetMs),
    endDate: addMillis(event.endDate, offsetMs),
    notes: event.notes.replace(/(\d\d)FEB/g, moveDate),
  }));
}

async function advanceToAlarm(phone) {
  await expect.poll(async () => (await phone.getDevState()).pendingAlarms).toHaveLength(1);
  await phone.advanceClockTo(Date.parse((await phone.getDevState()).pendingAlarms[0].fireAt));
}

test.describe(() => {
  test.use({ weather: { lowC: 2, highC: 9 } });

  test("a MiCrew rotation shows its Denver and Nashville layovers with forecasts and packing", async ({
    launchOnboardedPhone,
  }) => {
    const phone = await launchOnboardedPhone({ calendarEvents: readMovedMiCrewEvents() });

    await phone.openNextTrip();

    await expect(phone.getControl("button", /^Layover/i)).toHaveText([
      /Denver.*48° \/ 36°.*CoatGlovesSweaterCharger.*Juniper Flats Lodge/,
      /Nashville.*48° \/ 36°.*CoatGlovesSweaterCharger.*The Copper Wren/,
    ]);
  });

  test("a restart with the API stopped shows stored trips and forecasts", async ({ launchOnboardedPhone, api }) => {
    const phone = await launchOnboardedPhone({ calendarEvents: readMovedMiCrewEvents() });
    await expect(phone.getText("48° / 36°")).toHaveCount(2);

    await api.killProcess();
    await phone.page.reload();

    await expect(phone.getText("48° / 36°")).toHaveCount(2);
  });
});

test("a reroute on a four-day trip over three zones moves the alarm and keeps the packing", async ({
  launchOnboardedPhone,
}) => {
  const reportMs = getLocalTimeMs(1, "09:00", NEW_YORK);
  const firstLeg = ["DL10", "ATL-MSP", 60, 150];
  const phone = await launchOnboardedPhone({
    calendarEvents: buildTripEvents(
      [firstLeg, ["DL11", "MSP-SEA", 1320, 220], ["DL12", "SEA-LAX", 1200, 170], ["DL13", "LAX-ATL", 1200, 260]],
      reportMs,
    ),
  });
  await phone.openLayover("Minneapolis");
  await phone.getControl("checkbox", "Charger").click();
  await phone.setVanTime("08:00");
  await phone.page.reload();

  await phone.setCalendarEvents(
    buildTripEvents(
      [firstLeg, ["DL21", "MSP-SLC", 1260, 170], ["DL22", "SLC-LAX", 1300, 110], ["DL13", "LAX-ATL", 1270, 260]],
      reportMs,
    ),
  );

  await expect(phone.getText(/Your alarm moved to \w+ 06:00, for a 07:00 van/)).toBeVisible();
  await expect(phone.getText("New layover in Salt Lake City")).toBeVisible();
  await expect(phone.getText(/^1 of \d packed/)).toBeVisible();
});

test("50 hours in Tokyo work with no signal, through to the alarm", async ({ launchOnboardedPhone, api }) => {
  const phone = await launchOnboardedPhone({ calendarEvents: buildSchedule("in Tokyo") });
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage).filter((key) => /tokyo|HND/.test(key))))
    .toHaveLength(6);
  await api.killProcess();
  await phone.advanceClockTo(Date.now() + 30 * HOUR_MS);
  await phone.page.reload();

  await phone.openLayover("Tokyo");
  await expect(phone.getText(/^Forecast as of/)).toBeVisible();
  await expect(phone.getText("Delta · Pilot")).toBeVisible();
  await expect(phone.getText(/^See all \d+/)).toBeVisible();
  await phone.pressButton("Set your van time");
  await phone.pressButton("Set alarm");
  await advanceToAlarm(phone);

  await expect(phone.getText("Van in 60 minutes")).toBeVisible();
});

test("a subscription that lapses mid-trip leaves the alarm ringing", async ({ launchOnboardedPhone, api }) => {
  const phone = await launchOnboardedPhone({ calendarEvents: buildSchedule("on layover") });
  await phone.pressButton("Set your van time");
  await phone.pressButton("Set alarm");

  await api.pool.query("UPDATE subscription_periods SET end_at = now() WHERE kind = 'trial'");
  await phone.resumeApp();
  await expect(phone.getText(/Your free month is used/)).toBeVisible();
  await advanceToAlarm(phone);

  await expect(phone.getControl("button", "I'm up")).toBeVisible();
});

test("a reinstall keeps the subscription and gets a new crew ID", async ({
  launchOnboardedPhone,
  launchPhone,
  api,
}) => {
  const { secrets } = await (await launchOnboardedPhone()).getDevState();
  const reinstalled = await launchPhone({ secrets });

  await reinstalled.signIn();

  await expect(reinstalled.getText("Connect your schedule")).toBeVisible();
  expect((await api.pool.query("SELECT DISTINCT crew_id FROM sessions")).rowCount).toBe(2);
});
