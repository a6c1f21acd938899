import { DAY_MS, getDurationMs, isBefore } from "../../../time/instant";
import { getLastLeg, getReleaseTime } from "../duties";
import { groupTrips, isHomeAirport, MAX_LAYOVER_MS } from "../groupTrips";
import type { Leg, ParsedTrip, Schedule } from "../types";

function findLatestDepartedTrip<Item extends ParsedTrip>(trips: Item[], nowMs: number): Item | undefined {
  return trips.filter(({ legs }) => isBefore(legs[0].departAt, nowMs)).at(-1);
}

/** True if two consecutive legs cannot both be flown: they overlap, or leave the same airport within a day. */
function areInConflict(earlier: Leg | undefined, later: Leg | undefined): boolean {
  if (!earlier || !later) return false;
  if (isBefore(later.departAt, earlier.arriveAt)) return true;
  return earlier.from === later.from && getDurationMs(earlier.departAt, later.departAt) < DAY_MS;
}

function insertFlownLegs(calendarLegs: Leg[], flownLegs: Leg[]): Leg[] {
  const legs = [...calendarLegs];
  let index = legs.length;

  // Latest first, so that each leg is checked against the leg that really follows it.
  for (const leg of [...flownLegs].reverse()) {
    while (isBefore(leg.departAt, legs[index - 1]?.departAt ?? -Infinity)) index -= 1;
    if (!areInConflict(legs[index - 1], leg) && !areInConflict(leg, legs[index])) legs.splice(index, 0, leg);
  }
  return legs;
}

/** A trip that stops away from home is waiting for the rest of a reroute, or for a calendar that read as empty. */
function isInProgress(trip: ParsedTrip<Leg>, droppedLegs: Leg[], homeAirports: string[], nowMs: number): boolean {
  const lastLeg = getLastLeg(trip);
  if (!isHomeAirport(lastLeg.to, homeAirports)) return getDurationMs(lastLeg.arriveAt, nowMs) <= MAX_LAYOVER_MS;
  return [lastLeg, ...droppedLegs].some((leg) => isBefore(nowMs, getReleaseTime({ legs: [leg] })));
}

/** Returns `calendarLegs`, which must be sorted by departure, plus the current trip's departed legs that it lacks. */
export function restoreFlownLegs(
  calendarLegs: Leg[],
  previous: Schedule,
  homeAirports: string[],
  nowMs: number,
): Leg[] {
  const previousTrip = findLatestDepartedTrip(previous.trips, nowMs);
  if (!previousTrip) return calendarLegs;

  const calendarLegIds = new Set(calendarLegs.map(({ id }) => id));
  const isDropped = ({ id }: Leg): boolean => !calendarLegIds.has(id);
  const flownLegs = previousTrip.legs.filter((leg) => isDropped(leg) && isBefore(leg.departAt, nowMs));
  if (flownLegs.length === 0) return calendarLegs;

  // The legs that earlier reads dropped are in `removedTrips`, under the same trip ID.
  const removedParts = previous.removedTrips.map(({ item }) => item).filter(({ id }) => id === previousTrip.id);
  const droppedLegs = [previousTrip, ...removedParts].flatMap((part) => part.legs).filter(isDropped);

  const legs = insertFlownLegs(calendarLegs, flownLegs);
  const currentTrip = findLatestDepartedTrip(groupTrips(legs, homeAirports), nowMs);
  if (!currentTrip || !isInProgress(currentTrip, droppedLegs, homeAirports, nowMs)) return calendarLegs;
  return legs.filter((leg) => !isDropped(leg) || currentTrip.legs.includes(leg));
}
