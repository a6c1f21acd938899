import { z } from "zod";

import { addMillis, DAY_MS, isBefore, type Instant } from "../../time/instant";
import { legSchema, type Leg, type Trip } from "./types";

/** A whole trip that appears further ahead than this is a newly published month, not a change. */
const NEW_TRIP_HORIZON_MS = 14 * DAY_MS;

export const scheduleChangeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("leg_added"), leg: legSchema }),
  z.object({ type: z.literal("leg_dropped"), leg: legSchema }),
  z.object({ type: z.literal("leg_changed"), leg: legSchema, previousLeg: legSchema }),
  z.object({ type: z.literal("layover_added"), layoverId: z.string() }),
]);

export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;
export type LegChange = Exclude<ScheduleChange, { type: "layover_added" }>;

/** Returns the legs as the user last acknowledged them, by undoing `changes`. */
function getAcknowledgedLegs(trips: Trip[], changes: ScheduleChange[]): Map<string, Leg> {
  const legsById = new Map(trips.flatMap((trip) => trip.legs).map((leg) => [leg.id, leg]));
  for (const change of changes) {
    if (change.type === "leg_added") legsById.delete(change.leg.id);
    if (change.type === "leg_dropped") legsById.set(change.leg.id, change.leg);
    if (change.type === "leg_changed") legsById.set(change.leg.id, change.previousLeg);
  }
  return legsById;
}

function compareLeg(previousLeg: Leg | undefined, leg: Leg): LegChange[] {
  if (!previousLeg) return [{ type: "leg_added", leg }];
  const isChanged = (["to", "departAt", "arriveAt", "reportAt"] as const).some(
    (field) => previousLeg[field] !== leg[field],
  );
  return isChanged ? [{ type: "leg_changed", leg, previousLeg }] : [];
}

/**
 * Returns what differs between `trips` and the schedule that the user last acknowledged, so a change that the
 * calendar reverts disappears. Legs that have arrived are left out.
 */
export function listScheduleChanges(
  previous: { trips: Trip[]; changes: ScheduleChange[] },
  trips: Trip[],
  now: Instant,
): ScheduleChange[] {
  const acknowledgedLegs = getAcknowledgedLegs(previous.trips, previous.changes);
  const newTripHorizon = addMillis(now, NEW_TRIP_HORIZON_MS);
  const comparedTrips = trips.filter(
    ({ legs }) => isBefore(legs[0].departAt, newTripHorizon) || legs.some(({ id }) => acknowledgedLegs.has(id)),
  );
  const legs = comparedTrips.flatMap((trip) => trip.legs);
  const legIds = new Set(legs.map(({ id }) => id));

  const legChanges: LegChange[] = [
    ...[...acknowledgedLegs.values()]
      .filter(({ id }) => !legIds.has(id))
      .map((leg) => ({ type: "leg_dropped" as const, leg })),
    ...legs.flatMap((leg) => compareLeg(acknowledgedLegs.get(leg.id), leg)),
  ].filter(({ leg }) => isBefore(now, leg.arriveAt));
  const changedLegIds = new Set(legChanges.map(({ leg }) => leg.id));

  const acknowledgedLayoverIds = new Set(previous.trips.flatMap((trip) => trip.layovers).map(({ id }) => id));
  for (const change of previous.changes) {
    if (change.type === "layover_added") acknowledgedLayoverIds.delete(change.layoverId);
  }
  const addedLayovers = comparedTrips
    .filter((trip) => trip.legs.some(({ id }) => changedLegIds.has(id)))
    .flatMap((trip) => trip.layovers)
    .filter(({ id, endAt }) => !acknowledgedLayoverIds.has(id) && isBefore(now, endAt));

  return [
    ...legChanges.sort((a, b) => a.leg.departAt.localeCompare(b.leg.departAt)),
    ...addedLayovers.map(({ id }) => ({ type: "layover_added" as const, layoverId: id })),
  ];
}
