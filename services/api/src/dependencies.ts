import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { IncomingMessage, ServerResponse } from "node:http";
import type { Pool } from "pg";

import type { Clock } from "./clock.ts";
import type { AppConfig } from "./config.ts";
import type { IdentityVerifier } from "./modules/accounts/identityVerifier.ts";
import type { DelayFeed } from "./modules/delays/delayFeed.ts";
import type { Push } from "./modules/delays/push.ts";
import type { WeatherSource } from "./modules/weather/weatherSource.ts";

export interface Dependencies {
  config: AppConfig;
  clock: Clock;
  pool: Pool;
  identityVerifier: IdentityVerifier;
  weatherSource: WeatherSource;
  delayFeed: DelayFeed;
  push: Push;
}

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
