import { addMillis, getDurationMs, HOUR_MS, isBefore, type Instant } from "../../time/instant";
import { MIN_REST_MS } from "./groupTrips";
import type { Leg, NonEmptyArray, ParsedTrip, Trip } from "./types";

const ESTIMATED_REPORT_LEAD_MS = HOUR_MS;
const RELEASE_DELAY_MS = HOUR_MS;

/** A run of legs with no gap of 8 hours or more. */
export interface Duty {
  legs: NonEmptyArray<Leg>;
}

export function getLastLeg<TripLeg>({ legs }: { legs: NonEmptyArray<TripLeg> }): TripLeg {
  return legs.at(-1) ?? legs[0];
}

/** Returns the report time that the calendar states for a duty's first leg, or else an estimate. */
export function getReportTime(firstLeg: Leg): string {
  return firstLeg.reportAt ?? addMillis(firstLeg.departAt, -ESTIMATED_REPORT_LEAD_MS);
}

/** Returns the last arrival plus one hour. */
export function getReleaseTime(duty: Pick<ParsedTrip, "legs">): string {
  return addMillis(getLastLeg(duty).arriveAt, RELEASE_DELAY_MS);
}

export function listDuties(trip: Trip): Duty[] {
  const duties: Duty[] = [];
  for (const leg of trip.legs) {
    const duty = duties.at(-1);
    if (duty && getDurationMs(getLastLeg(duty).arriveAt, leg.departAt) < MIN_REST_MS) duty.legs.push(leg);
    else duties.push({ legs: [leg] });
  }
  return duties;
}

/** Returns each airport once, in the order flown. */
export function listDutyAirports({ legs }: Duty): string[] {
  return [...new Set(legs.flatMap(({ from, to }) => [from, to]))];
}

/** Returns the duty in progress, if any, followed by the later ones. */
export function listUpcomingDuties(trips: Trip[], now: Instant): Duty[] {
  return trips.flatMap(listDuties).filter((duty) => isBefore(now, getReleaseTime(duty)));
}
