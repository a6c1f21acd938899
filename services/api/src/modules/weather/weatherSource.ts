import type { Airport } from "../../geo/airports.ts";
import { parseForecast } from "./parseForecast.ts";
import type { Forecast } from "./schemas.ts";

const DEFAULT_TIMEOUT_MS = 8_000;
const CURRENT_VARIABLES =
  "temperature_2m,apparent_temperature,weather_code,wind_speed_10m,wind_gusts_10m,visibility,is_day";

export interface WeatherSource {
  fetchForecast(airport: Airport): Promise<Forecast>;
}

/** Reads from the Open-Meteo server at `baseUrl`. */
export function createHttpWeatherSource(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): WeatherSource {
  return {
    async fetchForecast({ lat, lon }) {
      const query = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lon),
        // One UTC offset applies to a whole reply, so local times would be wrong past a clock change.
        timezone: "GMT",
        timeformat: "unixtime",
        wind_speed_unit: "kn",
        past_days: "1",
        forecast_days: "16",
        hourly: `${CURRENT_VARIABLES},precipitation_probability`,
        current: CURRENT_VARIABLES,
      });

      const response = await fetch(`${baseUrl}/v1/forecast?${query.toString()}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The weather source responded with status ${response.status}`);
      return parseForecast(await response.json());
    },
  };
}
