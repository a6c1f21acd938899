import { z } from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/$/, ""));

/** The variables that `buildApp` reads. */
export const appConfigSchema = z.object({
  ACCOUNT_HASH_KEY: z.string().min(32),
  MONTHLY_PRICE: z.string().min(1).default("$2.99"),
  WEATHER_ATTRIBUTION_TEXT: z.string().min(1),
  WEATHER_ATTRIBUTION_URL: httpUrlSchema.optional(),
  WRITE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export const databaseConfigSchema = z.object({ DATABASE_URL: z.string().min(1) });

export const productionConfigSchema = z.object({
  ...appConfigSchema.shape,
  ...databaseConfigSchema.shape,
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  IOS_BUNDLE_ID: z.string().min(1),
  GOOGLE_WEB_CLIENT_ID: z.string().min(1),
  WEATHER_SOURCE_URL: baseUrlSchema,
  DELAY_FEED_URL: httpUrlSchema,
  PUSH_GATEWAY_URL: baseUrlSchema,
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Throws one error that names every missing or invalid variable. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
