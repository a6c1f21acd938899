import { extractMiCrewLeg } from "./formats/miCrewLeg";
import { extractTitleLeg } from "./formats/titleLeg";
import type { NormalizedEvent, Row } from "./rows";

/** Ordered from the most specific format to the most general. */
const EXTRACTORS = [extractMiCrewLeg, extractTitleLeg];

/** Returns the rows of the first format that recognizes `event`. */
export function extractRows(event: NormalizedEvent): Row[] {
  for (const extractFormat of EXTRACTORS) {
    const rows = extractFormat(event);
    if (rows.length > 0) return rows;
  }
  return [];
}
