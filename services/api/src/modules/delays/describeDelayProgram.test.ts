import { expect, it } from "vitest";

import { describeDelayProgram } from "./describeDelayProgram.ts";

const NOW = new Date("2027-02-09T21:00:00Z");

it.each([
  ["ground_stop", "Ground stop at ORD"],
  ["ground_delay", "Ground delay at ORD"],
])("titles a %s", (type, expectedTitle) => {
  expect(describeDelayProgram({ airport: "ORD", type }, NOW).title).toBe(expectedTitle);
});

it.each([
  [{ endAt: "2027-02-09T22:30:00Z" }, "Flights to ORD are held on the ground until 4:30 PM CST."],
  [{ endAt: "2027-02-09T20:55:00Z" }, "Flights to ORD are held on the ground."],
  [{ airport: "QQQ", endAt: "2027-02-09T22:30:00Z" }, "Flights to QQQ are held on the ground until 10:30 PM UTC."],
  [{ reason: "WX / HIGH WINDS" }, "Flights to ORD are held on the ground. Reason: high winds."],
  [{ reason: "other" }, "Flights to ORD are held on the ground."],
  [{ type: "ground_delay" }, "Flights to ORD are delayed."],
  [{ type: "ground_delay", averageDelayMinutes: 65 }, "Flights to ORD are delayed by 1 hour and 5 minutes on average."],
])("describes %j", (fields, expectedMessage) => {
  expect(describeDelayProgram({ airport: "ORD", type: "ground_stop", ...fields }, NOW).message).toBe(expectedMessage);
});
