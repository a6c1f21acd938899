import type { DateTime } from "luxon";

import { getSessionToken } from "../features/account/sessionStore";
import { getTrips } from "../features/schedule/scheduleStore";
import { listUpcomingLayovers } from "../features/schedule/tripQueries";
import { storeEntitlement } from "../features/subscription/entitlementStore";
import { listForecastAirports } from "../features/weather/layoverForecast";
import { buildWeatherQuery } from "../features/weather/weatherQuery";
import type { Clients } from "../platform/services";

/** The network steps of a sync. Each step that fails keeps its stored data and is repeated by the next sync. */
export async function syncServerData({ api, billing, queryClient }: Clients, now: DateTime<true>): Promise<void> {
  if (getSessionToken() === null) return;

  const airports = listForecastAirports(listUpcomingLayovers(getTrips(), now), now);
  await Promise.allSettled([
    billing.getEntitlement().then(storeEntitlement),
    ...airports.map((airport) => queryClient.prefetchQuery(buildWeatherQuery(api, airport))),
  ]);
}
