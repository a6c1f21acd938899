import { extractLineRows, type LineFormat } from "../extractLineRows";
import { findPairingId, parseLegRow, parseLocalTime } from "../parseFields";
import { compilePattern, FLIGHT, LOCAL_TIMES, MARKER, ROUTE, TIME, WEEKDAY } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const LEG_PATTERN = compilePattern`^${WEEKDAY}(?<day>\d\d?) ${MARKER}${FLIGHT} ${ROUTE} ${LOCAL_TIMES}(?<suffix>.*)`;
/** The footer, a labeled value, a crew member, or a row that is not a flight. */
const NON_HOTEL_PATTERN = compilePattern`^(?:CREATED BY |\w+:|(?:CA|FO|FA|CREW)\b|${WEEKDAY}\d)`;

const FORMAT: LineFormat = {
  leg: {
    pattern: LEG_PATTERN,
    parseLine: (groups, { title }) => ({ ...parseLegRow(groups), pairingId: findPairingId(title) }),
  },
  headers: [
    { pattern: compilePattern`^REPORT:(?<time>${TIME})`, parseLine: ({ time }) => ({ report: parseLocalTime(time) }) },
  ],
  isHotelLine: (line, previousLine) => LEG_PATTERN.test(previousLine) && !NON_HOTEL_PATTERN.test(line),
};

/**
 * Flight Crew View, one event per duty, titled with the pairing ID or with "Report: 0910L". The hotel follows the
 * last leg. Its optional per-leg events are read by `extractTitleLeg`.
 *
 *     C2210
 *     Report: 0910L
 *     MO13 4410 DTW-BUF 1015-1122
 *     MO13 DH 988 BUF-JFK 1230-1355
 *     Jamaica Bay Suites
 *     (800) 555-0177
 */
export function extractFlightCrewViewDuty(event: NormalizedEvent): Row[] {
  const rows = extractLineRows(event, FORMAT);
  return rows.length === 0 && /^REPORT:\d{4}L$/.test(event.title) ? [{ type: "report" }] : rows;
}
