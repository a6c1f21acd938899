import type { NormalizedEvent, Row, WrittenTime } from "../rows";
import { extractTitleLeg } from "./titleLeg";

const REPORT_TITLE_PATTERN = /^Rotation Report (?<airport>[A-Z]{3})\b/i;
const REPORT_PATTERN = /^Rpt- (?<hour>\d\d)(?<minute>\d\d) (?<day>\d\d)[A-Z]{3}/im;
const DEPARTURE_PATTERN = /^Dep- (?<hour>\d\d)(?<minute>\d\d) (?<day>\d\d)[A-Z]{3}/im;
const ARRIVAL_PATTERN = /^Arr- (?<hour>\d\d)(?<minute>\d\d) (?<day>\d\d)[A-Z]{3}/im;
const HOTEL_PATTERN = /^LAYOVER .*\n(?<name>[^:\n]+): ?(?<phone>.+)?$/im;

function findTime(pattern: RegExp, notes: string): WrittenTime | undefined {
  const groups = pattern.exec(notes)?.groups;
  return groups && { minuteOfDay: Number(groups.hour) * 60 + Number(groups.minute), dayOfMonth: Number(groups.day) };
}

/**
 * Delta MiCrew, one event per flight.
 *
 *     DL893 : ATL - DEN
 *     Rpt- 1130 03FEB
 *     Dep- 1234 03FEB
 *     Arr- 1345 03FEB -2hr
 *     LAYOVER 19:35/DEN
 *     JUNIPER FLATS LODGE: 800-555-0164
 */
export function extractMiCrewLeg(event: NormalizedEvent): Row[] {
  const report = findTime(REPORT_PATTERN, event.notes);
  const reportAirport = REPORT_TITLE_PATTERN.exec(event.title)?.groups?.airport;
  if (report && reportAirport) return [{ type: "report", airport: reportAirport, time: report }];

  const [leg] = extractTitleLeg(event);
  const departure = findTime(DEPARTURE_PATTERN, event.notes);
  const arrival = findTime(ARRIVAL_PATTERN, event.notes);
  if (leg?.type !== "leg" || !departure || !arrival) return [];

  const rows: Row[] = [{ ...leg, departure, arrival }];
  const hotel = HOTEL_PATTERN.exec(event.notes)?.groups;
  if (report) rows.push({ type: "report", airport: leg.from, time: report });
  if (hotel?.name) rows.push({ type: "hotel", name: hotel.name, phone: hotel.phone });
  return rows;
}
