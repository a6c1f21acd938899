import { z } from "zod";

import { buildRequiredTextSchema, citySchema, idSchema, instantSchema } from "../../commonSchemas.ts";
import { hotelNameSchema } from "../hotels/schemas.ts";

const vanFieldsSchema = z.strictObject({
  hotelName: hotelNameSchema,
  airline: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{2}$/, "Expected a 2-character IATA airline code"),
  role: z.enum(["pilot", "fa"]),
  text: buildRequiredTextSchema(500),
});

export const vanRequestSchema = vanFieldsSchema.extend({ city: citySchema });

const vanInstructionSchema = vanFieldsSchema
  .extend({
    id: idSchema,
    hotelId: idSchema,
    updatedAt: instantSchema,
    isOwn: z.boolean().describe("True if the caller's crew ID wrote this instruction."),
  })
  .meta({ id: "VanInstruction" });

export const vanListSchema = z.object({ vans: z.array(vanInstructionSchema).describe("Newest first.") });

export type VanInstruction = z.infer<typeof vanInstructionSchema>;
export type VanRequest = z.infer<typeof vanRequestSchema>;
