import { findTitleLeg } from "../parseTitle";
import type { NormalizedEvent, Row } from "../rows";

/**
 * Flight and route in the title, as typed by hand and as many systems write a leg. The event runs from departure
 * to arrival, unless local times follow the route.
 *
 *     UA512 SFO-EWR
 *     DH LH 2061: HAM-MUC
 *     4410(DH): DTW-BUF(1015-1122)
 */
export function extractTitleLeg(event: NormalizedEvent): Row[] {
  const row = findTitleLeg(event);
  return row ? [row] : [];
}
