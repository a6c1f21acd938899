import { extractLineRows } from "../extractLineRows";
import { parseLegRow, parseLocalTime, parseUtcTime } from "../parseFields";
import { findTitleLeg } from "../parseTitle";
import { compilePattern, FLIGHT, MARKER, matchGroups, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const DEPARTURE = String.raw`(?<from>[A-Z]{3,4}) ?\( ?(?<departureStatus>[AE])?(?<departure>${TIME}) ?\)`;
const ARRIVAL = String.raw`(?<to>[A-Z]{3,4}) ?\( ?(?<arrivalStatus>[AE])?(?<arrival>${TIME}) ?\)`;
const LEG_PATTERN = compilePattern`^${MARKER}${FLIGHT}-${DEPARTURE}-${ARRIVAL}(?<suffix>.*)`;
const REPORT_PATTERN = compilePattern`^REPORTING TIME:[AE]?(?<time>${TIME})`;
const DUTY_TITLE_PATTERN = /^(?<pairingId>\w+) [A-Z]{3}$/;

/**
 * AIMS eCrew, one event per duty ("T310 MSP") or per leg ("2205 MAN-FAO"). The event starts at report. Times are
 * local unless a line says otherwise; "A" or "E" marks an actual or estimated one.
 *
 *     Reporting time : 2050
 *     2205  - MAN  (A2158) - FAO  (E0055⁺¹)
 *     * All times in UTC
 */
export function extractECrew(event: NormalizedEvent): Row[] {
  const firstLeg = matchGroups(LEG_PATTERN, event.notes);
  if (!firstLeg) return [];

  const isUtc =
    event.notes.includes("ALL TIMES IN UTC") || event.location.includes(`${firstLeg.departure}Z-${firstLeg.arrival}Z`);
  const parseTime = isUtc ? parseUtcTime : parseLocalTime;
  const rows = extractLineRows(event, {
    leg: {
      pattern: LEG_PATTERN,
      parseLine: (groups) => ({
        ...parseLegRow(groups, parseTime),
        hasActualTimes: Boolean(groups.departureStatus ?? groups.arrivalStatus),
        pairingId: matchGroups(DUTY_TITLE_PATTERN, event.title)?.pairingId,
      }),
    },
    headers: [{ pattern: REPORT_PATTERN, parseLine: ({ time }) => ({ report: parseTime(time) }) }],
  });

  const isDeadheadEvent = rows.length === 1 && findTitleLeg(event)?.isDeadhead;
  return isDeadheadEvent ? rows.map((row) => ({ ...row, isDeadhead: true })) : rows;
}
