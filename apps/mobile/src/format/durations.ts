import { DAY_MS, getDurationMs, HOUR_MS, MINUTE_MS, type Instant } from "../time/instant";
import { formatCount } from "./text";

/** "45m", "2h" or "19h 35m", rounded up to the minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "7h 12m", or "3 days" from 48 hours. */
export function formatTimeUntil(instant: Instant, now: Instant): string {
  const durationMs = getDurationMs(now, instant);
  return durationMs < 2 * DAY_MS ? formatDuration(durationMs) : formatCount(Math.floor(durationMs / DAY_MS), "day");
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatTimeSince(instant: Instant, now: Instant): string {
  const durationMs = getDurationMs(instant, now);
  if (durationMs < MINUTE_MS) return "just now";
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min ago`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(durationMs / DAY_MS), "day")} ago`;
}
