import cors from "@fastify/cors";
import { parseArgs } from "node:util";

import { buildApp } from "../src/app.ts";
import { systemClock } from "../src/clock.ts";
import { createPool } from "../src/db/pool.ts";
import { runMigrations } from "../src/db/runMigrations.ts";
import { createHttpWeatherSource } from "../src/modules/weather/weatherSource.ts";
import { startServer } from "../src/startServer.ts";
import { createDevDependencies } from "./createDevDependencies.ts";
import { ensureDatabase } from "./databases.ts";
import { registerDevRoutes } from "./routes.ts";

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const { values: options } = parseArgs({
  options: {
    host: { type: "string", default: "127.0.0.1" },
    port: { type: "string", default: "3000" },
    database: { type: "string", default: "nightstop_dev" },
  },
});

const databaseUrl = await ensureDatabase(options.database).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await runMigrations(databaseUrl);

const dependencies = createDevDependencies(createPool(databaseUrl), systemClock, process.env);
const { WEATHER_SOURCE_URL } = process.env;
if (WEATHER_SOURCE_URL) dependencies.weatherSource = createHttpWeatherSource(WEATHER_SOURCE_URL);

const app = await buildApp(dependencies);
await app.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
registerDevRoutes(app, dependencies);

const url = await startServer(app, dependencies, { host: options.host, port: Number(options.port) });
console.log(`Nightstop API listening at ${url}`);
