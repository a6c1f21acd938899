import { parseMinuteOfDay } from "../../time/parseMinuteOfDay";

const TIME = String.raw`\d{1,4}(?:[:.h]\d\d|h)?(?:\s?[ap]\.?m?\b\.?)?`;
const RANGE = String.raw`(?<rangeStart>${TIME})\s*(?:[-\u2010-\u2015]|to|till?|until)\s*(?:${TIME}|noon)`;
const OPENING = String.raw`(?:from|opens?(?: at)?)\s*(?<opening>${TIME})`;
const HOURS_PATTERN = new RegExp(`${RANGE}|${OPENING}`, "gi");

/** Returns the earliest opening time in free-text `hours`, such as "6:30–10 am, weekends 7–11", if it states one. */
export function parseOpeningMinute(hours: string): number | undefined {
  const minutes = [...hours.matchAll(HOURS_PATTERN)].flatMap(
    ({ groups }) => parseMinuteOfDay(groups?.rangeStart ?? groups?.opening ?? "") ?? [],
  );
  return minutes.length > 0 ? Math.min(...minutes) : undefined;
}
