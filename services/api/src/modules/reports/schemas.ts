import { z } from "zod";

import { buildRequiredTextSchema, idSchema } from "../../commonSchemas.ts";

export const reportReasonSchema = buildRequiredTextSchema(200);

export const reportRequestSchema = z.strictObject({
  targetType: z.enum(["pick", "message", "van", "hotel"]).meta({ id: "ReportTargetType" }),
  targetId: idSchema,
  reason: reportReasonSchema,
});

export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportTargetType = ReportRequest["targetType"];
