import { randomUUID } from "node:crypto";

import { buildWeather } from "./builders";
import type { Schemas } from "../src/api/types";
import { addMillis, DAY_MS, toIsoString } from "../src/time/instant";

export function createServerState() {
  return {
    subscription: {
      monthlyPrice: "$2.99",
      isTrialEligible: true,
      expiresAt: null,
      periods: [],
    } as Schemas["Subscription"],
    /** Overrides the fields of every forecast hour. */
    weatherSample: {} as Partial<Schemas["WeatherSample"]>,
  };
}

/** Handlers by method and first path segment. Each returns the response body, or nothing for a 204. */
export function createRoutes(state: ReturnType<typeof createServerState>) {
  return {
    "POST /dev": ({ body }) => ({ identityToken: body.subject }),
    "POST /sessions": () => ({ sessionToken: randomUUID() }),
    "DELETE /sessions": () => undefined,
    "DELETE /account": () => undefined,
    "GET /subscription": () => state.subscription,
    "POST /subscription": () =>
      Object.assign(state.subscription, { isTrialEligible: false, expiresAt: addMillis(Date.now(), 30 * DAY_MS) }),
    "GET /weather": ({ parameter }): Schemas["AirportWeather"] =>
      buildWeather({ airport: parameter, fetchedAt: toIsoString(Date.now()), getSample: () => state.weatherSample }),
  };
}
