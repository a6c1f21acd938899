import { z } from "zod";

export const rewardsSchema = z
  .object({
    qualifyingCount: z.number().describe("Distinct places and hotels that have counted."),
    pendingCount: z.number().describe("Distinct places and hotels that are posted and have not counted yet."),
    monthsGranted: z.number(),
    progressCount: z.number().describe("From 0 to 3, toward the next month."),
    isYearlyLimitReached: z.boolean(),
  })
  .meta({ id: "Rewards" });

export type Rewards = z.infer<typeof rewardsSchema>;
