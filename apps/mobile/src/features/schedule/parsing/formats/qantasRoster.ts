import { parseLocalTime } from "../parseFields";
import { extractLegWithNoteTimes } from "../parseTitle";
import { compilePattern, matchGroups, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const DUTY_TITLE_PATTERN = /^DUTY:(?<pairingId>\w+)/;
const REPORT_PATTERN = compilePattern`^REPORT:(?<airport>[A-Z]{3}) (?<time>${TIME})`;
const TIME_PATTERNS = {
  departure: compilePattern`^DEPART:(?<time>${TIME})$`,
  arrival: compilePattern`^ARRIVE:(?<time>${TIME})$`,
};

/**
 * A Qantas roster exporter. A duty event holds the report and overlaps one event per leg. Times are local.
 *
 *     Duty: 7215B2          PAX QF609 MEL-BNE 0810-1020
 *     Report: MEL 0710      Depart: 0810
 *                           Arrive: 1020
 *                           Type: Passive (Positioning)
 */
export function extractQantasRoster(event: NormalizedEvent): Row[] {
  const duty = matchGroups(DUTY_TITLE_PATTERN, event.title);
  const report = duty && matchGroups(REPORT_PATTERN, event.notes);
  if (report) {
    return [{ type: "report", airport: report.airport, time: parseLocalTime(report.time), pairingId: duty.pairingId }];
  }

  return extractLegWithNoteTimes(event, TIME_PATTERNS).map((row) => ({
    ...row,
    isDeadhead: row.isDeadhead || event.notes.includes("TYPE:PASSIVE"),
  }));
}
