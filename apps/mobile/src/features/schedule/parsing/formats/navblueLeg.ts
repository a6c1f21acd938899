import { parseUtcTime } from "../parseFields";
import { extractLegWithNoteTimes } from "../parseTitle";
import { compilePattern, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const TIME_PATTERNS = {
  report: compilePattern`^CI (?<time>${TIME})Z`,
  departure: compilePattern`^STD (?<time>${TIME})Z`,
  arrival: compilePattern`^STA (?<time>${TIME})Z`,
};

/**
 * NAVBLUE N-OC, one event per leg. The event runs from check-in to check-out, and "(D)" marks a deadhead.
 *
 *     PD451 YTZ-YUL (D)
 *     CI 1300Z / 0900L
 *     STD 1400Z / 1000L
 *     STA 1512Z / 1112L
 */
export function extractNavblueLeg(event: NormalizedEvent): Row[] {
  return extractLegWithNoteTimes(event, TIME_PATTERNS, parseUtcTime);
}
