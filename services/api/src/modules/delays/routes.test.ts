import { describe, expect, it } from "vitest";

import { buildDelayProgram, buildWatch, countWatches, createDelayTestApp } from "../../../test/delayTestApp.ts";
import { MINUTE_MS, pool, START_TIME } from "../../../test/testApp.ts";

const UNAVAILABLE_REPORT = { status: "unavailable", updatedAt: null, delayPrograms: [] };

describe("GET /delays", () => {
  it("is unavailable before the first poll", async () => {
    const { getReport } = await createDelayTestApp();

    expect(await getReport()).toEqual(UNAVAILABLE_REPORT);
  });

  it("returns the programs that another instance polled", async () => {
    await (await createDelayTestApp()).pollFeed();
    const { getReport } = await createDelayTestApp();

    expect(await getReport()).toEqual({ status: "ok", updatedAt: START_TIME, delayPrograms: [buildDelayProgram()] });
  });

  it("is unavailable after a failed poll", async () => {
    const { pollFeed, delayFeed, getReport } = await createDelayTestApp();
    await pollFeed();
    delayFeed.setPrograms(null);

    await pollFeed();

    expect(await getReport()).toEqual(UNAVAILABLE_REPORT);
  });

  it.each([
    [15 * MINUTE_MS, "ok"],
    [15 * MINUTE_MS + 1, "unavailable"],
  ])("at a feed age of %i ms is %s", async (ageMs, expectedStatus) => {
    const { pollFeed, clock, getReport } = await createDelayTestApp();
    await pollFeed();

    clock.advanceBy(ageMs);

    expect((await getReport()).status).toBe(expectedStatus);
  });

  it("lists a program under both of an airport's codes", async () => {
    const { pollFeed, delayFeed, getReport } = await createDelayTestApp();
    delayFeed.setPrograms([buildDelayProgram({ airport: "DJT" })]);

    await pollFeed();

    expect((await getReport()).delayPrograms).toMatchObject([{ airport: "DJT" }, { airport: "PBI" }]);
  });
});

describe("PUT /delaywatch", () => {
  it("replaces the token's whole set", async () => {
    const { putWatches } = await createDelayTestApp();
    await putWatches([buildWatch(), buildWatch({ startHour: 20, endHour: 30 })]);

    await putWatches([buildWatch({ airports: ["DEN"] })]);

    expect((await pool.query("SELECT airports FROM delay_watches")).rows).toEqual([{ airports: ["DEN"] }]);
  });

  it("keeps one set after concurrent requests", async () => {
    const { putWatches } = await createDelayTestApp();

    await Promise.all(Array.from({ length: 5 }, () => putWatches()));

    expect(await countWatches()).toBe(1);
  });

  it("normalizes the case and spacing of airport codes", async () => {
    const { putWatches } = await createDelayTestApp();

    await putWatches([buildWatch({ airports: [" ord "] })]);

    expect((await pool.query("SELECT airports FROM delay_watches")).rows).toEqual([{ airports: ["ORD"] }]);
  });

  it("accepts a request at every limit", async () => {
    const { putWatches } = await createDelayTestApp();
    const watch = buildWatch({ airports: Array(16).fill("ORD"), startHour: 0, endHour: 36 });

    expect((await putWatches(Array(32).fill(watch))).statusCode).toBe(204);
  });

  it.each([
    ["17 airports", [buildWatch({ airports: Array(17).fill("ORD") })], "watches.0.airports"],
    ["no airports", [buildWatch({ airports: [] })], "watches.0.airports"],
    ["a window over 36 hours", [buildWatch({ startHour: 0, endHour: 36.01 })], "watches.0.windowEnd"],
    ["an empty window", [buildWatch({ startHour: 2, endHour: 2 })], "watches.0.windowEnd"],
    ["an unknown field", [{ ...buildWatch(), flight: "DL1184" }], "watches.0.flight"],
    ["33 watches", Array(33).fill(buildWatch()), "watches"],
  ])("refuses %s", async (_description, watches, field) => {
    const { putWatches } = await createDelayTestApp();

    expect((await putWatches(watches)).json()).toMatchObject({ code: "invalid_request", field });
  });
});

describe("DELETE /delaywatch", () => {
  it("deletes that token's watches alone", async () => {
    const { putWatches, account } = await createDelayTestApp();
    await putWatches([buildWatch()], "token-1");
    await putWatches([buildWatch()], "token-2");

    await account.sendRequest("DELETE", "/delaywatch", { pushToken: "token-1" });

    expect((await pool.query("SELECT push_token FROM delay_watches")).rows).toEqual([{ push_token: "token-2" }]);
  });
});
