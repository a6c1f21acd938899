import { expect, it } from "vitest";

import { createTestApp, DAY_MS, pool } from "../../../test/testApp.ts";

const TRIAL_END = "2027-03-09T12:00:00.000Z";

function insertPaidPeriod(startAt, endAt) {
  return pool.query(
    "INSERT INTO subscription_periods (account_id, kind, start_at, end_at) SELECT id, 'paid', $1, $2 FROM accounts",
    [startAt, endAt],
  );
}

it("offers a new account the trial at the configured price", async () => {
  const { createTestAccount } = await createTestApp({ environment: { MONTHLY_PRICE: "€3.49" } });
  const account = await createTestAccount();

  const response = await account.sendRequest("GET", "/subscription");

  expect(response.json()).toEqual({ monthlyPrice: "€3.49", isTrialEligible: true, expiresAt: null, periods: [] });
});

it("starts a trial of one month", async () => {
  const { createTestAccount } = await createTestApp();
  const account = await createTestAccount();

  const response = await account.sendRequest("POST", "/subscription/trial");

  expect(response.json()).toMatchObject({ isTrialEligible: false, expiresAt: TRIAL_END });
});

it("starts one trial for concurrent requests", async () => {
  const { createTestAccount } = await createTestApp();
  const account = await createTestAccount();

  await Promise.all([1, 2, 3].map(() => account.sendRequest("POST", "/subscription/trial")));

  expect((await account.sendRequest("GET", "/subscription")).json().periods).toHaveLength(1);
});

it("refuses a second trial after a reinstall", async () => {
  const { createTestAccount, clock } = await createTestApp();
  const account = await createTestAccount();
  await account.sendRequest("POST", "/subscription/trial");
  clock.advanceBy(40 * DAY_MS);
  const reinstalled = await createTestAccount({ subject: account.subject });

  const response = await reinstalled.sendRequest("POST", "/subscription/trial");

  expect([response.statusCode, response.json().code]).toEqual([409, "trial_used"]);
});

it.each([
  ["extends the entitlement through an adjacent period", TRIAL_END, "2027-04-09T12:00:00.000Z"],
  ["ends the entitlement at a gap between periods", "2027-03-10T12:00:00.000Z", TRIAL_END],
])("%s", async (_description, paidStartAt, expectedExpiresAt) => {
  const { createTestAccount } = await createTestApp();
  const account = await createTestAccount();
  await account.sendRequest("POST", "/subscription/trial");
  await insertPaidPeriod(paidStartAt, "2027-04-09T12:00:00.000Z");

  const response = await account.sendRequest("GET", "/subscription");

  expect(response.json().expiresAt).toBe(expectedExpiresAt);
});
