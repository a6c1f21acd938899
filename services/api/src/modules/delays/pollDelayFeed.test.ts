import { describe, expect, it, vi } from "vitest";

import { buildDelayProgram, buildWatch, countWatches, createDelayTestApp } from "../../../test/delayTestApp.ts";
import { startLoopbackServer } from "../../../test/startLoopbackServer.ts";
import { HOUR_MS, pool } from "../../../test/testApp.ts";
import { createHttpDelayFeed } from "./delayFeed.ts";
import { createPushGateway } from "./pushGateway.ts";

/** Returns an instance that has alerted one token in the window from hour -1 to hour 8. */
async function createAlertedTestApp() {
  const testApp = await createDelayTestApp();
  await testApp.putWatches();
  await testApp.pollFeed();
  return testApp;
}

async function insertWatches(tokenCount) {
  const { airports, windowStart, windowEnd } = buildWatch();
  await pool.query(
    `INSERT INTO delay_watches (push_token, platform, airports, window_start, window_end)
     SELECT 'token-' || index, 'ios', $2, $3, $4 FROM generate_series(1, $1) AS index`,
    [tokenCount, airports, windowStart, windowEnd],
  );
}

function mockNextOutcome(push, outcome) {
  vi.spyOn(push, "sendMessages").mockImplementationOnce(async ([{ id }]) => new Map([[id, outcome]]));
}

describe("matching", () => {
  it("pushes a ground stop at a watched airport", async () => {
    const { push } = await createAlertedTestApp();

    expect(push.sentMessages).toMatchObject([
      { pushToken: "token-1", platform: "ios", title: "Ground stop at ORD", data: { link: "briefing" } },
    ]);
  });

  it.each([
    ["another airport", [{ airports: ["DEN"] }], 0],
    ["a window that has not started", [{ startHour: 0.01 }], 0],
    ["a window that starts now", [{ startHour: 0 }], 1],
    ["two overlapping watches", [{ endHour: 4 }, { endHour: 6 }], 1],
  ])("for %s (%j) sends %i pushes", async (_description, watches, expectedCount) => {
    const { putWatches, pollFeed, push } = await createDelayTestApp();
    await putWatches(watches.map(buildWatch));

    await pollFeed();

    expect(push.sentMessages).toHaveLength(expectedCount);
  });

  it("pushes each airport and program type separately", async () => {
    const { delayFeed, pollFeed, push } = await createAlertedTestApp();
    delayFeed.setPrograms([{}, { type: "ground_delay" }, { airport: "ATL" }].map(buildDelayProgram));

    await pollFeed();

    const titles = push.sentMessages.map(({ title }) => title);
    expect(titles).toEqual(["Ground stop at ORD", "Ground delay at ORD", "Ground stop at ATL"]);
  });
});

describe("deduplication", () => {
  it("sends nothing for a repeated feed", async () => {
    const { pollFeed, push } = await createAlertedTestApp();

    await pollFeed();

    expect(push.sentMessages).toHaveLength(1);
  });

  it("sends nothing after a restart", async () => {
    await createAlertedTestApp();

    expect((await createAlertedTestApp()).push.sentMessages).toEqual([]);
  });

  it("sends each token one push when two instances dispatch concurrently", async () => {
    const instances = [await createDelayTestApp(), await createDelayTestApp()];
    await insertWatches(950);

    await Promise.all(instances.map(({ pollFeed }) => pollFeed()));

    const pushTokens = instances.flatMap(({ push }) => push.sentMessages.map(({ pushToken }) => pushToken));
    expect([pushTokens.length, new Set(pushTokens).size]).toEqual([950, 950]);
  });

  it.each([
    ["suppresses a window shifted past midnight", 7, 1],
    ["alerts the next duty", 8, 2],
  ])("%s", async (_description, startHour, expectedCount) => {
    const { putWatches, pollFeed, push, clock } = await createAlertedTestApp();
    clock.advanceBy(14 * HOUR_MS);
    await pollFeed();
    await putWatches([buildWatch({ startHour, endHour: 16 })]);

    await pollFeed();

    expect(push.sentMessages).toHaveLength(expectedCount);
  });
});

