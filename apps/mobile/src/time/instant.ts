import type { DateTime } from "luxon";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string as stored, epoch milliseconds, or a luxon value such as `now`. */
export type Instant = string | number | DateTime;

export function toMillis(instant: Instant): number {
  return typeof instant === "string" ? Date.parse(instant) : instant.valueOf();
}

/** Returns the stored form of an instant: UTC, in whole seconds. */
export function toIsoString(instant: Instant): string {
  return `${new Date(toMillis(instant)).toISOString().slice(0, 19)}Z`;
}

export function addMillis(instant: Instant, durationMs: number): string {
  return toIsoString(toMillis(instant) + durationMs);
}

/** Returns `end - start`, which is negative if `end` is earlier. */
export function getDurationMs(start: Instant, end: Instant): number {
  return toMillis(end) - toMillis(start);
}

export function isBefore(instant: Instant, other: Instant): boolean {
  return toMillis(instant) < toMillis(other);
}
