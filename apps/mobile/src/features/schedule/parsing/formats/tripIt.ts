import { extractLegWithNoteTimes } from "../parseTitle";
import { compilePattern, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const TIME_LINE = String.raw`^(?<time>${TIME})\b.{0,12}\n`;
const TIME_PATTERNS = {
  departure: compilePattern`${TIME_LINE}\[FLIGHT\]`,
  arrival: compilePattern`${TIME_LINE}ARRIVE\b`,
};

/**
 * TripIt, one event per flight. Each local time is on the line above what it describes.
 *
 *     B6615 BOS to SAN
 *     5:40 PM EDT
 *     [Flight] BOS to SAN
 *     9:05 PM PDT
 *     Arrive San Diego (SAN)
 */
export function extractTripIt(event: NormalizedEvent): Row[] {
  return extractLegWithNoteTimes(event, TIME_PATTERNS);
}
