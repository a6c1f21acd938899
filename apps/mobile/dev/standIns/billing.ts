import type { ApiClient } from "../../src/api/client";
import { createApiBilling } from "../../src/platform/apiBilling";
import type { Billing, Entitlement } from "../../src/platform/interfaces";
import type { DevState, DevStore } from "../devStore";
import { waitForMode } from "./delay";

const ACTIVE: Entitlement = { status: "active", expiresAt: "2099-01-01T00:00:00Z" };
const INACTIVE: Entitlement = { status: "inactive" };
const FORCED_ENTITLEMENTS = { active: ACTIVE, inactive: INACTIVE, "trial used": INACTIVE };
const FORCED_OFFERS = {
  inactive: { monthlyPrice: "$2.99", isTrialEligible: true },
  "trial used": { monthlyPrice: "$2.99", isTrialEligible: false },
};

/** Delegates to the production adapter unless `billingMode` forces a state, a delay or a failure. */
export function createBillingStandIn(devStore: DevStore, api: ApiClient): Billing {
  const billing = createApiBilling(api);

  async function callBilling<Result>(
    callProduction: () => Promise<Result>,
    forcedResults: Partial<Record<DevState["billingMode"], Result>>,
  ): Promise<Result> {
    const { billingMode } = devStore.getState();
    if (billingMode === "failing") throw new Error('billingMode is "failing"');
    await waitForMode(devStore, "billingMode");
    return forcedResults[billingMode] ?? callProduction();
  }

  return {
    getOffer: () => callBilling(() => billing.getOffer(), FORCED_OFFERS),
    getEntitlement: () => callBilling(() => billing.getEntitlement(), FORCED_ENTITLEMENTS),
    restore: () => callBilling(() => billing.restore(), FORCED_ENTITLEMENTS),
    purchase() {
      if (devStore.getState().billingMode === "inactive") devStore.setState({ billingMode: "active" });
      return callBilling(() => billing.purchase(), FORCED_ENTITLEMENTS);
    },
  };
}
