import { buildLeg } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { describeClockChange } from "./describeClockChange";
import { resolveVanTime, suggestVanMinuteOfDay, validateAlarmTimes } from "./vanTime";

const DENVER_TARGET = {
  airport: "DEN",
  arriveAt: "2027-02-09T19:25:00Z",
  reportAt: "2027-02-10T14:15:00Z",
  leg: buildLeg(),
};

describe("resolveVanTime on a phone in New York", () => {
  it.each([
    ["a Tokyo van", "HND", "2027-03-01T01:00:00Z", 7 * 60, "2027-02-28T22:00:00Z"],
    ["a van before a departure after midnight", "LAX", "2027-02-10T08:30:00Z", 22 * 60 + 45, "2027-02-10T06:45:00Z"],
    ["a van after clocks go forward", "DEN", "2027-03-14T14:00:00Z", 6 * 60, "2027-03-14T12:00:00Z"],
    ["a van after clocks go back", "DEN", "2027-11-07T15:00:00Z", 6 * 60, "2027-11-07T13:00:00Z"],
  ])("resolves %s", (_description, airport, departAt, minuteOfDay, expectedVanAt) => {
    expect(resolveVanTime({ airport, leg: buildLeg({ departAt }) }, minuteOfDay, START_TIME)).toBe(expectedVanAt);
  });

  it("takes the first occurrence after arrival when no departure is known", () => {
    expect(resolveVanTime({ ...DENVER_TARGET, leg: undefined }, 8 * 60, START_TIME)).toBe("2027-02-10T15:00:00Z");
  });
});

describe("suggestVanMinuteOfDay", () => {
  it("prefers the calendar's van time", () => {
    expect(
      suggestVanMinuteOfDay({ ...DENVER_TARGET, leg: buildLeg({ vanAt: "2027-02-10T13:10:00Z" }) }, 30 * 60_000),
    ).toBe(6 * 60 + 10);
  });

  it("otherwise applies the last offset to report", () => {
    expect(suggestVanMinuteOfDay(DENVER_TARGET, 30 * 60_000)).toBe(6 * 60 + 45);
  });
});

it.each([
  ["2027-02-10T13:30:00Z", "2027-02-10T13:30:00Z", "van_in_past"],
  ["2027-02-10T13:30:00Z", "2027-02-10T12:30:00Z", "wake_in_past"],
  ["2027-02-09T16:00:00Z", START_TIME, "van_before_arrival"],
  ["2027-02-10T13:30:00Z", "2027-02-10T12:29:00Z", null],
])("validates a van at %s at the time %s as %s", (vanAt, now, expectedErrorCode) => {
  expect(validateAlarmTimes(DENVER_TARGET, { vanAt, fireAt: "2027-02-10T12:30:00Z" }, now)).toBe(expectedErrorCode);
});

it.each([
  ["2027-03-14T12:00:00Z", "Clocks go forward 1h overnight. Your alarm allows for it."],
  ["2027-11-07T13:00:00Z", "Clocks go back 1h overnight. Your alarm allows for it."],
  ["2027-03-15T12:00:00Z", undefined],
])("describes the night before a van at %s as %j", (vanAt, expectedNote) => {
  expect(describeClockChange(vanAt, "America/Denver")).toBe(expectedNote);
});
