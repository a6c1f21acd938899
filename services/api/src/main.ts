import { buildApp } from "./app.ts";
import { systemClock } from "./clock.ts";
import { parseConfig, productionConfigSchema } from "./config.ts";
import { createPool } from "./db/pool.ts";
import type { Dependencies } from "./dependencies.ts";
import { buildPlatformIssuers, createIdentityVerifier } from "./modules/accounts/identityVerifier.ts";
import { createHttpDelayFeed } from "./modules/delays/delayFeed.ts";
import { createPushGateway } from "./modules/delays/pushGateway.ts";
import { createHttpWeatherSource } from "./modules/weather/weatherSource.ts";
import { startServer } from "./startServer.ts";

const config = parseConfig(productionConfigSchema, process.env);

const dependencies: Dependencies = {
  config,
  clock: systemClock,
  pool: createPool(config.DATABASE_URL),
  identityVerifier: createIdentityVerifier(buildPlatformIssuers(config.IOS_BUNDLE_ID, config.GOOGLE_WEB_CLIENT_ID)),
  weatherSource: createHttpWeatherSource(config.WEATHER_SOURCE_URL),
  delayFeed: createHttpDelayFeed(config.DELAY_FEED_URL),
  push: createPushGateway(config.PUSH_GATEWAY_URL, config.IOS_BUNDLE_ID),
};

await startServer(await buildApp(dependencies), dependencies, { host: config.HOST, port: config.PORT });
