import { queryOptions, useQueries, type QueryState, type UseQueryOptions } from "@tanstack/react-query";

import { getResponseBody, type ApiClient } from "../../api/client";
import { useServices, type Clients } from "../../platform/services";
import { getDurationMs, MINUTE_MS } from "../../time/instant";
import { WEATHER_FRESH_MS, type AirportWeather, type WeatherByAirport } from "./samples";

/** Freshness runs from `fetchedAt` and not from the download, because the server caches too. */
function getFreshDurationMs({ data, dataUpdatedAt }: QueryState<AirportWeather>): number {
  return Math.max(MINUTE_MS, data ? WEATHER_FRESH_MS - getDurationMs(data.fetchedAt, dataUpdatedAt) : 0);
}

export function buildWeatherQuery(api: ApiClient, airport: string): UseQueryOptions<AirportWeather> {
  return queryOptions<AirportWeather>({
    queryKey: ["api", "weather", airport],
    queryFn: () => getResponseBody(api.GET("/weather/{airport}", { params: { path: { airport } } })),
    staleTime: ({ state }) => getFreshDurationMs(state),
    refetchInterval: (query) => query.isStale() && MINUTE_MS,
  });
}

export function getCachedWeather({ queryClient }: Clients): WeatherByAirport {
  const entries = queryClient.getQueriesData<AirportWeather>({ queryKey: ["api", "weather"] });
  return Object.fromEntries(entries.flatMap(([, weather]) => (weather ? [[weather.airport, weather]] : [])));
}

export interface WeatherState {
  weatherByAirport: WeatherByAirport;
  /** True while an airport has neither a stored forecast nor a failed request. */
  isLoading: boolean;
  refetch: () => Promise<unknown>;
}

export function useWeather(airports: string[]): WeatherState {
  const { api } = useServices();
  const codes = [...new Set(airports)];
  const queries = useQueries({ queries: codes.map((code) => buildWeatherQuery(api, code)) });

  return {
    weatherByAirport: Object.fromEntries(codes.map((code, index) => [code, queries[index]?.data])),
    isLoading: queries.some((query) => query.isPending),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
