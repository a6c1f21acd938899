import { parseLegRow } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, matchGroups, ROUTE } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const REPORT_TITLE_PATTERN = /^CHECK[ -]IN AT (?<airport>[A-Z]{3})$/;
const LEG_TITLE_PATTERN = compilePattern`^(?:FLIGHT:|${MARKER})${ROUTE}(?<suffix>.*)`;
const FLIGHT_PATTERN = compilePattern`^FLIGHT NUMBER:${FLIGHT}\b`;

/**
 * Crew Access subscription, one event per leg. The report is an event titled "Check In at DEL", and a deadhead's
 * title starts with "Deadhead:".
 *
 *     Flight: DEL→SHJ
 *     Flight Number: IX135
 */
export function extractCrewAccessLeg(event: NormalizedEvent): Row[] {
  const report = matchGroups(REPORT_TITLE_PATTERN, event.title);
  if (report) return [{ type: "report", airport: report.airport }];

  const route = matchGroups(LEG_TITLE_PATTERN, event.title);
  const flight = route && matchGroups(FLIGHT_PATTERN, event.notes);
  return flight ? [parseLegRow({ ...route, ...flight })] : [];
}
