import { extractLineRows, isCrewSchedule, type LineFormat } from "../extractLineRows";
import { findPairingId, parseDate, parseLegRow, parseLocalTime } from "../parseFields";
import { compilePattern, FLIGHT, LOCAL_TIMES, MARKER, ROUTE, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const FORMAT: LineFormat = {
  leg: {
    pattern: compilePattern`^(?:G \w+|${MARKER}${FLIGHT}) ${ROUTE} ${LOCAL_TIMES}(?<suffix>.*)`,
    parseLine: (groups, { title }) => ({ ...parseLegRow(groups), pairingId: findPairingId(title) }),
  },
  headers: [
    {
      pattern: compilePattern`^RPT-(?<time>${TIME}) (?<day>\d\d?)(?<month>[A-Z]{3})`,
      parseLine: (groups) => ({ report: parseLocalTime(groups.time, parseDate(groups)) }),
    },
    {
      pattern: /^LAYOVER (?<hours>\d{1,3}):(?<minutes>\d\d)/,
      parseLine: ({ hours, minutes }) => ({ restMinutes: Number(hours) * 60 + Number(minutes) }),
    },
  ],
  isHotelLine: (line, previousLine) => previousLine.startsWith("LAYOVER ") && !line.includes("RPT-"),
};

/**
 * Delta MiCrew, one event per rotation, in local times. "D" and "O" mark deadheads, and "G 0000" is ground transport.
 *
 *     S4412 SEA
 *     Rpt- 0615 14SEP
 *     DL2871       SEA-SLC     07:15-10:20   739
 *     LAYOVER   19:35/SLC
 *     Rpt- 0610 15SEP
 *     D DL1033     SLC-SEA     07:00-08:12   321
 */
export function extractMiCrewRotation(event: NormalizedEvent): Row[] {
  const rows = extractLineRows(event, FORMAT);
  return isCrewSchedule(rows) ? rows : [];
}
