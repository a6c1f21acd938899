import { isPlausibleLeg } from "../isPlausibleLeg";
import { parseLegRow } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, matchGroups, ROUTE, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const TITLE_PATTERN = compilePattern`^${MARKER}${ROUTE}\W{1,4}${FLIGHT}\b(?<suffix>.*)`;
const DEPARTURE_PATTERN = compilePattern`^↗ ?(?<departure>${TIME})`;
const ARRIVAL_PATTERN = compilePattern`^↘ ?(?<arrival>${TIME})`;

/**
 * Flighty, one event per flight, with the route before the flight. Times are local.
 *
 *     ✈ BOI→SEA • AS 2231
 *     ↗ 06:00 MDT
 *     ↘ 06:38 PDT
 */
export function extractFlighty(event: NormalizedEvent): Row[] {
  const title = matchGroups(TITLE_PATTERN, event.title.replace(" TO ", "-"));
  if (!title) return [];

  const row = parseLegRow({
    ...title,
    ...matchGroups(DEPARTURE_PATTERN, event.notes),
    ...matchGroups(ARRIVAL_PATTERN, event.notes),
  });
  // Digits alone after a route are more often a time or a year than a flight.
  return row.flight?.carrier && isPlausibleLeg(row, event) ? [row] : [];
}
