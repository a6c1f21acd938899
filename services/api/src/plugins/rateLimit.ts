import rateLimit from "@fastify/rate-limit";

import type { App, Dependencies } from "../dependencies.ts";
import { ApiError } from "./errors.ts";

/** Limits writes per account, or per address before sign-in. Each instance counts separately. */
export async function registerWriteRateLimit(app: App, { config }: Dependencies): Promise<void> {
  await app.register(rateLimit, {
    hook: "preParsing",
    max: config.WRITE_LIMIT_PER_MINUTE,
    timeWindow: "1 minute",
    allowList: (request) => request.method === "GET" || request.method === "HEAD",
    keyGenerator: (request) => (request.routeOptions.config.skipSessionLookup ? request.ip : request.session.accountId),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError("rate_limited", `Too many requests. Try again in ${after}.`),
  });
}
