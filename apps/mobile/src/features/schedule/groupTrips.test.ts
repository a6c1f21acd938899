import { buildParsedLeg, getInstantAtHour } from "../../../test/calendarEvents";
import { groupTrips } from "./groupTrips";

const ONE_MINUTE_IN_HOURS = 1 / 60;

function groupTwoLegs({ to, from = to, gapHours, inbound = {}, outbound = {}, homeAirports = ["ATL"] }) {
  const legs = [buildParsedLeg(`DL1 MIA-${to}`, 0, inbound), buildParsedLeg(`DL2 ${from}-MIA`, 2 + gapHours, outbound)];
  return groupTrips(legs, homeAirports);
}

function countLayoversByTrip(trips) {
  return trips.map(({ layovers }) => layovers.length);
}

it.each([
  [8 - ONE_MINUTE_IN_HOURS, [0]],
  [8, [1]],
  [96, [1]],
  [96 + ONE_MINUTE_IN_HOURS, [0, 0]],
])("groups a gap of %d hours away from home into trips with layover counts %j", (gapHours, expectedCounts) => {
  expect(countLayoversByTrip(groupTwoLegs({ to: "DEN", gapHours }))).toEqual(expectedCounts);
});

it.each([
  [36, [0]],
  [36 + ONE_MINUTE_IN_HOURS, [0, 0]],
])("groups a gap of %d hours at home into trips with layover counts %j", (gapHours, expectedCounts) => {
  expect(countLayoversByTrip(groupTwoLegs({ to: "ATL", gapHours }))).toEqual(expectedCounts);
});

it.each([
  [7, 1],
  [8, 2],
])("groups a stated report after %d hours at home into %d trips", (gapHours, expectedTripCount) => {
  const trips = groupTwoLegs({ to: "ATL", gapHours, outbound: { reportAt: getInstantAtHour(gapHours + 1) } });

  expect(trips).toHaveLength(expectedTripCount);
});

it.each([
  ["A100", 1],
  [undefined, 1],
  ["B200", 2],
])("groups pairing A100 and pairing %s after a night at home into %d trips", (pairingId, expectedTripCount) => {
  const trips = groupTwoLegs({ to: "ATL", gapHours: 12, inbound: { pairingId: "A100" }, outbound: { pairingId } });

  expect(trips).toHaveLength(expectedTripCount);
});

it("continues a trip from an airport within 100 km", () => {
  expect(groupTwoLegs({ to: "SFO", from: "SJC", gapHours: 12 })).toMatchObject([{ layovers: [{ airport: "SFO" }] }]);
});

it("starts a new trip from a distant airport", () => {
  expect(groupTwoLegs({ to: "SFO", from: "LAX", gapHours: 2 })).toHaveLength(2);
});

it("treats another airport of the home city as home", () => {
  expect(countLayoversByTrip(groupTwoLegs({ to: "LGA", gapHours: 12, homeAirports: ["JFK"] }))).toEqual([0]);
});

it("builds a layover from the inbound leg's hotel and the outbound leg's van", () => {
  const inbound = { hotel: { name: "Aspen Court", phone: "800-555-0100" } };

  const [trip] = groupTwoLegs({ to: "DEN", gapHours: 12, inbound, outbound: { vanAt: getInstantAtHour(12) } });

  expect(trip.layovers).toStrictEqual([
    {
      airport: "DEN",
      startAt: getInstantAtHour(2),
      endAt: getInstantAtHour(14),
      hotelName: "Aspen Court",
      hotelPhone: "800-555-0100",
      vanAt: getInstantAtHour(12),
    },
  ]);
});
