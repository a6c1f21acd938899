import { describe, expect, it } from "vitest";

import { listPicks, postPick, putHotel, putVan } from "../../../test/posts.ts";
import { createTestApp, DAY_MS, pool } from "../../../test/testApp.ts";
import { grantRewards } from "./grantRewards.ts";

const WEEK_MS = 7 * DAY_MS;

async function createRewardTestApp(pickCount) {
  const { app, clock, dependencies, createTestAccount } = await createTestApp();
  const author = await createTestAccount();
  await Promise.all(Array.from({ length: pickCount }, (_, index) => postPick(author, { name: `Place ${index}` })));

  return {
    author,
    createTestAccount,
    getRewards: async (account = author) => (await account.sendRequest("GET", "/rewards")).json(),
    getExpiry: async () => (await author.sendRequest("GET", "/subscription")).json().expiresAt,
    runJobAfter(elapsedMs) {
      clock.advanceBy(elapsedMs);
      return grantRewards(dependencies, { log: app.log });
    },
  };
}

describe("counting", () => {
  it("reports new posts as pending", async () => {
    const { getRewards } = await createRewardTestApp(2);

    expect(await getRewards()).toEqual({
      qualifyingCount: 0,
      pendingCount: 2,
      monthsGranted: 0,
      progressCount: 0,
      isYearlyLimitReached: false,
    });
  });

  it.each([
    [WEEK_MS - 1, { qualifyingCount: 0, pendingCount: 1 }],
    [WEEK_MS, { qualifyingCount: 1, pendingCount: 0 }],
    [10 * WEEK_MS, { qualifyingCount: 1, pendingCount: 0 }],
  ])("with a first run after %i ms gives %j", async (elapsedMs, expectedRewards) => {
    const { runJobAfter, getRewards } = await createRewardTestApp(1);

    await runJobAfter(elapsedMs);

    expect(await getRewards()).toMatchObject(expectedRewards);
  });

  it.each([
    ["hotel details", 1, putHotel],
    ["van instructions", 0, putVan],
  ])("counts %s that are shared twice as %i", async (_description, expectedCount, sharePost) => {
    const { author, runJobAfter, getRewards } = await createRewardTestApp(0);
    await sharePost(author);
    await runJobAfter(WEEK_MS);
    await sharePost(author);

    await runJobAfter(WEEK_MS);

    expect((await getRewards()).qualifyingCount).toBe(expectedCount);
  });

  it.each(["hidden", "deleted"])("does not count a %s pick", async (state) => {
    const { runJobAfter, getRewards } = await createRewardTestApp(1);
    await pool.query("UPDATE picks SET state = $1", [state]);

    await runJobAfter(WEEK_MS);

    expect(await getRewards()).toMatchObject({ qualifyingCount: 0, pendingCount: 0 });
  });

  it.each([
    ["a repost", (author) => postPick(author, { name: " the PLACE  0 " })],
    ["a rename", (author, { id }) => author.sendRequest("PATCH", `/picks/${id}`, { name: "Renamed" })],
  ])("adds nothing for %s of a counted pick", async (_description, sendChange) => {
    const { author, runJobAfter, getRewards } = await createRewardTestApp(1);
    await runJobAfter(WEEK_MS);
    await sendChange(author, (await listPicks(author))[0]);
    const { pendingCount } = await getRewards();

    await runJobAfter(WEEK_MS);

    expect([pendingCount, (await getRewards()).qualifyingCount]).toEqual([0, 1]);
  });
});

describe("granting", () => {
  it.each([
    [2, { monthsGranted: 0, progressCount: 2 }],
    [3, { monthsGranted: 1, progressCount: 0 }],
    [17, { monthsGranted: 5, progressCount: 2, isYearlyLimitReached: false }],
    [18, { monthsGranted: 6, progressCount: 0, isYearlyLimitReached: true }],
    [22, { monthsGranted: 6, progressCount: 3, isYearlyLimitReached: true }],
  ])("for %i picks gives %j", async (pickCount, expectedRewards) => {
    const { runJobAfter, getRewards } = await createRewardTestApp(pickCount);

    await runJobAfter(WEEK_MS);

    expect(await getRewards()).toMatchObject(expectedRewards);
  });

  it.each([
    [365 * DAY_MS - 1, 6],
    [365 * DAY_MS, 7],
  ])("%i ms after reaching the yearly limit has granted %i months", async (elapsedMs, expectedCount) => {
    const { runJobAfter, getRewards } = await createRewardTestApp(21);
    await runJobAfter(WEEK_MS);

    await runJobAfter(elapsedMs);

    expect((await getRewards()).monthsGranted).toBe(expectedCount);
  });

  it("grants one month when runs are concurrent", async () => {
    const { runJobAfter, getRewards } = await createRewardTestApp(3);

    await Promise.all([runJobAfter(WEEK_MS), runJobAfter(0), runJobAfter(0)]);

    expect((await getRewards()).monthsGranted).toBe(1);
  });

  it("starts a month now when no period is running", async () => {
    const { runJobAfter, getExpiry } = await createRewardTestApp(3);

    await runJobAfter(WEEK_MS);

    expect(await getExpiry()).toBe("2027-03-16T12:00:00.000Z");
  });

  it("appends months to a running trial", async () => {
    const { author, runJobAfter, getExpiry } = await createRewardTestApp(6);
    await author.sendRequest("POST", "/subscription/trial");

    await runJobAfter(WEEK_MS);

    expect(await getExpiry()).toBe("2027-05-09T12:00:00.000Z");
  });

  it("grants nothing to a suspended account", async () => {
    const { runJobAfter } = await createRewardTestApp(3);
    await pool.query("UPDATE accounts SET suspended = true");

    await runJobAfter(WEEK_MS);

    expect((await pool.query("SELECT FROM subscription_periods")).rowCount).toBe(0);
  });

  it("keeps earned months after a reinstall", async () => {
    const { author, createTestAccount, runJobAfter, getRewards } = await createRewardTestApp(3);
    await runJobAfter(WEEK_MS);

    const reinstalled = await createTestAccount({ subject: author.subject });

    expect((await getRewards(reinstalled)).monthsGranted).toBe(1);
  });
});
