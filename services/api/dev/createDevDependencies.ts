import type { Pool } from "pg";

import type { Clock } from "../src/clock.ts";
import { appConfigSchema, parseConfig } from "../src/config.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { createIdentityVerifier } from "../src/modules/accounts/identityVerifier.ts";
import { createFakeDelayFeed, type FakeDelayFeed } from "./fakeDelayFeed.ts";
import { createRecordingPush, type RecordingPush } from "./recordingPush.ts";
import { createSampleWeatherSource } from "./sampleWeatherSource.ts";
import { testIssuer } from "./testIssuer.ts";

const DEV_ENVIRONMENT = {
  ACCOUNT_HASH_KEY: "development-only-account-hash-key",
  WEATHER_ATTRIBUTION_TEXT: "Sample data",
  LOG_LEVEL: "warn",
};

export interface DevDependencies extends Dependencies {
  delayFeed: FakeDelayFeed;
  push: RecordingPush;
}

/** Returns dependencies that need only PostgreSQL. `environment` overrides the development configuration. */
export function createDevDependencies(pool: Pool, clock: Clock, environment: NodeJS.ProcessEnv = {}): DevDependencies {
  return {
    config: parseConfig(appConfigSchema, { ...DEV_ENVIRONMENT, ...environment }),
    clock,
    pool,
    identityVerifier: createIdentityVerifier({ apple: testIssuer, google: testIssuer }),
    weatherSource: createSampleWeatherSource(clock),
    delayFeed: createFakeDelayFeed(clock),
    push: createRecordingPush(),
  };
}
