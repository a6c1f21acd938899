import { z } from "zod";

import type { Entitlement } from "../../platform/interfaces";
import { createPersistedStore } from "../../storage/persistedStore";
import { isBefore, type Instant } from "../../time/instant";
import { useNow } from "../../time/useNow";

/** The last answer from `Billing`. A failed check leaves it unchanged, so offline is never "inactive". */
export const useEntitlementStore = createPersistedStore({
  name: "entitlement",
  version: 1,
  schema: z.object({ expiresAt: z.iso.datetime().nullable() }),
  initialState: { expiresAt: null },
});

export function storeEntitlement(entitlement: Entitlement): void {
  const expiresAt = entitlement.status === "active" ? entitlement.expiresAt : null;
  if (expiresAt !== useEntitlementStore.getState().expiresAt) useEntitlementStore.setState({ expiresAt });
}

export function isEntitled({ expiresAt }: { expiresAt: string | null }, now: Instant): boolean {
  return expiresAt !== null && isBefore(now, expiresAt);
}

export function useIsEntitled(): boolean {
  return isEntitled(useEntitlementStore(), useNow());
}
