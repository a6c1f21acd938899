import { z } from "zod";

export const crewIdSchema = z.string().regex(/^crew_[a-z0-9]{10}$/);

export const signInRequestSchema = z.strictObject({
  provider: z.enum(["apple", "google"]),
  identityToken: z.string().min(1).max(8192),
  crewId: crewIdSchema,
});

export const signInResponseSchema = z.object({ sessionToken: z.string() });

export type IdentityProviderName = z.infer<typeof signInRequestSchema>["provider"];
