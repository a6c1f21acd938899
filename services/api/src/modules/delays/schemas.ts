import { z } from "zod";

import { instantSchema } from "../../commonSchemas.ts";
import { HOUR_MS } from "../../durations.ts";

export const MAX_WINDOW_MS = 36 * HOUR_MS;

export const delayProgramSchema = z
  .object({
    airport: z.string(),
    type: z.enum(["ground_stop", "ground_delay"]),
    reason: z.string().nullable(),
    endAt: instantSchema.nullable(),
    averageDelayMinutes: z.number().nullable(),
  })
  .meta({ id: "DelayProgram" });

export const delayReportSchema = z
  .object({
    status: z.enum(["ok", "unavailable"]),
    updatedAt: instantSchema.nullable().describe("When the authority published the feed; null if unavailable."),
    delayPrograms: z.array(delayProgramSchema),
  })
  .meta({ id: "DelayReport" });

const airportCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "Expected a 3-letter airport code");

function isValidWindow({ windowStart, windowEnd }: { windowStart: string; windowEnd: string }): boolean {
  const durationMs = Date.parse(windowEnd) - Date.parse(windowStart);
  return durationMs > 0 && durationMs <= MAX_WINDOW_MS;
}

const delayWatchSchema = z
  .strictObject({
    airports: z.array(airportCodeSchema).min(1).max(16),
    windowStart: instantSchema,
    windowEnd: instantSchema,
  })
  .refine(isValidWindow, { path: ["windowEnd"], error: "Expected an instant after windowStart by at most 36 hours" })
  .meta({ id: "DelayWatch" });

export const pushTokenRequestSchema = z.strictObject({
  pushToken: z
    .string()
    .trim()
    .regex(/^[ -~]{1,1024}$/, "Expected 1 to 1024 printable ASCII characters"),
});

export const delayWatchRequestSchema = pushTokenRequestSchema.extend({
  platform: z.enum(["ios", "android"]),
  watches: z.array(delayWatchSchema).max(32),
});

export type DelayProgram = z.infer<typeof delayProgramSchema>;
export type DelayWatchRequest = z.infer<typeof delayWatchRequestSchema>;
export type Platform = DelayWatchRequest["platform"];
