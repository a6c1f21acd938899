import { FixedOffsetZone } from "luxon";

import { getCity, type Airport } from "../geo/airports";
import { HOUR_MS, MINUTE_MS, toMillis, type Instant } from "../time/instant";
import { getUtcOffsetMs } from "../time/wallClock";

/** Abbreviations by standard UTC offset in hours. Intl gives only "GMT-5" on Android. */
type Abbreviations = Record<string, [standard: string, daylight?: string]>;

const NORTH_AMERICA: Abbreviations = {
  "-3.5": ["NST", "NDT"],
  "-4": ["AST", "ADT"],
  "-5": ["EST", "EDT"],
  "-6": ["CST", "CDT"],
  "-7": ["MST", "MDT"],
  "-8": ["PST", "PDT"],
  "-9": ["AKST", "AKDT"],
  "-10": ["HST", "HDT"],
};

const EUROPE: Abbreviations = { "0": ["WET", "WEST"], "1": ["CET", "CEST"], "2": ["EET", "EEST"] };

const ABBREVIATIONS_BY_COUNTRY: Record<string, Abbreviations> = {
  US: NORTH_AMERICA,
  CA: NORTH_AMERICA,
  PR: NORTH_AMERICA,
  GB: { "0": ["GMT", "BST"] },
  IE: { "0": ["GMT", "IST"] },
  JP: { "9": ["JST"] },
  KR: { "9": ["KST"] },
  AU: { "8": ["AWST"], "9.5": ["ACST", "ACDT"], "10": ["AEST", "AEDT"] },
};

/** "EST", or "UTC+5:30" where no abbreviation is listed. */
export function formatZoneAbbreviation(instant: Instant, { timeZone, cityId }: Airport): string {
  const year = new Date(toMillis(instant)).getUTCFullYear();
  const offsetMs = getUtcOffsetMs(instant, timeZone);
  const standardOffsetMs = Math.min(
    getUtcOffsetMs(Date.UTC(year, 0), timeZone),
    getUtcOffsetMs(Date.UTC(year, 6), timeZone),
  );

  const abbreviations =
    ABBREVIATIONS_BY_COUNTRY[getCity(cityId).country] ?? (timeZone.startsWith("Europe/") ? EUROPE : {});
  const [standard, daylight] = abbreviations[standardOffsetMs / HOUR_MS] ?? [];
  return (offsetMs === standardOffsetMs ? standard : daylight) ?? FixedOffsetZone.instance(offsetMs / MINUTE_MS).name;
}
