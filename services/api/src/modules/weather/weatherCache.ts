import type { FastifyBaseLogger } from "fastify";
import { LRUCache } from "lru-cache";
import { setTimeout } from "node:timers/promises";
import { gzipSync } from "node:zlib";

import type { Dependencies } from "../../dependencies.ts";
import { MINUTE_MS } from "../../durations.ts";
import type { Airport } from "../../geo/airports.ts";
import { findForecast, upsertForecast, type StoredForecast } from "./queries.ts";
import type { AirportWeather } from "./schemas.ts";

const FORECAST_TTL_MS = 30 * MINUTE_MS;
/** Applies only to an airport that has never had a forecast. */
const FAILURE_TTL_MS = MINUTE_MS;
/** How long a request waits for the source when an older forecast can be served. */
const REFRESH_TIMEOUT_MS = 1_500;
const MAX_CACHED_AIRPORT_COUNT = 1_000;

/** A serialized `AirportWeather`. */
interface WeatherBody {
  json: Buffer;
  gzip: Buffer;
}

interface CacheEntry {
  expiresAtMs: number;
  body: Promise<WeatherBody | undefined>;
}

interface WeatherCache {
  /** Resolves to undefined if the source fails and no earlier forecast is stored. */
  getBody(airport: Airport): Promise<WeatherBody | undefined>;
}

export function createWeatherCache(
  { pool, clock, config, weatherSource }: Dependencies,
  log: FastifyBaseLogger,
): WeatherCache {
  // Entries hold promises, so concurrent requests for an airport share one load.
  const entries = new LRUCache<string, CacheEntry>({ max: MAX_CACHED_AIRPORT_COUNT });
  const attribution = { text: config.WEATHER_ATTRIBUTION_TEXT, url: config.WEATHER_ATTRIBUTION_URL ?? null };

  function serializeForecast({ airport, fetchedAt, forecast }: StoredForecast): WeatherBody {
    const weather: AirportWeather = { airport, fetchedAt: fetchedAt.toISOString(), attribution, ...forecast };
    const json = Buffer.from(JSON.stringify(weather));
    return { json, gzip: gzipSync(json) };
  }

  function cacheForecast(stored: StoredForecast): WeatherBody {
    const body = serializeForecast(stored);
    entries.set(stored.airport, {
      expiresAtMs: stored.fetchedAt.getTime() + FORECAST_TTL_MS,
      body: Promise.resolve(body),
    });
    return body;
  }

  async function refreshForecast(airport: Airport): Promise<WeatherBody | undefined> {
    try {
      const forecast = await weatherSource.fetchForecast(airport);
      const stored = { airport: airport.code, fetchedAt: clock.now(), forecast };
      await upsertForecast(pool, stored).catch((error: unknown) => log.warn({ err: error }, "Forecast write failed"));
      return cacheForecast(stored);
    } catch (error) {
      log.warn({ err: error }, "Forecast refresh failed");
      return undefined;
    }
  }

  async function loadBody(airport: Airport): Promise<WeatherBody | undefined> {
    const stored = await findForecast(pool, airport.code);
    if (stored && clock.now().getTime() - stored.fetchedAt.getTime() < FORECAST_TTL_MS) return cacheForecast(stored);

    const body = refreshForecast(airport);
    if (stored)
      return (await Promise.race([body, setTimeout(REFRESH_TIMEOUT_MS, undefined)])) ?? serializeForecast(stored);

    if (!(await body)) entries.set(airport.code, { expiresAtMs: clock.now().getTime() + FAILURE_TTL_MS, body });
    return body;
  }

  return {
    getBody(airport) {
      const nowMs = clock.now().getTime();
      const entry = entries.get(airport.code);
      if (entry && entry.expiresAtMs > nowMs) return entry.body;

      const body = loadBody(airport);
      entries.set(airport.code, { expiresAtMs: nowMs + FORECAST_TTL_MS, body });
      body.catch(() => entries.delete(airport.code));
      return body;
    },
  };
}
