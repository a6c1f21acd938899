import fc from "fast-check";

import { parseInstant } from "../../../test/builders";
import { buildParsedLeg, getInstantAtHour } from "../../../test/calendarEvents";
import { groupTrips } from "./groupTrips";
import { mergeSchedule } from "./mergeSchedule";
import { scheduleSchema } from "./types";

const EMPTY_SCHEDULE = { trips: [], removedTrips: [], removedLayovers: [] };
const WEEK_HOURS = 7 * 24;

const ATL_DEN = buildParsedLeg("DL1 ATL-DEN", 10);
const DEN_SFO = buildParsedLeg("DL2 DEN-SFO", 34);
const SFO_ATL = buildParsedLeg("DL3 SFO-ATL", 58);
const TRIP_LEGS = [ATL_DEN, DEN_SFO, SFO_ATL];

let idCount = 0;

function mergeLegs(previous, legs, { nowHour = -100, homeAirports = ["ATL"] } = {}) {
  const now = parseInstant(getInstantAtHour(nowHour));
  const createId = () => `id-${(idCount += 1)}`;
  return mergeSchedule(previous, groupTrips(legs, homeAirports), { homeAirports, now, createId });
}

function createSchedule(legs = TRIP_LEGS) {
  return mergeLegs(EMPTY_SCHEDULE, legs);
}

function listLegs(schedule) {
  return schedule.trips.flatMap((trip) => trip.legs);
}

function listLegIds(schedule) {
  return listLegs(schedule).map(({ id }) => id);
}

function listFlights(schedule) {
  return listLegs(schedule).map(({ flight }) => flight);
}

describe("an unchanged calendar", () => {
  it("returns the previous schedule itself", () => {
    const previous = createSchedule();

    expect(mergeLegs(previous, TRIP_LEGS)).toBe(previous);
  });

  it("returns a schedule that was reloaded from storage itself", () => {
    const legs = [{ hotel: { phone: "800-555-0100", name: "Aspen Court" }, deadhead: true, ...ATL_DEN }, DEN_SFO];
    const reloaded = scheduleSchema.parse(JSON.parse(JSON.stringify(mergeLegs(createSchedule(), legs))));

    expect(mergeLegs(reloaded, legs)).toBe(reloaded);
  });
});

describe("leg IDs", () => {
  it.each([
    ["recreated and 12 hours later", buildParsedLeg("DL1 ATL-DEN", 22)],
    ["recreated and diverted", buildParsedLeg("DL1 ATL-COS", 10)],
    ["renumbered in the same event", { ...ATL_DEN, flight: "DL9" }],
    ["moved by three days in the same event", buildParsedLeg("DL9 ATL-DEN", 82, { eventId: ATL_DEN.eventId })],
  ])("keeps the ID of a leg that is %s", (_, leg) => {
    const previous = createSchedule([ATL_DEN]);

    expect(listLegIds(mergeLegs(previous, [leg]))).toEqual(listLegIds(previous));
  });

  it.each([
    ["the same flight over 12 hours later", buildParsedLeg("DL1 ATL-DEN", 22.1)],
    ["the same flight from another origin", buildParsedLeg("DL1 MIA-DEN", 10)],
    ["another route under a reused event ID", buildParsedLeg("DL9 ATL-BOS", 10, { eventId: ATL_DEN.eventId })],
  ])("gives a new ID to %s", (_, leg) => {
    const previous = createSchedule([ATL_DEN]);

    expect(listLegIds(mergeLegs(previous, [leg]))).not.toEqual(listLegIds(previous));
  });

  it("prefers an event ID match to an earlier leg's flight match", () => {
    const previous = createSchedule([ATL_DEN]);
    const sameEvent = buildParsedLeg("DL9 ATL-DEN", 40, { eventId: ATL_DEN.eventId });

    const merged = mergeLegs(previous, [buildParsedLeg("DL1 ATL-DEN", 9), sameEvent]);

    expect(listLegIds(merged)[1]).toBe(listLegIds(previous)[0]);
  });

  it("keeps each recurring instance's ID as the read window moves", () => {
    const instances = [0, 1, 2].map((week) => buildParsedLeg("DL1 ATL-DEN", week * WEEK_HOURS, { eventId: "weekly" }));
    const previous = createSchedule(instances.slice(0, 2));
    const [firstId, secondId] = listLegIds(previous);

    const merged = mergeLegs(previous, instances.slice(1));

    expect(listLegIds(merged)[0]).toBe(secondId);
    expect(listLegIds(merged)).not.toContain(firstId);
  });

  it("keeps IDs with their flights when a sync tool swaps the event IDs", () => {
    const buildLegs = (eventIds) =>
      eventIds.map((eventId, week) => buildParsedLeg("DL1 ATL-DEN", week * WEEK_HOURS, { eventId }));
    const previous = createSchedule(buildLegs(["a", "b"]));

    expect(listLegIds(mergeLegs(previous, buildLegs(["b", "a"])))).toEqual(listLegIds(previous));
  });

  it("does not give a flown leg's ID to next week's leg under a reused event ID", () => {
    const previous = createSchedule();
    const leg = buildParsedLeg("DL1 ATL-DEN", WEEK_HOURS, { eventId: ATL_DEN.eventId });

    const [legId] = listLegIds(mergeLegs(previous, [leg], { nowHour: 100 }));

    expect(listLegIds(previous)).not.toContain(legId);
  });

  it("tells apart two legs on the same route in one event", () => {
    const legs = ["DL1 ATL-MCO", "DL2 MCO-ATL", "DL3 ATL-MCO"].map((description, index) =>
      buildParsedLeg(description, 3 * index, { eventId: "rotation" }),
    );
    const previous = createSchedule(legs);

    expect(listLegIds(mergeLegs(previous, legs.slice(2)))).toEqual(listLegIds(previous).slice(2));
  });
});

