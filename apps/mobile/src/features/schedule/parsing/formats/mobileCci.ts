import { hasDeadheadMarker, parseDate, parseLegRow, parseLocalTime, parseUtcTime } from "../parseFields";
import { compilePattern, FLIGHT, matchGroups, ROUTE, TIME } from "../patterns";
import { ParseError, type ClockTime, type NormalizedEvent, type Row } from "../rows";

const STATIONS_PATTERN = compilePattern`^STATIONS:${ROUTE}`;
const FLIGHT_PATTERN = compilePattern`\b(?:FLIGHT ?#:|FLT )${FLIGHT}\b`;
const SEQUENCE_PATTERN = /^SEQ ?#:(?<pairingId>\w+)/m;
const UTC_LINE_PATTERN = /^UTC TIME:(?<start>[^\n-]{1,40})-(?<end>.{1,40})/m;
const LOCAL_LINE_PATTERN = /^LOCAL TIME:(?<start>[^\n-]{1,40})-(?<end>.{1,40})/m;
const DATE_TIME_PATTERN = compilePattern`(?<month>[A-Z]{3}) (?<day>\d\d?) ?, (?<year>20\d\d),? (?<time>${TIME})`;

function parseDateTime(text: string | undefined, isUtc: boolean): ClockTime | undefined {
  const groups = matchGroups(DATE_TIME_PATTERN, text ?? "");
  if (!groups) throw new ParseError("missing_times");
  const parseTime = isUtc ? parseUtcTime : parseLocalTime;
  return parseTime(groups.time, parseDate(groups));
}

/**
 * American Mobile CCI, one event per leg. The event's own times are floating, so they are never used.
 *
 *     FLT 2204
 *     SEQ#: 30418
 *     Flight#: 2204
 *     Stations: MIA→DFW
 *     Local Time: Tue, Sep 14, 2027 08:00 - Tue, Sep 14, 2027 10:15
 *     UTC Time: Tue, Sep 14, 2027 12:00 UTC - Tue, Sep 14, 2027 15:15 UTC
 */
export function extractMobileCci({ title, notes }: NormalizedEvent): Row[] {
  const route = matchGroups(STATIONS_PATTERN, notes);
  const flight = route && (matchGroups(FLIGHT_PATTERN, notes) ?? matchGroups(FLIGHT_PATTERN, title));
  if (!flight) return [];

  const utcTimes = matchGroups(UTC_LINE_PATTERN, notes);
  const times = utcTimes ?? matchGroups(LOCAL_LINE_PATTERN, notes);
  return [
    {
      ...parseLegRow({ ...route, ...flight }),
      departure: parseDateTime(times?.start, utcTimes !== undefined),
      arrival: parseDateTime(times?.end, utcTimes !== undefined),
      isDeadhead: hasDeadheadMarker(title),
      pairingId: matchGroups(SEQUENCE_PATTERN, notes)?.pairingId,
    },
  ];
}
