import { randomUUID } from "node:crypto";

import type { Schemas } from "../src/api/types";
import { addMillis, DAY_MS, toIsoString } from "../src/time/instant";
import { buildWeather, CREW_ID } from "./builders";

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
    delayPrograms: [] as Schemas["DelayProgram"][],
    picks: [] as Schemas["SharedPick"][],
    hotels: [] as Schemas["SharedHotel"][],
    vans: [] as Schemas["VanInstruction"][],
    messages: [] as Schemas["ChatMessage"][],
    reportedIds: [] as string[],
    rewards: {
      qualifyingCount: 5,
      pendingCount: 0,
      monthsGranted: 1,
      progressCount: 2,
      isYearlyLimitReached: false,
    } as Schemas["Rewards"],
    pageSize: 50,
  };
}

/** Handlers by method and first path segment. Each returns the response body, or nothing for a 204. */
export function createRoutes(state: ReturnType<typeof createServerState>) {
  const listVisible = (rows) => rows.filter(({ id }) => state.reportedIds.filter((other) => other === id).length < 3);
  const buildOwnRow = (body) => ({
    ...body,
    id: randomUUID(),
    hotelId: "hotel-1",
    updatedAt: toIsoString(Date.now()),
    isOwn: true,
  });

  function buildPage(key, rows, cursor = "0") {
    const endIndex = Number(cursor) + state.pageSize;
    return {
      [key]: listVisible(rows).slice(Number(cursor), endIndex),
      nextCursor: endIndex < rows.length ? String(endIndex) : null,
    };
  }

  return {
    "GET /delays": (): Schemas["DelayReport"] => ({
      status: "ok",
      updatedAt: toIsoString(Date.now()),
      delayPrograms: state.delayPrograms,
    }),
    "PUT /delaywatch": () => undefined,
    "DELETE /delaywatch": () => undefined,
    "GET /picks": ({ query }) =>
      buildPage(
        "picks",
        state.picks.filter(({ city, category }) => city === query.city && category === query.category),
        query.cursor,
      ),
    "POST /picks": ({ body }) => {
      state.picks.unshift({ ...body, crewId: CREW_ID, createdAt: toIsoString(Date.now()) });
      return state.picks[0];
    },
    "PATCH /picks": ({ parameter, body }) =>
      Object.assign(
        state.picks.find(({ id }) => id === parameter),
        body,
      ),
    "DELETE /picks": ({ parameter }) => void (state.picks = state.picks.filter(({ id }) => id !== parameter)),
    "GET /hotels": () => ({ hotels: listVisible(state.hotels) }),
    "PUT /hotels": ({ body }) => void state.hotels.unshift(buildOwnRow(body)),
    "GET /vans": () => ({ vans: listVisible(state.vans) }),
    "PUT /vans": ({ body }) => void state.vans.unshift(buildOwnRow(body)),
    "POST /reports": ({ body }) => void state.reportedIds.push(body.targetId),
    "GET /rewards": () => state.rewards,
    "GET /rooms": ({ parameter, query }) =>
      buildPage(
        "messages",
        state.messages.filter(({ roomId }) => roomId === parameter),
        query.cursor,
      ),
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
