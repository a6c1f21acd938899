import { findAirport } from "../../../geo/airports";
import { parseHotel } from "./parseHotel";
import { compilePattern, FLIGHT, matchGroups, ROUTE, type Groups } from "./patterns";
import { ParseError, type ClockTime, type LegRow, type NormalizedEvent, type PartialDate } from "./rows";

const LEG_LIKE_PATTERN = compilePattern`^(?:\S{1,4} ){0,2}${FLIGHT} ${ROUTE}`;
/** A name, an address and a phone number. */
const HOTEL_LINE_COUNT = 3;

/** What the lines above a leg state about it. */
interface LegHeader {
  /** The date of the report or, without a report, of the departure. */
  date?: PartialDate;
  report?: ClockTime;
  restMinutes?: number;
}

interface LineRule<Result> {
  pattern: RegExp;
  parseLine: (groups: Groups, event: NormalizedEvent) => Result;
}

/** A format that lists its legs in the notes, one to a line. */
export interface LineFormat {
  leg: LineRule<LegRow>;
  headers: LineRule<LegHeader>[];
  /** Asked of each line after the first leg that no rule matches. */
  isHotelLine?: (line: string, previousLine: string) => boolean;
}

function parseHeader(line: string, format: LineFormat, event: NormalizedEvent): LegHeader | undefined {
  for (const { pattern, parseLine } of format.headers) {
    const groups = matchGroups(pattern, line);
    if (groups) return parseLine(groups, event);
  }
  return undefined;
}

function applyHeader(row: LegRow, { date, report, restMinutes }: LegHeader): LegRow {
  if (report) return { ...row, restMinutes, report: { ...report, date: report.date ?? date } };
  return { ...row, restMinutes, departure: row.departure && { ...row.departure, date: row.departure.date ?? date } };
}

function isLegLike(line: string): boolean {
  const { from = "", to = "" } = matchGroups(LEG_LIKE_PATTERN, line) ?? {};
  return from !== to && findAirport(from) !== undefined && findAirport(to) !== undefined;
}

/**
 * Returns the legs in the notes of `event`, or none if the notes are not in `format`. Throws a `ParseError` if one
 * leg's times are unreadable, because the other legs alone would make a wrong trip.
 */
export function extractLineRows(event: NormalizedEvent, format: LineFormat): LegRow[] {
  if (!format.leg.pattern.test(event.notes)) return [];

  const rows: LegRow[] = [];
  let pendingHeader: LegHeader = {};

  event.lines.forEach((line, index) => {
    const legGroups = matchGroups(format.leg.pattern, line);
    const header = parseHeader(line, format, event);
    const previousRow = rows.at(-1);

    if (legGroups) {
      rows.push(applyHeader(format.leg.parseLine(legGroups, event), pendingHeader));
      pendingHeader = {};
    } else if (header) {
      // A date header starts a new day, so a report from a day without legs is discarded.
      pendingHeader = header.date ? header : { ...pendingHeader, ...header };
    } else if (isLegLike(line)) {
      throw new ParseError("missing_times");
    } else if (previousRow && format.isHotelLine?.(line, event.lines[index - 1] ?? "")) {
      previousRow.hotel = parseHotel(event.displayLines.slice(index, index + HOTEL_LINE_COUNT));
    }
  });
  return rows;
}

/** For formats whose leg lines also look like a relative's itinerary in the notes of a personal event. */
export function isCrewSchedule(rows: LegRow[]): boolean {
  return rows.some(({ report, pairingId }) => report !== undefined || pairingId !== undefined);
}
