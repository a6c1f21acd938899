import { z } from "zod";

/** Validates a form's text against the API's limit for it. With `requiredMessage`, the text must not be blank. */
export function buildTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
