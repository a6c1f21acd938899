import { compilePattern, FLIGHT, MARKER } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const BRIEFING_TITLE_PATTERN = compilePattern`^BRIEFING:${MARKER}${FLIGHT}$`;

/**
 * The offblock feed's briefing event, which starts at report. Its legs ("EW 9460: EDDL ✈ EGLL") are read by
 * `extractTitleLeg`.
 *
 *     Briefing: EW9460
 */
export function extractOffblock(event: NormalizedEvent): Row[] {
  return BRIEFING_TITLE_PATTERN.test(event.title) ? [{ type: "report" }] : [];
}
