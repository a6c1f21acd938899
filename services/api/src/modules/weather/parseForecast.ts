import { z } from "zod";

import type { Forecast, WeatherCondition, WeatherSample } from "./schemas.ts";

const WMO_CODES: Record<WeatherCondition, number[]> = {
  clear: [0],
  mostly_clear: [1],
  partly_cloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezing_drizzle: [56, 57],
  light_rain: [61],
  rain: [63],
  heavy_rain: [65],
  freezing_rain: [66, 67],
  snow: [71, 73, 75, 77],
  showers: [80, 81, 82],
  snow_showers: [85, 86],
  thunderstorms: [95, 96, 97, 98, 99],
};

const conditionsByWmoCode = new Map<number | null, WeatherCondition>(
  Object.entries(WMO_CODES).flatMap(([condition, codes]) => codes.map((code) => [code, condition as WeatherCondition])),
);

const valueSchema = z.number().nullable();

const replySchema = z.object({
  current: z.object({ time: z.number() }).catchall(valueSchema).nullish(),
  hourly: z.object({ time: z.array(z.number()) }).catchall(z.array(valueSchema)),
});

function buildSample(unixTime: number, getValue: (variable: string) => number | null): WeatherSample {
  const isDay = getValue("is_day");
  return {
    time: new Date(unixTime * 1000).toISOString(),
    tempC: getValue("temperature_2m"),
    feelsC: getValue("apparent_temperature"),
    precipProb: getValue("precipitation_probability"),
    condition: conditionsByWmoCode.get(getValue("weather_code")) ?? null,
    windKt: getValue("wind_speed_10m"),
    gustKt: getValue("wind_gusts_10m"),
    visibilityM: getValue("visibility"),
    isDay: isDay === null ? null : isDay === 1,
  };
}

/** Converts an Open-Meteo reply. Throws if it is malformed or empty, so that it never replaces a good forecast. */
export function parseForecast(reply: unknown): Forecast {
  const { current, hourly } = replySchema.parse(reply);
  const samples = hourly.time.map((time, index) => buildSample(time, (variable) => hourly[variable]?.[index] ?? null));
  if (samples.every(({ tempC }) => tempC === null)) throw new Error("hourly.temperature_2m has no values");

  return {
    current: current ? buildSample(current.time, (variable) => current[variable] ?? null) : null,
    hourly: samples,
  };
}
