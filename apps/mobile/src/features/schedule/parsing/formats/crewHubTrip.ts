import { extractLineRows, isCrewSchedule, type LineFormat } from "../extractLineRows";
import { findPairingId, parseDate, parseLegRow, parseLocalTime } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, matchGroups, TIME, WEEKDAY } from "../patterns";
import type { ClockTime, NormalizedEvent, Row } from "../rows";

const ZONE = String.raw`(?: [A-Z]{1,3}T| UTC)?(?: ?[+-][\d:]{1,5})?`;
const DEPARTURE = `(?<from>[A-Z]{3}) (?<departure>${TIME})(?<departureZone>${ZONE})`;
const ARRIVAL = `(?<to>[A-Z]{3}) (?<arrival>${TIME})(?<arrivalZone>${ZONE})`;
const LOCATION_PATTERN = /^TRIP:(?<pairingId>\w+)/;

const UTC_OFFSET_HOURS: Partial<Record<string, number>> = {
  UTC: 0,
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
};

/** Under the heading "LOCAL" the airport's zone wins, because abbreviations are ambiguous: Havana also has CDT. */
function parseZonedTime(
  text: string | undefined,
  zone: string | undefined,
  event: NormalizedEvent,
): ClockTime | undefined {
  const time = parseLocalTime(text);
  const offsetHours = event.lines[0] === "LOCAL" ? undefined : UTC_OFFSET_HOURS[zone?.trim() ?? ""];
  return time && offsetHours !== undefined ? { ...time, utcOffsetMinutes: offsetHours * 60 } : time;
}

const FORMAT: LineFormat = {
  leg: {
    pattern: compilePattern`^${MARKER}${FLIGHT} ${DEPARTURE} ${ARRIVAL}(?<suffix>.*)`,
    parseLine: (groups, event) => ({
      ...parseLegRow(groups),
      departure: parseZonedTime(groups.departure, groups.departureZone, event),
      arrival: parseZonedTime(groups.arrival, groups.arrivalZone, event),
      pairingId: matchGroups(LOCATION_PATTERN, event.location)?.pairingId ?? findPairingId(event.title),
    }),
  },
  headers: [
    {
      pattern: compilePattern`^${WEEKDAY}[A-Z],? (?<month>[A-Z]{3}) (?<day>\d\d?)$`,
      parseLine: (groups) => ({ date: parseDate(groups) }),
    },
    {
      pattern: compilePattern`^REPORT (?<time>${TIME})(?<zone>${ZONE})`,
      parseLine: ({ time, zone }, event) => ({ report: parseZonedTime(time, zone, event) }),
    },
  ],
  isHotelLine: (line, previousLine) => previousLine.startsWith("LAYOVER ") && !line.startsWith("SYNCED FROM "),
};

/**
 * Southwest CrewHub, one all-day event per trip. Day headers have no year.
 *
 *     HB7Q
 *     LOCAL
 *     Tue Oct 12
 *     Report 13:10 CDT
 *     905 HOU 14:10 CDT   LAS 15:15 PDT
 *     Layover 15hr 20m
 *     Mojave Star Hotel
 *     (800) 555-0155
 */
export function extractCrewHubTrip(event: NormalizedEvent): Row[] {
  const rows = extractLineRows(event, FORMAT);
  return isCrewSchedule(rows) ? rows : [];
}
