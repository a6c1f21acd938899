import { expect, it } from "vitest";

import { parseDelayFeed } from "./parseDelayFeed.ts";

function buildFeed(lists, updateTime = "Tue Feb 9 23:40:12 2027 GMT") {
  const blocks = lists.map((list) => `<Delay_type>${list}</Delay_type>`).join("");
  return `<AIRPORT_STATUS_INFORMATION><Update_Time>${updateTime}</Update_Time>${blocks}</AIRPORT_STATUS_INFORMATION>`;
}

function buildStopList({ airport = "MSP", reason = "", endTime = "" } = {}) {
  const fields = `<ARPT>${airport}</ARPT><Reason>${reason}</Reason><End_Time>${endTime}</End_Time>`;
  return `<Ground_Stop_List><Program>${fields}</Program></Ground_Stop_List>`;
}

function buildDelayList(average = "") {
  return `<Ground_Delay_List><Ground_Delay><ARPT>MSP</ARPT><Avg>${average}</Avg></Ground_Delay></Ground_Delay_List>`;
}

function parsePrograms(...lists) {
  return parseDelayFeed(buildFeed(lists)).delayPrograms;
}

it("reads the update time of a feed with no programs", () => {
  expect(parseDelayFeed(buildFeed([]))).toEqual({ updatedAt: "2027-02-09T23:40:12.000Z", delayPrograms: [] });
});

it("gives null for empty fields", () => {
  expect(parsePrograms(buildStopList())).toEqual([
    { airport: "MSP", type: "ground_stop", reason: null, endAt: null, averageDelayMinutes: null },
  ]);
});

it.each([
  ["fog &amp; wind", "fog & wind"],
  ["007", "007"],
])("reads the reason %s as text", (reason, expectedReason) => {
  expect(parsePrograms(buildStopList({ reason }))[0].reason).toBe(expectedReason);
});

it.each([
  ["6:15 pm CST", "2027-02-10T00:15:00.000Z"],
  ["5:30 pm CST.", "2027-02-09T23:30:00.000Z"],
  ["12:05 am EST", "2027-02-10T05:05:00.000Z"],
  ["12:05 PM  ChST", "2027-02-10T02:05:00.000Z"],
  ["6:15 pm XYZ", null],
  ["25:99 pm CST", null],
  ["until further notice", null],
])("resolves the end time %s to %s", (endTime, expectedEndAt) => {
  expect(parsePrograms(buildStopList({ endTime }))[0].endAt).toBe(expectedEndAt);
});

it.each([
  ["38 minutes", 38],
  ["1 hour and 1 minute", 61],
  ["3 hours", 180],
  ["not available", null],
])("reads the average delay %s as %s", (average, expectedMinutes) => {
  expect(parsePrograms(buildDelayList(average))[0].averageDelayMinutes).toBe(expectedMinutes);
});

it("converts the authority's identifier to the IATA code", () => {
  expect(parsePrograms(buildStopList({ airport: "GPI" }))[0].airport).toBe("FCA");
});

it("keeps a stop and a delay at the same airport", () => {
  const programs = parsePrograms(buildStopList(), buildDelayList());

  expect(programs.map(({ type }) => type)).toEqual(["ground_stop", "ground_delay"]);
});

it("keeps the latest end of a repeated program", () => {
  const lists = ["6:00 pm CST", "7:00 pm CST", ""].map((endTime) => buildStopList({ endTime }));

  expect(parsePrograms(...lists)).toMatchObject([{ endAt: "2027-02-10T01:00:00.000Z" }]);
});

it.each([
  ["a closure", "<Airport_Closure_List><Airport><ARPT>MSP</ARPT></Airport></Airport_Closure_List>"],
  ["an empty list", "<Ground_Stop_List/>"],
  ["a program with no airport", buildStopList({ airport: "" })],
])("ignores %s", (_description, list) => {
  expect(parsePrograms(list)).toEqual([]);
});

it.each([
  ["an empty document", "", /well-formed/],
  ["a truncated document", buildFeed([buildStopList()]).slice(0, -29), /well-formed/],
  ["an HTML page", "<html><body>Maintenance</body></html>", /root element/],
  ["an invalid update time", buildFeed([], "yesterday"), /Update_Time/],
])("throws on %s", (_description, xml, expectedMessage) => {
  expect(() => parseDelayFeed(xml)).toThrow(expectedMessage);
});
