import { z } from "zod";

import { instantSchema } from "../../commonSchemas.ts";

const weatherConditionSchema = z
  .enum([
    "clear",
    "mostly_clear",
    "partly_cloudy",
    "overcast",
    "fog",
    "drizzle",
    "freezing_drizzle",
    "light_rain",
    "rain",
    "heavy_rain",
    "freezing_rain",
    "showers",
    "snow",
    "snow_showers",
    "thunderstorms",
  ])
  .meta({ id: "WeatherCondition" });

const weatherSampleSchema = z
  .object({
    time: instantSchema,
    tempC: z.number().nullable(),
    feelsC: z.number().nullable(),
    precipProb: z.number().nullable().describe("Percent."),
    condition: weatherConditionSchema.nullable(),
    windKt: z.number().nullable(),
    gustKt: z.number().nullable(),
    visibilityM: z.number().nullable(),
    isDay: z.boolean().nullable(),
  })
  .meta({ id: "WeatherSample" });

export const airportWeatherSchema = z
  .object({
    airport: z.string(),
    fetchedAt: instantSchema.describe("When the weather source returned this forecast."),
    attribution: z.object({ text: z.string(), url: z.string().nullable() }),
    current: weatherSampleSchema.nullable(),
    hourly: z.array(weatherSampleSchema),
  })
  .meta({ id: "AirportWeather" });

export const weatherParamsSchema = z.object({ airport: z.string().trim().toUpperCase().length(3) });

export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
export type WeatherSample = z.infer<typeof weatherSampleSchema>;
export type AirportWeather = z.infer<typeof airportWeatherSchema>;
export type Forecast = Pick<AirportWeather, "current" | "hourly">;
