import { getResponseBody, type ApiClient } from "../api/client";
import type { Schemas } from "../api/types";
import type { Billing, Entitlement } from "./interfaces";

function toEntitlement({ expiresAt }: Schemas["Subscription"]): Entitlement {
  return expiresAt ? { status: "active", expiresAt } : { status: "inactive" };
}

/** Billing over the subscription periods that the API records. `purchase` starts the trial; nothing takes payment. */
export function createApiBilling(api: ApiClient): Billing {
  const getEntitlement = async (): Promise<Entitlement> =>
    toEntitlement(await getResponseBody(api.GET("/subscription")));

  return {
    getEntitlement,
    restore: getEntitlement,
    getOffer: () => getResponseBody(api.GET("/subscription")),
    purchase: async () => toEntitlement(await getResponseBody(api.POST("/subscription/trial"))),
  };
}
