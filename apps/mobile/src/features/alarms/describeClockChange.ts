import { formatDuration } from "../../format/durations";
import { addMillis, HOUR_MS } from "../../time/instant";
import { getUtcOffsetMs } from "../../time/wallClock";

const NIGHT_LENGTH_MS = 16 * HOUR_MS;

/** Returns a note if clocks in `timeZone` change during the night before `vanAt`. */
export function describeClockChange(vanAt: string, timeZone: string): string | undefined {
  const changeMs = getUtcOffsetMs(vanAt, timeZone) - getUtcOffsetMs(addMillis(vanAt, -NIGHT_LENGTH_MS), timeZone);
  if (changeMs === 0) return undefined;
  return `Clocks go ${changeMs > 0 ? "forward" : "back"} ${formatDuration(Math.abs(changeMs))} overnight. Your alarm allows for it.`;
}
