import { getLastLeg, getReportTime, listDuties } from "../schedule/duties";
import { isOpenEnded } from "../schedule/tripQueries";
import type { Layover, Leg, Trip } from "../schedule/types";

/** A rest that an alarm can end: before a duty, or after a trip that ends away from home. */
export interface AlarmTarget {
  id: string;
  airport: string;
  /** Absent before a trip's first duty. */
  arriveAt?: string;
  layover?: Layover;
  /** The first leg of the next duty. Absent after a trip that ends away from home. */
  leg?: Leg;
  reportAt: string | null;
}

export function listAlarmTargets(trip: Trip, homeAirports: string[]): AlarmTarget[] {
  const targets: AlarmTarget[] = [];
  let arriveAt: string | undefined;

  for (const duty of listDuties(trip)) {
    const [leg] = duty.legs;
    const layover = trip.layovers.find(({ endAt }) => endAt === leg.departAt);
    const id = layover?.id ?? (arriveAt ? `${leg.id}-report` : `${trip.id}-start`);
    targets.push({ id, airport: layover?.airport ?? leg.from, arriveAt, layover, leg, reportAt: getReportTime(leg) });
    arriveAt = getLastLeg(duty).arriveAt;
  }

  if (isOpenEnded(trip, homeAirports))
    targets.push({ id: `${trip.id}-end`, airport: getLastLeg(trip).to, arriveAt, reportAt: null });
  return targets;
}

export function indexAlarmTargets(trips: Trip[], homeAirports: string[]): Map<string, AlarmTarget> {
  return new Map(trips.flatMap((trip) => listAlarmTargets(trip, homeAirports)).map((target) => [target.id, target]));
}
