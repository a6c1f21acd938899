import { findAirport } from "../../../../geo/airports";
import { parseDate, parseLegRow, parseLocalTime } from "../parseFields";
import { parseHotel } from "../parseHotel";
import { findTitleLeg } from "../parseTitle";
import { compilePattern, FLIGHT, MARKER, matchGroups, ROUTE, TIME } from "../patterns";
import type { ClockTime, NormalizedEvent, Row } from "../rows";

const DATED_TIME = String.raw`(?<time>${TIME})(?: (?<day>\d\d?)(?<month>[A-Z]{3})\b)?`;
const REPORT_TITLE_PATTERN = /^ROTATION REPORT (?<base>[A-Z]{3})\b ?(?<pairingId>\w+)?/;
const LEG_TITLE_PATTERN = compilePattern`^(?:G \w+|${MARKER}${FLIGHT}):${ROUTE}(?<suffix>.*)`;
const REPORT_PATTERN = compilePattern`^RPT-${DATED_TIME}`;
const DEPARTURE_PATTERN = compilePattern`^DEP-${DATED_TIME}`;
const ARRIVAL_PATTERN = compilePattern`^ARR-${DATED_TIME}`;
const NOTES_PATTERN = /^(?:RPT-|DEP-|ARR-|LAYOVER \d+:\d\d\/)/m;

function findTime(pattern: RegExp, notes: string): ClockTime | undefined {
  const groups = matchGroups(pattern, notes);
  return parseLocalTime(groups?.time, groups?.day ? parseDate(groups) : undefined);
}

/**
 * Delta MiCrew, one event per flight. The first report is in an event titled "Rotation Report SEA 0412". A title
 * that starts with "G 0000" is ground transport.
 *
 *     DL2871 : SEA - SLC
 *     Rpt- 0615 14SEP
 *     Dep- 0715 14SEP        Gate- A4
 *     Arr- 1020 14SEP +1hr   Gate- A22
 *     LAYOVER 19:35/SLC
 *     WASATCH GATE INN:      800-555-0123
 */
export function extractMiCrewLeg(event: NormalizedEvent): Row[] {
  const reportTitle = matchGroups(REPORT_TITLE_PATTERN, event.title);
  if (reportTitle) {
    // The title names the base, which can be a city such as NYC.
    const airport = findAirport(reportTitle.base ?? "")?.code;
    return [{ type: "report", airport, pairingId: reportTitle.pairingId, time: findTime(REPORT_PATTERN, event.notes) }];
  }
  if (!NOTES_PATTERN.test(event.notes)) return [];

  const legTitle = matchGroups(LEG_TITLE_PATTERN, event.title);
  const row = legTitle ? parseLegRow(legTitle) : findTitleLeg(event);
  if (!row) return [];

  const layoverIndex = event.lines.findIndex((line) => line.startsWith("LAYOVER "));
  return [
    {
      ...row,
      report: findTime(REPORT_PATTERN, event.notes),
      departure: findTime(DEPARTURE_PATTERN, event.notes),
      arrival: findTime(ARRIVAL_PATTERN, event.notes),
      hotel: layoverIndex < 0 ? undefined : parseHotel(event.displayLines.slice(layoverIndex + 1)),
    },
  ];
}
