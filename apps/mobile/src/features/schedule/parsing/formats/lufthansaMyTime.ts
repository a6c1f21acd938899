import { parseLocalTime } from "../parseFields";
import { compilePattern, matchGroups, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const TITLE_PATTERN = compilePattern`^(?:(?<time>${TIME}) LT )?(?<activity>BRIEFING|PICKUP) (?<airport>[A-Z]{3})$`;

/**
 * Lufthansa myTime's briefing and pickup events. Its legs ("LH 760: FRA-DEL") are read by `extractTitleLeg`.
 *
 *     11:40 LT Briefing FRA
 *     23:55 LT Pickup DEL
 */
export function extractLufthansaMyTime(event: NormalizedEvent): Row[] {
  const { activity, airport, time } = matchGroups(TITLE_PATTERN, event.title) ?? {};
  return activity ? [{ type: activity === "PICKUP" ? "van" : "report", airport, time: parseLocalTime(time) }] : [];
}
