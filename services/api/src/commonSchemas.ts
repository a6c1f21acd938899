import { z } from "zod";

import { isKnownCity } from "./geo/airports.ts";

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;

export const noContentSchema = z.undefined();

export const instantSchema = z.iso.datetime();

export const idSchema = z.guid();

export const citySchema = z.string().trim().toLowerCase().refine(isKnownCity, "Unknown city ID");

export const cityQuerySchema = z.strictObject({ city: citySchema });

export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Trimmed text that can be empty. PostgreSQL cannot store U+0000. */
export function buildOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Must not contain U+0000");
}

export function buildRequiredTextSchema(maxLength: number): z.ZodString {
  return buildOptionalTextSchema(maxLength).refine((text) => !isBlankText(text), "Must not be blank");
}
