import { DateTime } from "luxon";

import { DAY_MS, type Instant } from "../time/instant";
import { getLocalEpochDay, toWallClockMs } from "../time/wallClock";

/** Formats with a luxon `pattern`. The fixed locale makes luxon use its own English names instead of Intl. */
export function formatInZone(instant: Instant, timeZone: string, pattern: string): string {
  return DateTime.fromMillis(toWallClockMs(instant, timeZone), { zone: "utc", locale: "en-US" }).toFormat(pattern);
}

/** "Feb 9" */
export function formatDate(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, "LLL d");
}

/** "Tue" */
export function formatWeekday(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, "ccc");
}

/** "Tue, Feb 9" */
export function formatWeekdayAndDate(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, "ccc, LLL d");
}

/** "Tue, Feb 9" for a count of days since 1970-01-01. */
export function formatEpochDay(epochDay: number): string {
  return formatWeekdayAndDate(epochDay * DAY_MS, "UTC");
}

export function isSameLocalDay(instant: Instant, other: Instant, timeZone: string): boolean {
  return getLocalEpochDay(instant, timeZone) === getLocalEpochDay(other, timeZone);
}
