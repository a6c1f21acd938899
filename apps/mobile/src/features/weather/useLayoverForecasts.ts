import type { Instant } from "../../time/instant";
import type { Layover } from "../schedule/types";
import { getLayoverForecast, listForecastAirports, type LayoverForecast } from "./layoverForecast";
import { useWeather, type WeatherState } from "./weatherQuery";

export function useLayoverForecasts(
  layovers: Layover[],
  now: Instant,
): WeatherState & { forecasts: LayoverForecast[] } {
  const weatherState = useWeather(listForecastAirports(layovers, now));
  return {
    ...weatherState,
    forecasts: layovers.map((layover) => getLayoverForecast(layover, weatherState.weatherByAirport, now)),
  };
}
