import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { getSessionTotals } from "./queries.ts";
import { buildRewards } from "./rules.ts";
import { rewardsSchema } from "./schemas.ts";

export function registerRewardRoutes(app: App, { pool, clock }: Dependencies): void {
  app.get(
    "/rewards",
    { config: { skipSessionLookup: true }, schema: { response: { 200: rewardsSchema } } },
    async (request) => buildRewards(await getSessionTotals(pool, getTokenHash(request), clock.now())),
  );
}
