import type { App, Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../plugins/errors.ts";
import { getEntitlementExpiry } from "./getEntitlementExpiry.ts";
import { insertTrialPeriod, isTrialEligible, listPeriods } from "./queries.ts";
import { subscriptionSchema, type Subscription } from "./schemas.ts";

export function registerSubscriptionRoutes(app: App, { pool, clock, config }: Dependencies): void {
  const routeOptions = { schema: { response: { 200: subscriptionSchema } } };

  async function getSubscription(accountId: string): Promise<Subscription> {
    const periods = await listPeriods(pool, accountId);
    return {
      monthlyPrice: config.MONTHLY_PRICE,
      isTrialEligible: await isTrialEligible(pool, accountId),
      expiresAt: getEntitlementExpiry(periods, clock.now()),
      periods,
    };
  }

  app.get("/subscription", routeOptions, (request) => getSubscription(request.session.accountId));

  // A retry after a lost response finds the trial running and succeeds.
  app.post("/subscription/trial", routeOptions, async (request) => {
    await insertTrialPeriod(pool, request.session.accountId, clock.now());
    const subscription = await getSubscription(request.session.accountId);
    if (!subscription.expiresAt) throw new ApiError("trial_used", "The account has already used its trial");
    return subscription;
  });
}
