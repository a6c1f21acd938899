import { expect, test } from "../support/fixtures";

test("without entitlement every tab shows the Paywall, and the trial unlocks them", async ({
  launchOnboardedPhone,
  api,
}) => {
  const phone = await launchOnboardedPhone();
  await api.pool.query("DELETE FROM subscription_periods; UPDATE accounts SET trial_used = false");
  await phone.resumeApp();

  for (const tabName of ["Trips", "Briefing", "Picks", "Chat", "Settings"]) {
    await phone.openTab(tabName);
    await expect(phone.getControl("heading", "Ready for every trip")).toBeVisible();
  }
  await phone.pressButton("Start free month");

  await expect(phone.getControl("heading", "Settings")).toBeVisible();
});
