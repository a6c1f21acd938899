import type { FastifyBaseLogger, FastifyReply, FastifyRequest, FastifySchemaCompiler } from "fastify";
import { z } from "zod";

import { isDeletedAccountError, isTransientError } from "../db/databaseErrors.ts";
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

/** Names the first invalid or unknown field, or `rootName` if the whole value is invalid. */
function createValidationError({ issues: [issue] }: z.ZodError, rootName: string): ApiError {
  const unknownKeys = issue?.code === "unrecognized_keys" ? issue.keys.slice(0, 1) : [];
  const field = [...(issue?.path ?? []), ...unknownKeys].join(".") || rootName;
  return new ApiError("invalid_request", `${field}: ${issue?.message}`, field);
}

/** Validates the payload of a socket event. Throws the same error as a route does for its body. */
export function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) throw createValidationError(result.error, "payload");
  return result.data;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = "request" }) =>
  (value) => {
    const result = schema.safeParse(value);
    return result.success ? { value: result.data } : { error: createValidationError(result.error, httpPart) };
  };

function buildErrorBody(error: Error & { statusCode?: number }): ErrorBody {
  if (error instanceof ApiError) return { code: error.code, message: error.message, field: error.field };
  if (error.statusCode && error.statusCode < 500) return { code: "invalid_request", message: error.message };
  if (isDeletedAccountError(error)) return { code: "session_invalid", message: "The account has been deleted" };
  if (isTransientError(error)) return { code: "service_unavailable", message: "The database is unavailable" };
  return { code: "internal_error", message: "Internal server error" };
}

/** Returns the body to send for `error`, and logs the error if the server is at fault. */
export function handleError(error: Error, log: FastifyBaseLogger): ErrorBody {
  const body = buildErrorBody(error);
  if (STATUS_CODES[body.code] >= 500) log.error({ err: error }, "Request failed");
  return body;
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const body = handleError(error, request.log);
  reply.code(STATUS_CODES[body.code]).send(body);
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(sendError);

  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "No route matches the method and path");
  });

  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, response: { ...(route.schema?.response as object), default: errorBodySchema } };
  });
}
