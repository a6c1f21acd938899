import type { Schemas } from "../../api/types";
import { getDurationMs, MINUTE_MS, toMillis, type Instant } from "../../time/instant";

export const WEATHER_FRESH_MS = 30 * MINUTE_MS;
const MAX_SAMPLE_DISTANCE_MS = 90 * MINUTE_MS;

export type AirportWeather = Schemas["AirportWeather"];
export type WeatherByAirport = Record<string, AirportWeather | undefined>;
export type WeatherCondition = Schemas["WeatherCondition"];

/** A sample with a temperature. Samples without one are never shown or compared. */
export type WeatherSample = Schemas["WeatherSample"] & { tempC: number };

export function hasTemperature(sample: Schemas["WeatherSample"] | null | undefined): sample is WeatherSample {
  return typeof sample?.tempC === "number";
}

export function isWeatherStale(weather: AirportWeather, now: Instant): boolean {
  return getDurationMs(weather.fetchedAt, now) > WEATHER_FRESH_MS;
}

/** Returns the hourly samples from `start` to `end`, both included. */
export function listSamplesBetween(weather: AirportWeather | undefined, start: Instant, end: Instant): WeatherSample[] {
  const startMs = toMillis(start);
  const endMs = toMillis(end);
  const samples = weather?.hourly.filter(({ time }) => {
    const timeMs = toMillis(time);
    return timeMs >= startMs && timeMs <= endMs;
  });
  return samples?.filter(hasTemperature) ?? [];
}

/** Returns the hourly sample nearest to `instant`, if one is within 90 minutes. */
export function findNearestSample(weather: AirportWeather | undefined, instant: Instant): WeatherSample | undefined {
  const instantMs = toMillis(instant);
  const getDistanceMs = (sample: WeatherSample): number => Math.abs(getDurationMs(sample.time, instantMs));
  const samples = listSamplesBetween(weather, instantMs - MAX_SAMPLE_DISTANCE_MS, instantMs + MAX_SAMPLE_DISTANCE_MS);
  return samples.sort((a, b) => getDistanceMs(a) - getDistanceMs(b))[0];
}
