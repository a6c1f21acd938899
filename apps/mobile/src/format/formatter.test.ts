import { getAirport } from "../geo/airports";
import { createFormatter } from "./formatter";

const metric = createFormatter({ units: "C", distanceUnit: "km", uses24HourClock: true });
const imperial = createFormatter({ units: "F", distanceUnit: "mi", uses24HourClock: false });

it.each([
  ["ATL", "2027-02-09T19:05:00Z", "14:05 EST"],
  ["ATL", "2027-07-09T19:05:00Z", "15:05 EDT"],
  ["PHX", "2027-07-09T19:05:00Z", "12:05 MST"],
  ["LHR", "2027-07-09T19:05:00Z", "20:05 BST"],
  ["FRA", "2027-02-09T19:05:00Z", "20:05 CET"],
  ["SYD", "2027-02-09T19:05:00Z", "06:05 AEDT"],
  ["BLR", "2027-02-09T19:05:00Z", "00:35 UTC+5:30"],
])("formats the time at %s of %s as %s", (airport, instant, expectedText) => {
  expect(metric.formatAirportTime(instant, getAirport(airport))).toBe(expectedText);
});

it("formats a 12-hour time", () => {
  expect(imperial.formatTime("2027-02-09T19:05:00Z", "America/New_York")).toBe("2:05\u00a0PM");
});

it("converts to Fahrenheit", () => {
  expect(imperial.formatTemperature(11)).toBe("52°F");
});

it("never shows a negative zero", () => {
  expect(metric.formatDegrees(-0.4)).toBe("0°");
});

it("converts to miles", () => {
  expect(imperial.formatDistance(5)).toBe("3.1 mi");
});

it.each([
  ["2027-02-09T23:00:00Z", "as of 06:18"],
  ["2027-02-10T06:00:00Z", "as of 06:18 Tue, Feb 9"],
])("at %s stamps a morning forecast %j", (now, expectedText) => {
  expect(metric.formatAsOf("2027-02-09T11:18:00Z", "America/New_York", now)).toBe(expectedText);
});
