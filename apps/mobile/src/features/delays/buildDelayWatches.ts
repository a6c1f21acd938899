import type { DateTime } from "luxon";

import type { Schemas } from "../../api/types";
import { HOUR_MS, isBefore, toIsoString, toMillis } from "../../time/instant";
import { getReleaseTime, getReportTime, listDutyAirports, listUpcomingDuties, type Duty } from "../schedule/duties";
import type { Trip } from "../schedule/types";

const HORIZON_DAYS = 7;

// The limits of PUT /delaywatch.
const MAX_AIRPORT_COUNT = 16;
const MAX_WINDOW_MS = 36 * HOUR_MS;
const MAX_WATCH_COUNT = 32;

/** Returns one watch, or several if the duty exceeds a limit. */
function buildDutyWatches(duty: Duty): Schemas["DelayWatch"][] {
  const airports = listDutyAirports(duty);
  const releaseMs = toMillis(getReleaseTime(duty));
  const watches: Schemas["DelayWatch"][] = [];

  for (let startMs = toMillis(getReportTime(duty.legs[0])); startMs < releaseMs; startMs += MAX_WINDOW_MS) {
    for (let index = 0; index < airports.length; index += MAX_AIRPORT_COUNT) {
      // Sorted, so that the list does not reveal the order of the route.
      watches.push({
        airports: airports.slice(index, index + MAX_AIRPORT_COUNT).sort(),
        windowStart: toIsoString(startMs),
        windowEnd: toIsoString(Math.min(releaseMs, startMs + MAX_WINDOW_MS)),
      });
    }
  }
  return watches;
}

/** Covers the duty in progress and each duty that reports in the next 7 days. */
export function buildDelayWatches(trips: Trip[], now: DateTime<true>): Schemas["DelayWatch"][] {
  const horizon = now.plus({ days: HORIZON_DAYS });
  return listUpcomingDuties(trips, now)
    .filter(({ legs }) => isBefore(getReportTime(legs[0]), horizon))
    .flatMap(buildDutyWatches)
    .slice(0, MAX_WATCH_COUNT);
}
