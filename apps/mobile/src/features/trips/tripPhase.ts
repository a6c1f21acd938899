import { addMillis, getDurationMs, HOUR_MS, isBefore, type Instant } from "../../time/instant";
import type { Alarm } from "../alarms/alarm";
import { listAlarmTargets, type AlarmTarget } from "../alarms/alarmTargets";
import { getLastLeg } from "../schedule/duties";
import { isOpenEnded, listUpcomingTrips } from "../schedule/tripQueries";
import type { Leg, Trip } from "../schedule/types";

/** From this long before a trip's first report, the briefing matters more than the bag. */
const REPORT_PHASE_MS = 3 * HOUR_MS;
const HOME_PHASE_MS = 12 * HOUR_MS;

/** Where the user is in `trip`, judged from the schedule alone. */
export type TripPhase = { trip: Trip } & (
  | { type: "upcoming" | "packing" | "report" | "departure"; leg: Leg }
  | { type: "in_flight"; leg: Leg; legIndex: number; fraction: number }
  | { type: "layover"; target: AlarmTarget }
  | { type: "van"; target: AlarmTarget; alarm: Alarm }
  | { type: "home"; nextTrip?: Trip }
);

interface PhaseInput {
  trips: Trip[];
  alarms: Alarm[];
  homeAirports: string[];
  packLeadHours: number;
  now: Instant;
}

function getPhaseInTrip(trip: Trip, { alarms, homeAirports, packLeadHours, now }: PhaseInput): TripPhase {
  const legIndex = trip.legs.findIndex(({ arriveAt }) => isBefore(now, arriveAt));
  const leg = trip.legs[legIndex];
  if (leg && !isBefore(now, leg.departAt)) {
    return {
      type: "in_flight",
      trip,
      leg,
      legIndex,
      fraction: getDurationMs(leg.departAt, now) / getDurationMs(leg.departAt, leg.arriveAt),
    };
  }

  const target = listAlarmTargets(trip, homeAirports).find((candidate) => candidate.leg === leg);
  const timeToReportMs = target?.reportAt ? getDurationMs(now, target.reportAt) : 0;
  if (leg && timeToReportMs <= 0) return { type: "departure", trip, leg };
  if (leg && legIndex === 0 && timeToReportMs > REPORT_PHASE_MS)
    return { type: timeToReportMs > packLeadHours * HOUR_MS ? "upcoming" : "packing", trip, leg };
  if (!target) return { type: "home", trip };

  const alarm = alarms.find(({ id }) => id === target.id);
  const isAtHome = leg !== undefined && !target.layover;
  if (alarm && !isAtHome && isBefore(now, alarm.vanAt)) return { type: "van", trip, target, alarm };
  return leg && (isAtHome || alarm) ? { type: "report", trip, leg } : { type: "layover", trip, target };
}

/** Returns the phase of the trip that matters now, or undefined if there is none. */
export function getTripPhase(input: PhaseInput): TripPhase | undefined {
  const { trips, homeAirports, now } = input;
  const nextPhase = listUpcomingTrips(trips, homeAirports, now)
    .slice(0, 2)
    .map((trip) => getPhaseInTrip(trip, input))
    .find(({ type }) => type !== "home");
  if (nextPhase && nextPhase.type !== "upcoming") return nextPhase;

  const lastTrip = trips.findLast((trip) => !isBefore(now, getLastLeg(trip).arriveAt));
  const isJustHome =
    lastTrip &&
    !isOpenEnded(lastTrip, homeAirports) &&
    isBefore(now, addMillis(getLastLeg(lastTrip).arriveAt, HOME_PHASE_MS));
  return isJustHome ? { type: "home", trip: lastTrip, nextTrip: nextPhase?.trip } : nextPhase;
}
