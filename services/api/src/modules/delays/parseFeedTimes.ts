import { DateTime } from "luxon";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../durations.ts";

const UTC_OFFSET_HOURS: Record<string, number> = {
  UTC: 0,
  GMT: 0,
  NDT: -2.5,
  NST: -3.5,
  ADT: -3,
  AST: -4,
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
  AKDT: -8,
  AKST: -9,
  HDT: -9,
  HST: -10,
  SST: -11,
  CHST: 10,
};

const END_TIME_PATTERN = /^(?<hour>0?[1-9]|1[0-2]):(?<minute>[0-5]\d) ?(?<meridiem>[AP]M) (?<zone>[A-Z]+)\.?$/;

/** Parses "Wed Nov 4 19:33:51 2026 GMT". Throws on any other format. */
export function parseUpdateTime(text: string): string {
  const time = DateTime.fromFormat(text, "EEE MMM d HH:mm:ss yyyy 'GMT'", { zone: "utc", locale: "en-US" });
  if (!time.isValid) throw new Error(`Update_Time is not a valid time, received "${text}"`);
  return time.toISO();
}

/** Returns the occurrence of a time such as "1:15 pm PDT" that is nearest `updatedAt`, or null for other text. */
export function parseEndTime(text: string, updatedAt: string): string | null {
  const { hour, minute, meridiem, zone = "" } = END_TIME_PATTERN.exec(text.toUpperCase())?.groups ?? {};
  const offsetHours = UTC_OFFSET_HOURS[zone];
  if (offsetHours === undefined) return null;

  const localHour = (Number(hour) % 12) + (meridiem === "PM" ? 12 : 0);
  const utcTimeOfDayMs = (localHour - offsetHours) * HOUR_MS + Number(minute) * MINUTE_MS;
  const epochDay = Math.round((Date.parse(updatedAt) - utcTimeOfDayMs) / DAY_MS);
  return new Date(epochDay * DAY_MS + utcTimeOfDayMs).toISOString();
}

/** Parses a duration such as "1 hour and 5 minutes". Returns null if `text` has neither hours nor minutes. */
export function parseDurationMinutes(text: string): number | null {
  const hours = /(\d+) hour/i.exec(text)?.[1];
  const minutes = /(\d+) minute/i.exec(text)?.[1];
  if (hours === undefined && minutes === undefined) return null;
  return Number(hours ?? 0) * 60 + Number(minutes ?? 0);
}
