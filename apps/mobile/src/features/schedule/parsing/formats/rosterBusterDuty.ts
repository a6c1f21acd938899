import { extractLineRows, type LineFormat } from "../extractLineRows";
import { parseLegRow, parseUtcTime } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, ROUTE, TIME, UTC_TIMES } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const FORMAT: LineFormat = {
  leg: {
    pattern: compilePattern`^${UTC_TIMES} (?:${TIME}L-${TIME}L )?\(?${ROUTE}\)? ${MARKER}${FLIGHT}\b(?<suffix>.*)`,
    parseLine: (groups) => parseLegRow(groups, parseUtcTime),
  },
  headers: [
    {
      pattern: compilePattern`^(?<time>${TIME})Z (?:${TIME}L )?REPORT\b`,
      parseLine: ({ time }) => ({ report: parseUtcTime(time) }),
    },
  ],
};

/**
 * RosterBuster, one event per duty, with each time in UTC and local.
 *
 *     ✈️ ADB STR AYT
 *     0410Z 0710L Report
 *     0520Z-0825Z 0820L-1025L ADB-STR XQ970 TCXXX
 *     0930Z-1240Z 1130L-1540L (STR-AYT) Positioning XQ151
 */
export function extractRosterBusterDuty(event: NormalizedEvent): Row[] {
  return extractLineRows(event, FORMAT);
}
