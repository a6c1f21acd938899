import { gunzipSync } from "node:zlib";
import { expect, it, onTestFinished, vi } from "vitest";

import { createTestApp, HOUR_MS, MINUTE_MS, pool, START_TIME } from "../../../test/testApp.ts";
import { airportWeatherSchema } from "./schemas.ts";

async function createWeatherTestApp(options) {
  const { app, clock, dependencies, createTestAccount } = await createTestApp(options);
  const account = await createTestAccount();
  const fetchForecast = vi.spyOn(dependencies.weatherSource, "fetchForecast");
  const getWeather = (airport = "DEN") => account.sendRequest("GET", `/weather/${airport}`);
  return { app, clock, account, fetchForecast, getWeather };
}

it("responds with a forecast that matches the documented schema", async () => {
  const { getWeather } = await createWeatherTestApp();

  const weather = airportWeatherSchema.parse((await getWeather()).json());

  expect(weather).toMatchObject({ airport: "DEN", fetchedAt: START_TIME, attribution: { text: "Sample data" } });
});

it("accepts a lowercase airport code", async () => {
  const { getWeather } = await createWeatherTestApp();

  expect((await getWeather("den")).json().airport).toBe("DEN");
});

it("responds 404 for an unknown airport", async () => {
  const { getWeather } = await createWeatherTestApp();

  expect((await getWeather("QQQ")).json()).toMatchObject({ code: "not_found", field: "airport" });
});

it("compresses the body for a client that accepts gzip", async () => {
  const { app, account, getWeather } = await createWeatherTestApp();

  const response = await app.inject({
    url: "/weather/DEN",
    headers: { ...account.headers, "accept-encoding": "gzip" },
  });

  expect(gunzipSync(response.rawPayload).toString()).toBe((await getWeather()).body);
});

it("asks the source once for concurrent requests", async () => {
  const { getWeather, fetchForecast } = await createWeatherTestApp();

  await Promise.all(Array.from({ length: 50 }, () => getWeather()));

  expect(fetchForecast).toHaveBeenCalledTimes(1);
});

it.each([
  [29, 1],
  [30, 2],
])("after %i minutes has made %i source requests", async (elapsedMinutes, expectedCallCount) => {
  const { getWeather, fetchForecast, clock } = await createWeatherTestApp();
  await getWeather();
  clock.advanceBy(elapsedMinutes * MINUTE_MS);

  await getWeather();

  expect(fetchForecast).toHaveBeenCalledTimes(expectedCallCount);
});

it.each([
  ["fails", () => Promise.reject(new Error("Source unavailable"))],
  ["hangs", () => new Promise(() => undefined)],
])("serves the last forecast with its fetchedAt when the source %s", async (_description, implementation) => {
  const { getWeather, fetchForecast, clock } = await createWeatherTestApp();
  await getWeather();
  clock.advanceBy(2 * HOUR_MS);
  fetchForecast.mockImplementation(implementation);

  const response = await getWeather();

  expect(response.json().fetchedAt).toBe(START_TIME);
});

it("serves the last forecast after a restart while the source is down", async () => {
  await (await createWeatherTestApp()).getWeather();
  const { getWeather, fetchForecast, clock } = await createWeatherTestApp();
  clock.advanceBy(2 * HOUR_MS);
  fetchForecast.mockRejectedValue(new Error("Source unavailable"));

  const response = await getWeather();

  expect(response.json().fetchedAt).toBe(START_TIME);
});

it("serves a forecast that could not be stored", async () => {
  const { getWeather } = await createWeatherTestApp();
  await pool.query("ALTER TABLE forecasts ADD CONSTRAINT reject_writes CHECK (false)");
  onTestFinished(() => pool.query("ALTER TABLE forecasts DROP CONSTRAINT reject_writes"));

  expect((await getWeather()).statusCode).toBe(200);
});

it("responds 503 without repeating the request when the source fails and nothing is stored", async () => {
  const { getWeather, fetchForecast } = await createWeatherTestApp();
  fetchForecast.mockRejectedValue(new Error("Source unavailable"));
  await getWeather();

  const response = await getWeather();

  expect(response.statusCode).toBe(503);
  expect(fetchForecast).toHaveBeenCalledTimes(1);
});

it("retries an airport that has no forecast after one minute", async () => {
  const { getWeather, fetchForecast, clock } = await createWeatherTestApp();
  fetchForecast.mockRejectedValueOnce(new Error("Source unavailable"));
  await getWeather();
  clock.advanceBy(MINUTE_MS);

  expect((await getWeather()).statusCode).toBe(200);
});