describe("retention", () => {
  it("deletes a watch when its window ends", async () => {
    const { pollFeed, clock } = await createAlertedTestApp();
    clock.advanceBy(8 * HOUR_MS);

    await pollFeed();

    expect(await countWatches()).toBe(0);
  });

  it("deletes a delivery 36 hours after its window", async () => {
    const { pollFeed, clock } = await createAlertedTestApp();
    clock.advanceBy((8 + 36) * HOUR_MS);

    await pollFeed();

    expect((await pool.query("SELECT FROM delay_deliveries")).rowCount).toBe(0);
  });
});

describe("gateway failures", () => {
  it.each([
    ["rejected", 1],
    ["unknown", 0],
  ])("after the outcome %s retries %i pushes at the next poll", async (outcome, expectedCount) => {
    const { putWatches, pollFeed, push } = await createDelayTestApp();
    await putWatches();
    mockNextOutcome(push, outcome);
    await pollFeed();

    await pollFeed();

    expect(push.sentMessages).toHaveLength(expectedCount);
  });

  it("deletes every watch of an invalid token", async () => {
    const { putWatches, pollFeed, push } = await createDelayTestApp();
    await putWatches([buildWatch(), buildWatch({ startHour: 20, endHour: 30 })]);
    mockNextOutcome(push, "invalid_token");

    await pollFeed();

    expect(await countWatches()).toBe(0);
  });

  it("loses only the 400 pushes in flight when the gateway hangs", async () => {
    const hangingGateway = createPushGateway(await startLoopbackServer(() => undefined), "bundle-id", 50);
    await insertWatches(1000);
    await (await createDelayTestApp({ push: hangingGateway })).pollFeed();
    const { pollFeed, push } = await createDelayTestApp();

    await pollFeed();

    expect(push.sentMessages).toHaveLength(600);
  });

  it("claims nothing once shutdown has begun", async () => {
    const { putWatches, pollFeed } = await createDelayTestApp();
    await putWatches();

    await pollFeed(AbortSignal.abort());

    expect((await pool.query("SELECT FROM delay_deliveries")).rowCount).toBe(0);
  });
});

describe("over HTTP", () => {
  const buildFeed = (time) => `<AIRPORT_STATUS_INFORMATION>
    <Update_Time>Tue Feb 9 ${time} 2027 GMT</Update_Time>
    <Delay_type><Ground_Stop_List><Program><ARPT>ORD</ARPT></Program></Ground_Stop_List></Delay_type>
  </AIRPORT_STATUS_INFORMATION>`;

  async function pollHttpFeed(sendReply, timeoutMs) {
    const url = await startLoopbackServer((_request, response) => sendReply(response));
    const testApp = await createDelayTestApp({ delayFeed: createHttpDelayFeed(url, timeoutMs) });
    await testApp.putWatches();
    await testApp.pollFeed();
    return { status: (await testApp.getReport()).status, pushCount: testApp.push.sentMessages.length };
  }

  it("alerts from a current document", async () => {
    const result = await pollHttpFeed((response) => response.end(buildFeed("11:45:00")));

    expect(result).toEqual({ status: "ok", pushCount: 1 });
  });

  it.each([
    ["a stale document", (response) => response.end(buildFeed("11:44:59"))],
    ["a document from the future", (response) => response.end(buildFeed("18:00:00"))],
    ["a truncated document", (response) => response.end(buildFeed("12:00:00").slice(0, -30))],
    ["an HTML page", (response) => response.end("<html></html>")],
    ["status 500", (response) => response.writeHead(500).end(buildFeed("12:00:00"))],
    ["a body that never ends", (response) => response.write(buildFeed("12:00:00")), 50],
  ])("is unavailable and sends nothing for %s", async (_description, sendReply, timeoutMs = undefined) => {
    expect(await pollHttpFeed(sendReply, timeoutMs)).toEqual({ status: "unavailable", pushCount: 0 });
  });
});
