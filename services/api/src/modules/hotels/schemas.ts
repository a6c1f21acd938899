import { z } from "zod";

import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  citySchema,
  idSchema,
  instantSchema,
  isBlankText,
} from "../../commonSchemas.ts";
import { normalizePlaceName } from "../../geo/normalizePlaceName.ts";

export const hotelNameSchema = buildRequiredTextSchema(120).refine(
  (name) => !isBlankText(normalizePlaceName(name)),
  "Must contain a letter or a digit",
);

const detailsSchema = z.strictObject({
  deskHours: buildOptionalTextSchema(60),
  gymHours: buildOptionalTextSchema(60),
  breakfastHours: buildOptionalTextSchema(60),
  phone: buildOptionalTextSchema(40),
  address: buildOptionalTextSchema(200),
  wifiName: buildOptionalTextSchema(64),
});

const DETAIL_FIELDS = detailsSchema.keyof().options;

export const hotelRequestSchema = detailsSchema
  .extend({ city: citySchema, name: hotelNameSchema })
  .refine(
    (hotel) => DETAIL_FIELDS.some((field) => !isBlankText(hotel[field])),
    `At least one of ${DETAIL_FIELDS.join(", ")} must not be blank`,
  );

const sharedHotelSchema = detailsSchema
  .extend({
    id: idSchema.describe("The ID of these details, which a report names."),
    hotelId: idSchema,
    name: z.string(),
    updatedAt: instantSchema,
    isOwn: z.boolean().describe("True if the caller's crew ID wrote these details."),
  })
  .meta({ id: "SharedHotel" });

export const hotelListSchema = z.object({ hotels: z.array(sharedHotelSchema) });

export type SharedHotel = z.infer<typeof sharedHotelSchema>;
export type HotelRequest = z.infer<typeof hotelRequestSchema>;
