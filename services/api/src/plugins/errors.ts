import type { FastifyError } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { z } from "zod";

import { isConnectionError } from "../db/isConnectionError.ts";
import type { App } from "../dependencies.ts";

const STATUS_CODES = {
  invalid_request: 400,
  session_invalid: 401,
  identity_rejected: 401,
  account_suspended: 403,
  not_found: 404,
  crew_id_conflict: 409,
  trial_used: 409,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_CODES;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_CODES) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
  })
  .meta({ id: "ErrorBody" });

type ErrorBody = z.infer<typeof errorBodySchema>;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function buildErrorBody(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return { code: error.code, message: error.message, field: error.field };

  const [issue] = hasZodFastifySchemaValidationErrors(error) ? error.validation : [];
  if (issue) {
    const unknownKeys = (issue.params.keys ?? []) as string[];
    const path = [...issue.instancePath.split("/").filter(Boolean), ...unknownKeys.slice(0, 1)];
    const field = path.join(".") || error.validationContext;
    return { code: "invalid_request", message: `${field}: ${issue.message}`, field };
  }

  if (error.statusCode && error.statusCode < 500) return { code: "invalid_request", message: error.message };
  if (isConnectionError(error)) return { code: "service_unavailable", message: "The database is unavailable" };
  return { code: "internal_error", message: "Internal server error" };
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const body = buildErrorBody(error);
    const statusCode = STATUS_CODES[body.code];
    if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
    return reply.code(statusCode).send(body);
  });

  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "No route matches the method and path");
  });

  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, response: { ...(route.schema?.response as object), default: errorBodySchema } };
  });
}
