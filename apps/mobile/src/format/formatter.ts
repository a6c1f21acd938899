import type { Airport } from "../geo/airports";
import type { Instant } from "../time/instant";
import { formatInZone, formatWeekdayAndDate, isSameLocalDay } from "./dates";
import { formatZoneAbbreviation } from "./zoneAbbreviation";

const KM_PER_MILE = 1.609344;

interface DisplayPreferences {
  units: "F" | "C";
  distanceUnit: "mi" | "km";
  uses24HourClock: boolean;
}

/** Formats the values that depend on the user's display preferences. */
export interface Formatter {
  /** "14:05" or "2:05 PM" */
  formatTime: (instant: Instant, timeZone: string) => string;
  /** "14:05 EST" */
  formatAirportTime: (instant: Instant, airport: Airport) => string;
  /** "as of 06:18", with the day if it is not today. */
  formatAsOf: (instant: Instant, timeZone: string, now: Instant) => string;
  /** "52°" */
  formatDegrees: (tempC: number) => string;
  /** "52°F" */
  formatTemperature: (tempC: number) => string;
  /** "41° / 23°" */
  formatHighAndLow: (range: { highC: number; lowC: number }) => string;
  /** "0.4 mi" or "12 km" */
  formatDistance: (distanceKm: number) => string;
}

export function formatClockTime(instant: Instant, timeZone: string, uses24HourClock: boolean): string {
  return formatInZone(instant, timeZone, uses24HourClock ? "HH:mm" : "h:mm\u00a0a");
}

export function createFormatter({ units, distanceUnit, uses24HourClock }: DisplayPreferences): Formatter {
  function formatTime(instant: Instant, timeZone: string): string {
    return formatClockTime(instant, timeZone, uses24HourClock);
  }

  function formatDegrees(tempC: number): string {
    return `${Math.round(units === "F" ? tempC * 1.8 + 32 : tempC)}°`;
  }

  return {
    formatTime,
    formatDegrees,
    formatAirportTime: (instant, airport) =>
      `${formatTime(instant, airport.timeZone)} ${formatZoneAbbreviation(instant, airport)}`,
    formatTemperature: (tempC) => `${formatDegrees(tempC)}${units}`,
    formatHighAndLow: ({ highC, lowC }) => `${formatDegrees(highC)} / ${formatDegrees(lowC)}`,
    formatAsOf(instant, timeZone, now) {
      const stamp = `as of ${formatTime(instant, timeZone)}`;
      return isSameLocalDay(instant, now, timeZone) ? stamp : `${stamp} ${formatWeekdayAndDate(instant, timeZone)}`;
    },
    formatDistance(distanceKm) {
      const distance = distanceUnit === "mi" ? distanceKm / KM_PER_MILE : distanceKm;
      return `${distance.toFixed(distance < 10 ? 1 : 0)} ${distanceUnit}`;
    },
  };
}
