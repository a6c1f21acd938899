import { formatDuration } from "../../format/durations";
import { getAirport } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import { getUtcOffsetMs } from "../../time/wallClock";

/** "2h behind base". A commuter's home airport, the last of `homeAirports`, takes precedence over the base. */
export function describeTimeDifference(airport: string, homeAirports: string[], instant: Instant): string | undefined {
  const homeAirport = homeAirports.at(-1);
  if (!homeAirport) return undefined;

  const homeName = homeAirports.length > 1 ? "home" : "base";
  const differenceMs =
    getUtcOffsetMs(instant, getAirport(airport).timeZone) - getUtcOffsetMs(instant, getAirport(homeAirport).timeZone);
  if (differenceMs === 0) return `same time as ${homeName}`;
  return `${formatDuration(Math.abs(differenceMs))} ${differenceMs < 0 ? "behind" : "ahead of"} ${homeName}`;
}
