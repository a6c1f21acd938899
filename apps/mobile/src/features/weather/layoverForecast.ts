import { DAY_MS, getDurationMs, HOUR_MS, isBefore, toIsoString, toMillis, type Instant } from "../../time/instant";
import { getLocalEpochDay } from "../../time/wallClock";
import type { Layover } from "../schedule/types";
import { summarizeSky, type Sky } from "./conditions";
import { listSamplesBetween, type WeatherByAirport, type WeatherSample } from "./samples";

/** The source forecasts the current UTC day and this many days after it. */
const HORIZON_DAYS = 15;

export interface ForecastSummary extends Sky {
  samples: WeatherSample[];
  highC: number;
  lowC: number;
}

export type LayoverForecast = { layover: Layover } & (
  | ({ status: "available"; isPartial: boolean } & ForecastSummary)
  | { status: "beyond_horizon"; availableAt: string }
  | { status: "ended" }
  | { status: "unavailable" }
);

/** Returns when the forecast will first cover `instant`. */
export function getForecastAvailabilityTime(instant: Instant): string {
  return toIsoString((Math.floor(toMillis(instant) / DAY_MS) - HORIZON_DAYS) * DAY_MS);
}

/** Returns the airports of the `layovers` that have not ended and are within the forecast horizon. */
export function listForecastAirports(layovers: Layover[], now: Instant): string[] {
  return layovers
    .filter((layover) => isBefore(now, layover.endAt) && !isBefore(now, getForecastAvailabilityTime(layover.startAt)))
    .map(({ airport }) => airport);
}

function summarizeSamples(samples: WeatherSample[]): ForecastSummary {
  const temperatures = samples.map(({ tempC }) => tempC);
  return { samples, highC: Math.max(...temperatures), lowC: Math.min(...temperatures), ...summarizeSky(samples) };
}

/** Summarizes the forecast hours inside `layover`. */
export function getLayoverForecast(
  layover: Layover,
  weatherByAirport: WeatherByAirport,
  now: Instant,
): LayoverForecast {
  const availableAt = getForecastAvailabilityTime(layover.startAt);
  if (isBefore(now, availableAt)) return { layover, status: "beyond_horizon", availableAt };
  if (!isBefore(now, layover.endAt)) return { layover, status: "ended" };

  const samples = listSamplesBetween(weatherByAirport[layover.airport], layover.startAt, layover.endAt);
  const lastSample = samples.at(-1);
  if (!lastSample) return { layover, status: "unavailable" };

  const isPartial = getDurationMs(lastSample.time, layover.endAt) > HOUR_MS;
  return { layover, status: "available", isPartial, ...summarizeSamples(samples) };
}

/** Returns one summary for each local date in `samples`. */
export function summarizeDays(samples: WeatherSample[], timeZone: string): (ForecastSummary & { epochDay: number })[] {
  const epochDays = samples.map(({ time }) => getLocalEpochDay(time, timeZone));
  return [...new Set(epochDays)].map((epochDay) => ({
    epochDay,
    ...summarizeSamples(samples.filter((_, index) => epochDays[index] === epochDay)),
  }));
}
