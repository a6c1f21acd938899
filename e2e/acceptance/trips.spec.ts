import { expect, test } from "../support/fixtures";
import { buildOvernightTripEvents } from "../support/schedules";

test("denying calendar access shows a message, a settings button and no trips", async ({ launchPhone }) => {
  const phone = await launchPhone({ promptResponse: "denied" });

  await phone.requestCalendarAccess();

  await expect(phone.getText("Calendar access is off")).toBeVisible();
  await expect(phone.getControl("button", "Open Settings")).toBeVisible();
  await phone.pressButton("Not now");
  await expect(phone.getControl("button", "Connect calendar")).toBeVisible();
  await expect(phone.getText(/ATL · /)).toHaveCount(0);
});

test("two legs with an overnight gap give one trip with one layover", async ({ launchPhone }) => {
  const phone = await launchPhone({ calendarEvents: buildOvernightTripEvents() });

  await phone.completeOnboarding();

  await expect(phone.getText(/ATL · /)).toHaveText(["ATL · DEN · ATL"]);
  await phone.openNextTrip();
  await expect(phone.getControl("button", /^Layover/i)).toHaveText([/Denver/]);
});

test.describe(() => {
  test.use({ weather: { lowC: 10, highC: 18 } });

  test("a layover from 10 °C to 18 °C packs a sweater and no shorts", async ({ launchPhone }) => {
    const phone = await launchPhone({ calendarEvents: buildOvernightTripEvents() });
    await phone.completeOnboarding();

    await phone.openLayover("Denver");

    await expect(phone.page.getByRole("checkbox")).toHaveText([/Sweater/, /Charger/]);
  });
});
