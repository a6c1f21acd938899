import { buildLeg, buildTrip } from "../../../test/builders";
import { formatArrivalDayOffset, formatTripDates, formatTripRoute } from "./formatTrip";

it.each([
  ["ATL", "2027-02-09T16:00:00Z", "HND", "2027-02-10T06:00:00Z", "+1"],
  ["HND", "2027-02-09T15:30:00Z", "HNL", "2027-02-09T22:30:00Z", "−1"],
  ["ATL", "2027-02-09T23:00:00Z", "DEN", "2027-02-10T02:00:00Z", ""],
])("marks %s %s to %s %s with %j", (from, departAt, to, arriveAt, expectedMark) => {
  expect(formatArrivalDayOffset(buildLeg({ from, to, departAt, arriveAt }))).toBe(expectedMark);
});

it("names both months of a trip that crosses a month end", () => {
  expect(formatTripDates(buildTrip({ inbound: { arriveAt: "2027-03-01T18:00:00Z" } }))).toBe("Feb 9 – Mar 1");
});

it("lists both airports of a ground transfer", () => {
  expect(formatTripRoute(buildTrip({ outbound: { to: "LGA" }, inbound: { from: "EWR" } }))).toBe(
    "ATL · LGA · EWR · ATL",
  );
});