describe("trip and layover IDs", () => {
  const reroutedLegs = [ATL_DEN, buildParsedLeg("DL8 DEN-MIA", 38), buildParsedLeg("DL9 MIA-ATL", 58)];

  it("keeps a rerouted trip's ID through one matching leg", () => {
    const previous = createSchedule();

    expect(mergeLegs(previous, reroutedLegs).trips[0].id).toBe(previous.trips[0].id);
  });

  it("keeps the ID of a layover that moves to another airport of its city", () => {
    const previous = createSchedule([buildParsedLeg("DL1 ATL-LGA", 10), buildParsedLeg("DL2 LGA-ATL", 34)]);

    const merged = mergeLegs(previous, [buildParsedLeg("DL8 ATL-JFK", 14), buildParsedLeg("DL9 JFK-ATL", 40)]);

    expect(merged.trips[0].layovers[0].id).toBe(previous.trips[0].layovers[0].id);
  });

  it("gives a new ID to a stay in the same city at another time", () => {
    const previous = createSchedule();

    const merged = mergeLegs(previous, [buildParsedLeg("DL8 ATL-DEN", 32), buildParsedLeg("DL9 DEN-ATL", 50)]);

    expect(merged.trips[0].layovers[0].id).not.toBe(previous.trips[0].layovers[0].id);
  });

  it("restores every ID when a reroute is reverted", () => {
    const original = createSchedule();

    expect(mergeLegs(mergeLegs(original, reroutedLegs), TRIP_LEGS).trips).toEqual(original.trips);
  });

  it("restores every ID of a trip that returns after 14 days", () => {
    const original = createSchedule();
    const emptied = mergeLegs(original, [], { nowHour: -2 * WEEK_HOURS });

    expect(mergeLegs(emptied, TRIP_LEGS, { nowHour: 0 })).toEqual(original);
  });

  it("gives a new ID to a trip that returns after more than 14 days", () => {
    const original = createSchedule();
    const emptied = mergeLegs(original, [], { nowHour: -2 * WEEK_HOURS });

    expect(mergeLegs(emptied, TRIP_LEGS, { nowHour: 1 }).trips[0].id).not.toBe(original.trips[0].id);
  });

  it("counts the 14 days from the first read without the trip", () => {
    const merged = [-2 * WEEK_HOURS, -WEEK_HOURS, 1].reduce(
      (schedule, nowHour) => mergeLegs(schedule, [], { nowHour }),
      createSchedule(),
    );

    expect(merged).toEqual(EMPTY_SCHEDULE);
  });

  it("restores both IDs after a wrong home airport joined two trips", () => {
    const legs = [...TRIP_LEGS, buildParsedLeg("DL4 ATL-BOS", 110)];
    const original = createSchedule(legs);
    const joined = mergeLegs(original, legs, { homeAirports: ["MIA"] });

    expect(mergeLegs(joined, legs).trips).toEqual(original.trips);
  });
});

