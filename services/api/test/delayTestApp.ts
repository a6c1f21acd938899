import { pollDelayFeed } from "../src/modules/delays/pollDelayFeed.ts";
import { createTestApp, HOUR_MS, pool, START_TIME } from "./testApp.ts";

export function buildDelayProgram(overrides = {}) {
  return { airport: "ORD", type: "ground_stop", reason: null, endAt: null, averageDelayMinutes: null, ...overrides };
}

/** `startHour` and `endHour` are offsets from `START_TIME`. */
export function buildWatch({ airports = ["ATL", "ORD"], startHour = -1, endHour = 8 } = {}) {
  const formatOffset = (hours) => new Date(Date.parse(START_TIME) + hours * HOUR_MS).toISOString();
  return { airports, windowStart: formatOffset(startHour), windowEnd: formatOffset(endHour) };
}

export async function countWatches() {
  return (await pool.query("SELECT FROM delay_watches")).rowCount;
}

/** Builds an instance whose fake feed has a ground stop at ORD. */
export async function createDelayTestApp(options) {
  const { app, clock, dependencies, createTestAccount } = await createTestApp(options);
  const { delayFeed, push } = dependencies;
  const account = await createTestAccount();
  if (!options?.delayFeed) delayFeed.setPrograms([buildDelayProgram()]);

  return {
    clock,
    account,
    delayFeed,
    push,
    pollFeed: (signal) => pollDelayFeed(dependencies, { log: app.log, signal }),
    getReport: async () => (await account.sendRequest("GET", "/delays")).json(),
    putWatches: (watches = [buildWatch()], pushToken = "token-1") =>
      account.sendRequest("PUT", "/delaywatch", { pushToken, platform: "ios", watches }),
  };
}
