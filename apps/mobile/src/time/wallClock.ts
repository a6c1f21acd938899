// A wall-clock value is a local date and time, encoded as the epoch milliseconds of the same reading in UTC.
import { IANAZone } from "luxon";

import { DAY_MS, MINUTE_MS, toMillis, type Instant } from "./instant";

const midnightOffsetsMs = new Map<string, number>();

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(epochMs) * MINUTE_MS;
}

function getMidnightOffsetMs(epochDay: number, timeZone: string): number {
  const key = `${timeZone} ${epochDay}`;
  const offsetMs = midnightOffsetsMs.get(key) ?? lookUpOffsetMs(epochDay * DAY_MS, timeZone);
  midnightOffsetsMs.set(key, offsetMs);
  return offsetMs;
}

/** Intl lookups are slow on Hermes, so a UTC day without a clock change uses one cached offset. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const epochMs = toMillis(instant);
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, timeZone);
  return offsetMs === getMidnightOffsetMs(epochDay + 1, timeZone) ? offsetMs : lookUpOffsetMs(epochMs, timeZone);
}

export function toWallClockMs(instant: Instant, timeZone: string): number {
  const epochMs = toMillis(instant);
  return epochMs + getUtcOffsetMs(epochMs, timeZone);
}

/** Returns the local date as a count of days since 1970-01-01. */
export function getLocalEpochDay(instant: Instant, timeZone: string): number {
  return Math.floor(toWallClockMs(instant, timeZone) / DAY_MS);
}

export function getLocalMinuteOfDay(instant: Instant, timeZone: string): number {
  return Math.floor((toWallClockMs(instant, timeZone) % DAY_MS) / MINUTE_MS);
}

/** Returns epoch milliseconds. A repeated local time gives the earlier instant; a skipped one moves forward. */
export function resolveLocalTime(epochDay: number, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const beforeChangeMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  if (toWallClockMs(beforeChangeMs, timeZone) === wallClockMs) return beforeChangeMs;

  const afterChangeMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  return toWallClockMs(afterChangeMs, timeZone) === wallClockMs ? afterChangeMs : beforeChangeMs;
}
