import { formatClockTime } from "../../apps/mobile/src/format/formatter";
import { expect, test } from "../support/fixtures";
import { buildSchedule, NEW_YORK } from "../support/schedules";

test("offline with a cache two hours old, Briefing shows the stored conditions and their time", async ({
  launchOnboardedPhone,
  api,
}) => {
  const phone = await launchOnboardedPhone();
  await phone.openTab("Briefing");
  await expect(phone.getText(/^Now: /)).toHaveCount(3);
  const { rows } = await api.pool.query("SELECT fetched_at FROM forecasts WHERE airport = 'ATL'");

  await phone.page.context().setOffline(true);
  await phone.page.clock.fastForward("02:00:00");

  await expect(phone.getText(/^As of /).first()).toContainText(
    `As of ${formatClockTime(rows[0].fetched_at.getTime(), NEW_YORK, true)}`,
  );
  await expect(phone.getText(/°F at your 08:05 departure/)).toBeVisible();
});

test("a ground stop inside the duty window sends one push, and an identical feed sends none", async ({
  launchOnboardedPhone,
  api,
}) => {
  const groundStop = {
    airport: "ORD",
    type: "ground_stop",
    reason: "low ceilings",
    endAt: null,
    averageDelayMinutes: null,
  };
  const phone = await launchOnboardedPhone({ calendarEvents: buildSchedule("in flight") });
  await expect.poll(async () => (await api.pool.query("SELECT FROM delay_watches")).rowCount).toBeGreaterThan(0);

  await api.setDelayFeed([groundStop]);
  await api.setDelayFeed([groundStop]);

  await phone.pressButton("Open notification");
  await expect(phone.page.getByRole("alert")).toContainText("Ground stop at ORD");
  const response = await fetch(`${api.url}/dev/pushes?pushToken=${(await phone.getDevState()).pushToken}`);
  expect((await response.json()).pushes).toHaveLength(1);
});
