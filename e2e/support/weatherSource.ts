const HOUR_SECONDS = 3600;

/** Returns a request handler that answers as Open-Meteo does, with hours that alternate between `lowC` and `highC`. */
export function createWeatherSourceHandler({ lowC, highC, weatherCode = 3, gustKt = 9, visibilityM = 20_000 }) {
  return (_request, response) => {
    const startHour = Math.floor(Date.now() / 1000 / HOUR_SECONDS) - 24;
    const hours = Array.from({ length: 17 * 24 }, (_, index) => ({
      time: (startHour + index) * HOUR_SECONDS,
      temperature_2m: index % 2 ? highC : lowC,
      apparent_temperature: index % 2 ? highC : lowC,
      precipitation_probability: 0,
      weather_code: weatherCode,
      wind_speed_10m: 6,
      wind_gusts_10m: gustKt,
      visibility: visibilityM,
      is_day: 1,
    }));
    const hourly = Object.fromEntries(Object.keys(hours[0]).map((name) => [name, hours.map((hour) => hour[name])]));
    response.end(JSON.stringify({ current: hours[24], hourly }));
  };
}
