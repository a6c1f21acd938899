import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { ApiError } from "../../plugins/errors.ts";
import { getEntitlementExpiry } from "./getEntitlementExpiry.ts";
import { getSubscriptionHistory, insertTrialPeriod } from "./queries.ts";
import { subscriptionSchema, type Subscription } from "./schemas.ts";

export function registerSubscriptionRoutes(app: App, { pool, clock, config }: Dependencies): void {
  const schema = { response: { 200: subscriptionSchema } };

  async function getSubscription(tokenHash: Buffer): Promise<Subscription> {
    const { isTrialEligible, periods } = await getSubscriptionHistory(pool, tokenHash);
    return {
      monthlyPrice: config.MONTHLY_PRICE,
      isTrialEligible,
      expiresAt: getEntitlementExpiry(periods, clock.now()),
      periods,
    };
  }

  app.get("/subscription", { config: { skipSessionLookup: true }, schema }, (request) =>
    getSubscription(getTokenHash(request)),
  );

  // A retry after a lost response finds the trial running and succeeds.
  app.post("/subscription/trial", { schema }, async (request) => {
    await insertTrialPeriod(pool, request.session.accountId, clock.now());
    const subscription = await getSubscription(request.session.tokenHash);
    if (!subscription.expiresAt) throw new ApiError("trial_used", "The account has already used its trial");
    return subscription;
  });
}
