import { z } from "zod";

import { instantSchema } from "../../commonSchemas.ts";

const subscriptionPeriodSchema = z
  .object({ kind: z.enum(["trial", "reward", "paid"]), startAt: instantSchema, endAt: instantSchema })
  .meta({ id: "SubscriptionPeriod" });

export const subscriptionSchema = z
  .object({
    monthlyPrice: z.string(),
    isTrialEligible: z.boolean(),
    expiresAt: instantSchema.nullable().describe("End of the current entitlement; null if there is none."),
    periods: z.array(subscriptionPeriodSchema),
  })
  .meta({ id: "Subscription" });

export type Subscription = z.infer<typeof subscriptionSchema>;
export type SubscriptionPeriod = z.infer<typeof subscriptionPeriodSchema>;
