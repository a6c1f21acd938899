import { addMillis, DAY_MS, getDurationMs, isBefore, type Instant } from "../../time/instant";
import { getLastLeg, getReleaseTime } from "./duties";
import { isHomeAirport } from "./groupTrips";
import type { Layover, ParsedTrip, Trip } from "./types";

/** How long a trip that ends away from home stays current, while the rest of a reroute is not in the calendar. */
const OPEN_ENDED_TRIP_RETENTION_MS = 2 * DAY_MS;

export function isOpenEnded(trip: ParsedTrip, homeAirports: string[]): boolean {
  return !isHomeAirport(getLastLeg(trip).to, homeAirports);
}

/** Returns the trip in progress, if any, followed by the later ones. */
export function listUpcomingTrips<Item extends ParsedTrip>(
  trips: Item[],
  homeAirports: string[],
  now: Instant,
): Item[] {
  return trips.filter((trip, index) => {
    if (isBefore(now, getReleaseTime(trip))) return true;

    const retainedUntil = addMillis(getLastLeg(trip).arriveAt, OPEN_ENDED_TRIP_RETENTION_MS);
    const nextTrip = trips[index + 1];
    const isSuperseded = nextTrip !== undefined && isBefore(nextTrip.legs[0].departAt, addMillis(now, DAY_MS));
    return isOpenEnded(trip, homeAirports) && isBefore(now, retainedUntil) && !isSuperseded;
  });
}

/** Returns the layover in progress, if any, followed by the later ones. */
export function listUpcomingLayovers(trips: Trip[], now: Instant): Layover[] {
  return trips.flatMap((trip) => trip.layovers).filter((layover) => isBefore(now, layover.endAt));
}

export function isLayoverInProgress(layover: Layover, now: Instant): boolean {
  return !isBefore(now, layover.startAt) && isBefore(now, layover.endAt);
}

/** Sums the scheduled time of the legs that are not deadheads. */
export function getBlockTimeMs({ legs }: Trip): number {
  return legs.reduce((totalMs, leg) => totalMs + (leg.deadhead ? 0 : getDurationMs(leg.departAt, leg.arriveAt)), 0);
}
