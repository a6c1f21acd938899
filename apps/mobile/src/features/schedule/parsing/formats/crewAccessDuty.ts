import { extractLineRows } from "../extractLineRows";
import { parseDate, parseLegRow, parseLocalTime, parseUtcTime } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, ROUTE, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const LEG_PATTERN = compilePattern`^${MARKER}${FLIGHT} (?<departure>${TIME}) (?<arrival>${TIME}) ${ROUTE}(?<suffix>.*)`;
const DATE_PATTERN = /^[A-Z]{3},? (?<day>\d\d?) (?<month>[A-Z]{3})T? (?<year>20\d\d)$/;
const REPORT_PATTERN = compilePattern`^CHECK[ -]IN (?<time>${TIME})`;

/**
 * Crew Access export, one event per duty. Times are UTC unless the last line says that they are local.
 *
 *     FLY (DEL-SHJ)
 *     Sun, 12 Sep 2027
 *     Check-in  20:05  DEL
 *     135  21:20  01:05/+1  DEL - SHJ  FO
 *     All times are in UTC
 */
export function extractCrewAccessDuty(event: NormalizedEvent): Row[] {
  const parseTime = event.notes.includes("ALL TIMES ARE IN LOCAL") ? parseLocalTime : parseUtcTime;
  return extractLineRows(event, {
    leg: { pattern: LEG_PATTERN, parseLine: (groups) => parseLegRow(groups, parseTime) },
    headers: [
      { pattern: DATE_PATTERN, parseLine: (groups) => ({ date: parseDate(groups) }) },
      { pattern: REPORT_PATTERN, parseLine: ({ time }) => ({ report: parseTime(time) }) },
    ],
  });
}
