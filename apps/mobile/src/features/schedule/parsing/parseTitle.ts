import { findAirport } from "../../../geo/airports";
import { isListedAirline, isPlausibleLeg } from "./isPlausibleLeg";
import { hasDeadheadMarker, isRosterWord, parseFlight, parseLegRow, parseLocalTime } from "./parseFields";
import { compilePattern, FLIGHT, LOCAL_TIMES, MARKER, matchGroups } from "./patterns";
import { ParseError, type LegRow, type NormalizedEvent } from "./rows";

const LABEL = "(?:(?<label>FLIGHT|FLT|COMMUTE|JUMPSEAT)[ :#-]{0,2})?";
const TITLE_PATTERN = compilePattern`^${MARKER}${LABEL}[#(\[]?${FLIGHT}\b(?<details>.*)`;
const ROUTE_PATTERN = compilePattern`^\W{1,4}${MARKER}\W{0,3}(?:FROM )?(?<from>[A-Z]{3,4})(?<separator>-| TO | ?/ ?| )(?<to>[A-Z]{3,4})\b(?<suffix>.*)`;
const TIMES_PATTERN = compilePattern`^ ?\(? ?${LOCAL_TIMES}\b(?! ?(?:Z|UTC|GMT)\b)`;
const THIRD_AIRPORT_PATTERN = /^[-/](?<code>[A-Z]{3,4})(?:$|[-/])/;
const PARTIAL_ROUTE_PATTERN = /^(?:$| (?:.{1,30} )?(?:TO|FROM) | ?[:|(-]| (?<code>[A-Z]{3,4})-?$)/;

/** Any two short words have the shape of a route without a separator, as in "Q1 2027 TAX DUE". */
function isClearRoute({ flight, from, to }: LegRow): boolean {
  const airports = [findAirport(from), findAirport(to)];
  if (isRosterWord(from) && isRosterWord(to)) return false;
  if (isListedAirline(flight)) return airports.every((airport) => airport !== undefined);
  return flight?.carrier !== "" && airports.every((airport) => airport?.isLarge);
}

function hasThirdAirport(routeSuffix: string): boolean {
  const code = matchGroups(THIRD_AIRPORT_PATTERN, routeSuffix)?.code;
  return code !== undefined && !hasDeadheadMarker(code) && !isRosterWord(code) && findAirport(code) !== undefined;
}

/**
 * Returns the leg in a title that starts with a flight and a route. Throws a `ParseError` for a route such as
 * "ATL-MCO-ATL", because the event's times then span several legs.
 */
export function findTitleLeg(event: NormalizedEvent): LegRow | undefined {
  const title = matchGroups(TITLE_PATTERN, event.title);
  const route = matchGroups(ROUTE_PATTERN, title?.details ?? "");
  if (!title || !route) return undefined;

  const times = matchGroups(TIMES_PATTERN, route.suffix ?? "");
  const row = parseLegRow({ ...route, ...times, flight: title.flight, marker: title.marker ?? route.marker });
  if (route.separator === " " && !isClearRoute(row)) return undefined;
  if (!isPlausibleLeg(row, event)) return undefined;
  if (hasThirdAirport(route.suffix ?? "")) throw new ParseError("missing_times");
  return row;
}

/** True for "FLT 1738", "DL1234 ATL" and "DL1234 TO DENVER", but not for "AA 12 STEP MEETING". */
export function isFlightWithoutRoute({ title }: NormalizedEvent): boolean {
  const { label, flight, details = "" } = matchGroups(TITLE_PATTERN, title) ?? {};
  if (!label && !isListedAirline(parseFlight(flight))) return false;

  const partialRoute = matchGroups(PARTIAL_ROUTE_PATTERN, details);
  return partialRoute !== undefined && (!partialRoute.code || findAirport(partialRoute.code) !== undefined);
}

/** True for a title such as "ATL-DEN" that holds only two large airports. */
export function isRouteWithoutFlight({ title }: NormalizedEvent): boolean {
  const codes = title.split(/-| TO /);
  return (
    codes.length === 2 &&
    codes[0] !== codes[1] &&
    codes.every((code) => !isRosterWord(code) && findAirport(code)?.isLarge)
  );
}

/** Returns the title's leg with the times in the notes, if they hold any. Each pattern has the group `time`. */
export function extractLegWithNoteTimes(
  event: NormalizedEvent,
  patterns: { report?: RegExp; departure: RegExp; arrival: RegExp },
  parseTime = parseLocalTime,
): LegRow[] {
  const [report, departure, arrival] = [patterns.report, patterns.departure, patterns.arrival].map(
    (pattern) => pattern && parseTime(matchGroups(pattern, event.notes)?.time),
  );
  const row = (report ?? departure ?? arrival) && findTitleLeg(event);
  return row ? [{ ...row, report, departure: departure ?? row.departure, arrival: arrival ?? row.arrival }] : [];
}
