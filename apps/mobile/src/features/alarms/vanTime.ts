import { getAirport } from "../../geo/airports";
import { addMillis, isBefore, MINUTE_MS, toIsoString, toMillis, type Instant } from "../../time/instant";
import { getLocalEpochDay, getLocalMinuteOfDay, resolveLocalTime } from "../../time/wallClock";
import type { AlarmTarget } from "./alarmTargets";

/** How long before report the van is assumed to leave when nothing else is known. */
export const DEFAULT_VAN_OFFSET_MS = 45 * MINUTE_MS;
const DEFAULT_VAN_MINUTE_OF_DAY = 8 * 60;

/** Suggests the calendar's van time, else report minus the `lastOffsetMs` used at this hotel. */
export function suggestVanMinuteOfDay(
  { airport, leg, reportAt }: AlarmTarget,
  lastOffsetMs = DEFAULT_VAN_OFFSET_MS,
): number {
  const vanAt = leg?.vanAt ?? (reportAt && addMillis(reportAt, -lastOffsetMs));
  return vanAt ? getLocalMinuteOfDay(vanAt, getAirport(airport).timeZone) : DEFAULT_VAN_MINUTE_OF_DAY;
}

/** Returns the last `minuteOfDay` before departure in the airport's zone, or the next one if there is no departure. */
export function resolveVanTime({ airport, leg, arriveAt }: AlarmTarget, minuteOfDay: number, now: Instant): string {
  const { timeZone } = getAirport(airport);
  const boundaryMs = leg ? toMillis(leg.departAt) : Math.max(toMillis(now), toMillis(arriveAt ?? now));
  const epochDay = getLocalEpochDay(boundaryMs, timeZone);
  const lastDayBefore = resolveLocalTime(epochDay, minuteOfDay, timeZone) < boundaryMs ? epochDay : epochDay - 1;
  return toIsoString(resolveLocalTime(leg ? lastDayBefore : lastDayBefore + 1, minuteOfDay, timeZone));
}

export type AlarmErrorCode = "van_in_past" | "van_before_arrival" | "wake_in_past";

export function validateAlarmTimes(
  { arriveAt }: AlarmTarget,
  { vanAt, fireAt }: { vanAt: string; fireAt: string },
  now: Instant,
): AlarmErrorCode | null {
  if (!isBefore(now, vanAt)) return "van_in_past";
  if (arriveAt && isBefore(vanAt, arriveAt)) return "van_before_arrival";
  if (!isBefore(now, fireAt)) return "wake_in_past";
  return null;
}