describe("flown legs", () => {
  it.each([
    ["in flight", 11, TRIP_LEGS.slice(1)],
    ["on the first layover", 20, TRIP_LEGS.slice(1)],
    ["on the second layover", 40, TRIP_LEGS.slice(2)],
  ])("stay when the calendar drops them %s", (_, nowHour, remainingLegs) => {
    const previous = createSchedule();

    expect(mergeLegs(previous, remainingLegs, { nowHour })).toBe(previous);
  });

  it("stay through repeated empty reads", () => {
    const emptied = mergeLegs(createSchedule(), [], { nowHour: 20 });

    expect(listFlights(mergeLegs(emptied, [], { nowHour: 21 }))).toEqual(["DL1"]);
  });

  it("leave the schedule unchanged on a second empty read", () => {
    const emptied = mergeLegs(createSchedule(), [], { nowHour: 20 });

    expect(mergeLegs(emptied, [], { nowHour: 21 })).toBe(emptied);
  });

  it("stay through repeated empty reads while the trip passes through home", () => {
    const legs = [buildParsedLeg("DL7 ATL-MCO", 0), buildParsedLeg("DL8 MCO-ATL", 3), ATL_DEN];
    const emptied = mergeLegs(createSchedule(legs), [], { nowHour: 7 });

    expect(listFlights(mergeLegs(emptied, [], { nowHour: 8 }))).toEqual(["DL7", "DL8"]);
  });

  it("are rejoined by the later legs and layovers, with their IDs, after an empty read", () => {
    const original = createSchedule();
    const emptied = mergeLegs(original, [], { nowHour: 20 });

    expect(mergeLegs(emptied, [DEN_SFO, SFO_ATL], { nowHour: 21 })).toEqual(original);
  });

  it("keep one ID when the calendar rewrites them under another event and flight", () => {
    const previous = createSchedule();

    const merged = mergeLegs(previous, [buildParsedLeg("1 ATL-DEN", 10.5), DEN_SFO, SFO_ATL], { nowHour: 20 });

    expect(listLegIds(merged)).toEqual(listLegIds(previous));
  });

  it("are replaced by a later flight from the same origin", () => {
    const merged = mergeLegs(createSchedule(), [buildParsedLeg("DL9 ATL-SFO", 16), SFO_ATL], { nowHour: 14 });

    expect(listFlights(merged)).toEqual(["DL9", "DL3"]);
  });

  it("are removed with their trip once it has ended", () => {
    expect(mergeLegs(createSchedule(), [], { nowHour: 62 }).trips).toEqual([]);
  });
});

describe("any sequence of reads", () => {
  const legPool = ["ATL-DEN", "DEN-ATL", "ATL-DEN", "DEN-SFO", "SFO-DEN", "DEN-ATL"];
  const legsArbitrary = fc
    .tuple(
      ...legPool.map((route, index) =>
        fc
          .tuple(fc.constantFrom("DL1", "DL2"), fc.nat(10), fc.constantFrom("a", "b", "c"))
          .map(([flight, delayHours, eventId]) =>
            buildParsedLeg(`${flight} ${route}`, 14 * index + delayHours, { eventId }),
          ),
      ),
    )
    .chain((legs) => fc.subarray(legs));

  function assertAfterEachRead(assertSchedule) {
    const property = fc.property(fc.array(legsArbitrary, { maxLength: 8 }), (reads) => {
      let schedule = EMPTY_SCHEDULE;
      reads.forEach((legs, index) => {
        const options = { nowHour: 15 * (index - 1) };
        schedule = mergeLegs(schedule, legs, options);
        assertSchedule(schedule, legs, options);
      });
    });
    fc.assert(property, { seed: 20270914, numRuns: 500 });
  }

  it("never repeats an ID", () => {
    assertAfterEachRead(({ trips }) => {
      const ids = trips.flatMap((trip) => [trip, ...trip.legs, ...trip.layovers]).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it("is unchanged by a repeat of the last read", () => {
    assertAfterEachRead((schedule, legs, options) => expect(mergeLegs(schedule, legs, options)).toBe(schedule));
  });
});
