import type { DateTime } from "luxon";

import { getSessionToken } from "../features/account/sessionStore";
import { deleteDelayWatches, syncDelayWatches } from "../features/delays/syncDelayWatches";
import { buildHotelsQuery } from "../features/hotels/sharedHotels";
import { PICK_CATEGORIES } from "../features/picks/categories";
import { buildPicksQuery } from "../features/picks/picksQuery";
import { listDutyAirports, listUpcomingDuties } from "../features/schedule/duties";
import { getTrips } from "../features/schedule/scheduleStore";
import { listUpcomingLayovers } from "../features/schedule/tripQueries";
import { isEntitled, storeEntitlement, useEntitlementStore } from "../features/subscription/entitlementStore";
import { buildVansQuery } from "../features/vans/vansQuery";
import { listForecastAirports } from "../features/weather/layoverForecast";
import { buildWeatherQuery } from "../features/weather/weatherQuery";
import { getAirport } from "../geo/airports";
import type { Clients } from "../platform/services";
import { isBefore } from "../time/instant";

const CITY_CONTENT_HORIZON_DAYS = 7;
const BRIEFING_HORIZON_DAYS = 4;

async function refreshEntitlement({ billing }: Clients): Promise<void> {
  const sessionToken = getSessionToken();
  const previous = useEntitlementStore.getState();
  const entitlement = await billing.getEntitlement();
  // A purchase or a change of account during the request makes its answer obsolete.
  if (sessionToken === getSessionToken() && previous === useEntitlementStore.getState()) storeEntitlement(entitlement);
}

function prefetchWeather({ api, queryClient }: Clients, now: DateTime<true>): Promise<void>[] {
  const horizon = now.plus({ days: BRIEFING_HORIZON_DAYS });
  const duties = listUpcomingDuties(getTrips(), now).filter(({ legs }) => isBefore(legs[0].departAt, horizon));
  const airports = new Set([
    ...listForecastAirports(listUpcomingLayovers(getTrips(), now), now),
    ...duties.flatMap(listDutyAirports),
  ]);
  return [...airports].map((airport) => queryClient.prefetchQuery(buildWeatherQuery(api, airport)));
}

function prefetchCityContent({ api, queryClient }: Clients, now: DateTime<true>): Promise<void>[] {
  const horizon = now.plus({ days: CITY_CONTENT_HORIZON_DAYS });
  const layovers = listUpcomingLayovers(getTrips(), now).filter(({ startAt }) => isBefore(startAt, horizon));
  const cityIds = new Set(layovers.map(({ airport }) => getAirport(airport).cityId));

  return [...cityIds].flatMap((cityId) => [
    queryClient.prefetchQuery(buildHotelsQuery(api, cityId)),
    queryClient.prefetchQuery(buildVansQuery(api, cityId)),
    ...PICK_CATEGORIES.map((category) => queryClient.prefetchInfiniteQuery(buildPicksQuery(api, cityId, category))),
  ]);
}

/** The network steps of a sync. Each step that fails keeps its stored data and is repeated by the next sync. */
export async function exchangeServerData(clients: Clients, now: DateTime<true>): Promise<void> {
  if (getSessionToken() === null) return;

  const steps = [refreshEntitlement(clients)];
  if (isEntitled(useEntitlementStore.getState(), now)) {
    steps.push(syncDelayWatches(clients, now), ...prefetchWeather(clients, now), ...prefetchCityContent(clients, now));
  } else {
    steps.push(deleteDelayWatches(clients));
  }
  await Promise.allSettled(steps);
}
