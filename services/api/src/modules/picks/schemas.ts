import { z } from "zod";

import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  cityQuerySchema,
  citySchema,
  idSchema,
  instantSchema,
} from "../../commonSchemas.ts";
import { cursorSchema } from "../../db/pagination.ts";
import { crewIdSchema } from "../accounts/schemas.ts";

const pickCategorySchema = z.enum(["eat", "see", "do"]).meta({ id: "PickCategory" });

const editableFieldsSchema = z.strictObject({
  category: pickCategorySchema,
  name: buildRequiredTextSchema(80),
  note: buildOptionalTextSchema(500),
  area: buildRequiredTextSchema(80).describe("The name of the neighborhood or town."),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const newPickSchema = editableFieldsSchema.extend({ id: idSchema, city: citySchema });

export const pickChangesSchema = editableFieldsSchema.partial();

export const sharedPickSchema = newPickSchema
  .extend({ crewId: crewIdSchema, createdAt: instantSchema })
  .meta({ id: "SharedPick" });

export const pickPageSchema = z
  .object({ picks: z.array(sharedPickSchema).describe("Newest first."), nextCursor: z.string().nullable() })
  .meta({ id: "PickPage" });

export const pickQuerySchema = cityQuerySchema.extend({
  category: pickCategorySchema.optional(),
  cursor: cursorSchema.optional(),
});

export const pickParamsSchema = z.object({ id: idSchema });

export type NewPick = z.infer<typeof newPickSchema>;
export type PickChanges = z.infer<typeof pickChangesSchema>;
export type PickQuery = z.infer<typeof pickQuerySchema>;
export type SharedPick = z.infer<typeof sharedPickSchema>;
