import { buildTrip } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { listScheduleChanges } from "./scheduleChanges";

const ORIGINAL = buildTrip();

function buildRetimedTrip(departAt) {
  return buildTrip({ inbound: { departAt } });
}

/** Applies each schedule in turn, without dismissing the changes in between. */
function accumulateChanges([first, ...later], now = START_TIME) {
  return later.reduce((previous, trips) => ({ trips, changes: listScheduleChanges(previous, trips, now) }), {
    trips: first,
    changes: [],
  }).changes;
}

it("keeps the original time of a leg that is retimed twice", () => {
  const changes = accumulateChanges([
    [ORIGINAL],
    [buildRetimedTrip("2027-02-10T15:30:00Z")],
    [buildRetimedTrip("2027-02-10T16:00:00Z")],
  ]);

  expect(changes).toMatchObject([
    {
      type: "leg_changed",
      previousLeg: { departAt: "2027-02-10T15:00:00Z" },
      leg: { departAt: "2027-02-10T16:00:00Z" },
    },
  ]);
});

it("lists nothing for a trip that vanishes and returns", () => {
  expect(accumulateChanges([[ORIGINAL], [], [ORIGINAL]])).toEqual([]);
});

it("lists the legs and the layover of an added trip", () => {
  expect(accumulateChanges([[], [ORIGINAL]]).map(({ type }) => type)).toEqual([
    "leg_added",
    "leg_added",
    "layover_added",
  ]);
});

it("lists nothing for a trip that appears more than 14 days ahead", () => {
  expect(accumulateChanges([[], [ORIGINAL]], "2027-01-20T00:00:00Z")).toEqual([]);
});

it("omits a dropped leg that has already arrived", () => {
  expect(accumulateChanges([[ORIGINAL], []], "2027-02-10T00:00:00Z")).toMatchObject([
    { type: "leg_dropped", leg: { flight: "DL101" } },
  ]);
});
