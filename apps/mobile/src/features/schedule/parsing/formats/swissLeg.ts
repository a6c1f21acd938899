import { isPlausibleLeg } from "../isPlausibleLeg";
import { parseLegRow, parseLocalTime, parseUtcTime } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, matchGroups, TIME } from "../patterns";
import type { ClockTime, NormalizedEvent, Row } from "../rows";

const TITLE_PATTERN = compilePattern`^${MARKER}${FLIGHT} (?<from>[A-Z]{3}) (?<departure>${TIME}) (?<to>[A-Z]{3}) (?<arrival>${TIME})(?<suffix>.*)`;
const LOCAL_AND_UTC_TIME = String.raw`(?<local>${TIME})(?: ?\((?<utc>${TIME})Z\))?`;
const REPORT_PATTERN = compilePattern`^REPORTING TIME:${LOCAL_AND_UTC_TIME}`;
const DEPARTURE_PATTERN = compilePattern`^DEPARTURE TIME:${LOCAL_AND_UTC_TIME}`;
const ARRIVAL_PATTERN = compilePattern`^ARRIVAL TIME:${LOCAL_AND_UTC_TIME}`;

function findTime(pattern: RegExp, notes: string): ClockTime | undefined {
  const groups = matchGroups(pattern, notes);
  return parseUtcTime(groups?.utc) ?? parseLocalTime(groups?.local);
}

/**
 * SWISS, one event per leg. The title has local times and ends with the role, which is "[DH]" on a deadhead.
 *
 *     LX1952 ZRH 0725 BCN 0910 320 [FO]
 *     Reporting time: 06:15 (04:15Z)
 *     Departure time: 07:25 (05:25Z)
 *     Arrival time: 09:10 (07:10Z)
 */
export function extractSwissLeg(event: NormalizedEvent): Row[] {
  const title = matchGroups(TITLE_PATTERN, event.title);
  const row = title && parseLegRow(title);
  if (!row || !isPlausibleLeg(row, event)) return [];

  return [
    {
      ...row,
      report: findTime(REPORT_PATTERN, event.notes),
      departure: findTime(DEPARTURE_PATTERN, event.notes) ?? row.departure,
      arrival: findTime(ARRIVAL_PATTERN, event.notes) ?? row.arrival,
    },
  ];
}
