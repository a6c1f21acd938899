import { isPlausibleLeg } from "../isPlausibleLeg";
import { parseLegRow, parseUtcTime } from "../parseFields";
import { compilePattern, FLIGHT, LOCAL_TIMES, MARKER, matchGroups, ROUTE, UTC_TIMES } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const TITLE_PATTERN = compilePattern`^${MARKER}${ROUTE}(?<suffix>.*)`;
const LOCATION_PATTERN = compilePattern`^(?:\( ?${UTC_TIMES} ?\) ?)?${FLIGHT}(?<remainder> .*)?$`;
const NOTES_PATTERN = compilePattern`^\( ?${LOCAL_TIMES} ?\)`;

/**
 * RosterBuster, one event per leg. The location holds the UTC times and the flight.
 *
 *     title     ➡️ (DH) IAD - ORD
 *     location  (1410Z-1615Z) G74490
 *     notes     (1010L-1115L) CR7 cockpit
 */
export function extractRosterBusterLeg(event: NormalizedEvent): Row[] {
  const route = matchGroups(TITLE_PATTERN, event.title);
  const location = route && matchGroups(LOCATION_PATTERN, event.location);
  if (!location) return [];
  if (location.departure) return [parseLegRow({ ...route, ...location }, parseUtcTime)];

  // Without the UTC times, the location could be a street address or a room number.
  const row = parseLegRow({ ...route, ...location, ...matchGroups(NOTES_PATTERN, event.notes) });
  return !location.remainder && row.flight?.carrier && isPlausibleLeg(row, event) ? [row] : [];
}
