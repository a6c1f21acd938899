import { buildAlarm, buildLeg, buildTrip } from "../../../test/builders";
import { describeTimeDifference } from "./describeTimeDifference";
import { describeTripPhase } from "./describeTripPhase";
import { getTripPhase } from "./tripPhase";

function getPhase(now, overrides) {
  return getTripPhase({
    trips: [buildTrip()],
    alarms: [],
    homeAirports: ["ATL"],
    packLeadHours: 12,
    now,
    ...overrides,
  });
}

it.each([
  ["2027-02-06T15:00:00Z", "Next trip", "Report in 3 days"],
  ["2027-02-09T04:00:00Z", "Time to pack", "Report in 11h"],
  ["2027-02-09T14:15:00Z", "DL100 to Denver", "Report in 45m"],
  ["2027-02-09T15:30:00Z", "DL100 to DEN · scheduled", "Departs in 30m"],
  ["2027-02-09T18:00:00Z", "DL100 to DEN · scheduled", "Lands in 1h 25m"],
  ["2027-02-09T20:00:00Z", "Layover in Denver", "Report in 18h"],
  ["2027-02-10T18:30:00Z", "Welcome home", "No trips ahead"],
])("at %s shows %j and %j", (now, label, figure) => {
  expect(describeTripPhase(getPhase(now), now)).toEqual({ label, figure });
});

it.each([
  ["2027-02-10T06:00:00Z", "van"],
  ["2027-02-10T13:20:00Z", "report"],
])("with a van time set, at %s counts down to %s", (now, expectedType) => {
  expect(getPhase(now, { alarms: [buildAlarm()] }).type).toBe(expectedType);
});

it("gives the fraction of the leg flown", () => {
  expect(getPhase("2027-02-09T16:41:00Z").fraction).toBeCloseTo(0.2);
});

it("treats a trip that ends away from home as a layover without a report", () => {
  const phase = getPhase("2027-02-10T02:00:00Z", { trips: [{ id: "trip-1", legs: [buildLeg()], layovers: [] }] });

  expect(phase).toMatchObject({ type: "layover", target: { airport: "DEN", reportAt: null } });
});

it("has no phase a day after the last trip", () => {
  expect(getPhase("2027-02-11T18:00:00Z")).toBeUndefined();
});

it.each([
  ["DEN", ["ATL"], "2h behind base"],
  ["BLR", ["ATL"], "10h 30m ahead of base"],
  ["ORD", ["ATL", "PNS"], "same time as home"],
])("describes the time at %s from %j as %j", (airport, homeAirports, expectedText) => {
  expect(describeTimeDifference(airport, homeAirports, "2027-02-09T20:00:00Z")).toBe(expectedText);
});
