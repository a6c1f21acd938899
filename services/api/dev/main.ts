import cors from "@fastify/cors";
import { parseArgs } from "node:util";

import { buildApp } from "../src/app.ts";
import { systemClock } from "../src/clock.ts";
import { createPool } from "../src/db/pool.ts";
import { runMigrations } from "../src/db/runMigrations.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { createHttpDelayFeed } from "../src/modules/delays/delayFeed.ts";
import { pollDelayFeed } from "../src/modules/delays/pollDelayFeed.ts";
import { createPushGateway } from "../src/modules/delays/pushGateway.ts";
import { createHttpWeatherSource } from "../src/modules/weather/weatherSource.ts";
import { startServer } from "../src/startServer.ts";
import { createDevDependencies } from "./createDevDependencies.ts";
import { ensureDatabase } from "./databases.ts";
import { registerDevRoutes } from "./routes.ts";
import { seedDatabase } from "./seed/seedDatabase.ts";

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const { values: options } = parseArgs({
  options: {
    host: { type: "string", default: "127.0.0.1" },
    port: { type: "string", default: "3000" },
    database: { type: "string", default: "nightstop_dev" },
    "no-seed": { type: "boolean", default: false },
  },
});

const databaseUrl = await ensureDatabase(options.database).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await runMigrations(databaseUrl);
const pool = createPool(databaseUrl);
if (!options["no-seed"]) await seedDatabase(pool, systemClock.now());

const standIns = createDevDependencies(pool, systemClock, process.env);
const dependencies: Dependencies = { ...standIns };
const { WEATHER_SOURCE_URL, DELAY_FEED_URL, PUSH_GATEWAY_URL, IOS_BUNDLE_ID = "nightstop-dev" } = process.env;
if (WEATHER_SOURCE_URL) dependencies.weatherSource = createHttpWeatherSource(WEATHER_SOURCE_URL);
if (DELAY_FEED_URL) dependencies.delayFeed = createHttpDelayFeed(DELAY_FEED_URL);
if (PUSH_GATEWAY_URL) dependencies.push = createPushGateway(PUSH_GATEWAY_URL, IOS_BUNDLE_ID);

const app = await buildApp(dependencies);
await app.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
registerDevRoutes(app, dependencies, standIns);
// The periodic poll can be up to a minute away after a restart.
await pollDelayFeed(dependencies, { log: app.log });

const url = await startServer(app, dependencies, { host: options.host, port: Number(options.port) });
console.log(`Nightstop API listening at ${url}`);
