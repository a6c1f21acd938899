import { expect, it } from "vitest";

import { startLoopbackServer } from "../../../test/startLoopbackServer.ts";
import { createHttpWeatherSource } from "./weatherSource.ts";

const DENVER = { lat: 39.86, lon: -104.67 };
const UNIX_TIME = Date.parse("2027-02-09T12:00:00Z") / 1000;

function buildReply(hourly = {}) {
  return JSON.stringify({ hourly: { time: [UNIX_TIME], temperature_2m: [4.5], ...hourly } });
}

async function fetchForecastFrom(handleRequest, timeoutMs) {
  return createHttpWeatherSource(await startLoopbackServer(handleRequest), timeoutMs).fetchForecast(DENVER);
}

it("requests the airport's coordinates in GMT and knots", async () => {
  let query;

  await fetchForecastFrom((request, response) => {
    query = Object.fromEntries(new URL(request.url, "http://localhost").searchParams);
    response.end(buildReply());
  });

  expect(query).toMatchObject({ latitude: "39.86", longitude: "-104.67", timezone: "GMT", wind_speed_unit: "kn" });
});

it("converts each variable to its field", async () => {
  const reply = buildReply({
    apparent_temperature: [-1.2],
    precipitation_probability: [70],
    weather_code: [85],
    wind_speed_10m: [12],
    wind_gusts_10m: [28],
    visibility: [900],
    is_day: [0],
  });

  const { hourly } = await fetchForecastFrom((_request, response) => response.end(reply));

  expect(hourly).toEqual([
    {
      time: "2027-02-09T12:00:00.000Z",
      tempC: 4.5,
      feelsC: -1.2,
      precipProb: 70,
      condition: "snow_showers",
      windKt: 12,
      gustKt: 28,
      visibilityM: 900,
      isDay: false,
    },
  ]);
});

it.each([null, 42])("gives no condition for weather code %s", async (code) => {
  const { hourly } = await fetchForecastFrom((_request, response) =>
    response.end(buildReply({ weather_code: [code] })),
  );

  expect(hourly[0].condition).toBeNull();
});

it.each([
  ["status 400", (response) => response.writeHead(400).end('{"reason":"Invalid latitude"}'), /status 400/],
  ["a 200 that ends in a plain-text error", (response) => response.end('{"hourly":{Unexpected error'), /JSON/],
  ["a reply with no temperature", (response) => response.end(buildReply({ temperature_2m: [null] })), /no values/],
])("rejects %s", async (_description, sendReply, expectedMessage) => {
  await expect(fetchForecastFrom((_request, response) => sendReply(response))).rejects.toThrow(expectedMessage);
});

it("times out when the source hangs", async () => {
  await expect(fetchForecastFrom(() => undefined, 50)).rejects.toThrow(/timeout/);
});
