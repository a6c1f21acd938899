import { DateTime } from "luxon";

import type { Clock } from "../src/clock.ts";
import type { Airport } from "../src/geo/airports.ts";
import type { WeatherCondition, WeatherSample } from "../src/modules/weather/schemas.ts";
import type { WeatherSource } from "../src/modules/weather/weatherSource.ts";

const FORECAST_HOUR_COUNT = 17 * 24;
const WARMEST_DAY_OF_YEAR = 200;
const WARMEST_SOLAR_HOUR = 15;

/** Returns a value in [-1, 1] that peaks when `position` is a multiple of `period`. */
function sampleCosine(position: number, period: number): number {
  return Math.cos((2 * Math.PI * position) / period);
}

function selectCondition(cloudCover: number, tempC: number): WeatherCondition {
  if (cloudCover < 0.3) return "clear";
  if (cloudCover < 0.45) return "mostly_clear";
  if (cloudCover < 0.6) return "partly_cloudy";
  if (cloudCover < 0.75) return "overcast";
  if (tempC < 1) return cloudCover < 0.9 ? "snow_showers" : "snow";
  if (tempC > 24) return cloudCover < 0.9 ? "showers" : "thunderstorms";
  return cloudCover < 0.9 ? "light_rain" : "rain";
}

function buildSample({ lat, lon }: Airport, time: DateTime): WeatherSample {
  const epochHour = time.toSeconds() / 3600;
  const solarHour = (time.hour + lon / 15 + 24) % 24;
  const season = sampleCosine(time.ordinal - WARMEST_DAY_OF_YEAR, 365) * Math.sign(lat);
  const degreesFromTropics = Math.max(0, Math.abs(lat) - 22);
  const cloudCover = 0.5 + 0.3 * sampleCosine(epochHour + lon * 7, 89) + 0.2 * sampleCosine(epochHour + lat * 11, 31);

  const dailyMeanC = 27 - degreesFromTropics * 0.65 + season * Math.min(12, degreesFromTropics * 0.6);
  const tempC = dailyMeanC + (7 - 4 * cloudCover) * sampleCosine(solarHour - WARMEST_SOLAR_HOUR, 24);
  const windKt = Math.round(3 + 15 * cloudCover ** 2);

  return {
    time: time.toJSDate().toISOString(),
    tempC: Number(tempC.toFixed(1)),
    feelsC: Number((tempC - (tempC < 15 ? windKt * 0.3 : 0)).toFixed(1)),
    precipProb: Math.max(0, Math.round((cloudCover - 0.58) * 23) * 10),
    condition: selectCondition(cloudCover, tempC),
    windKt,
    gustKt: Math.round(windKt * 1.8),
    visibilityM: cloudCover < 0.9 ? 20_000 : 4_000,
    isDay: Math.abs(solarHour - 12) < 6 + (season * Math.abs(lat)) / 30,
  };
}

/** Generates weather that is plausible for the airport's latitude, the season and the hour. */
export function createSampleWeatherSource(clock: Clock): WeatherSource {
  return {
    fetchForecast(airport) {
      const now = DateTime.fromJSDate(clock.now(), { zone: "utc" });
      const start = now.startOf("day").minus({ days: 1 });
      const hourly = Array.from({ length: FORECAST_HOUR_COUNT }, (_, hours) =>
        buildSample(airport, start.plus({ hours })),
      );
      return Promise.resolve({ current: buildSample(airport, now), hourly });
    },
  };
}
