import type { SubscriptionPeriod } from "./schemas.ts";

/** Returns the end of the contiguous periods that cover `now`, or null. `periods` must be sorted by `startAt`. */
export function getEntitlementExpiry(periods: SubscriptionPeriod[], now: Date): string | null {
  let expiresAt: string | null = null;
  for (const period of periods) {
    const coveredUntil: string = expiresAt ?? now.toISOString();
    if (period.startAt <= coveredUntil && period.endAt > coveredUntil) expiresAt = period.endAt;
  }
  return expiresAt;
}
