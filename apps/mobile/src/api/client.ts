import createClient, { type Client } from "openapi-fetch";

import type { paths } from "./schema";
import type { Schemas } from "./types";

export const REQUEST_TIMEOUT_MS = 12_000;

export type ApiClient = Client<paths>;

export type SessionErrorCode = "session_invalid" | "account_suspended";

export class ApiError extends Error {
  constructor(
    readonly code: Schemas["ErrorBody"]["code"] | "network_error",
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiError["code"]): boolean {
  return error instanceof ApiError && error.code === code;
}

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getSessionToken: () => string | null;
  onUnauthorized: (code: SessionErrorCode) => void;
}

/** Converts a refusal to an error, and reports it if it ends the session. A late reply to an old token does not. */
export function handleErrorResponse(
  { code, message }: Schemas["ErrorBody"],
  sentToken: string | null,
  options: ApiClientOptions,
): ApiError {
  const isCurrentSession = sentToken !== null && sentToken === options.getSessionToken();
  if (isCurrentSession && (code === "session_invalid" || code === "account_suspended")) options.onUnauthorized(code);
  return new ApiError(code, message);
}

/** Returns a client whose methods reject with `ApiError` on a refusal, a network failure or a timeout. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const sessionToken = options.getSessionToken();
    if (sessionToken) request.headers.set("authorization", `Bearer ${sessionToken}`);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

    try {
      const { url, method, headers } = request;
      const response = await options.fetch(url, {
        method,
        headers,
        body: (await request.text()) || undefined,
        signal: controller.signal,
      });
      // The body is read here so that the timeout covers it.
      const body = await response.text();
      if (!response.ok) throw handleErrorResponse(JSON.parse(body) as Schemas["ErrorBody"], sessionToken, options);
      return new Response(body || null, { status: response.status });
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError("network_error", String(error));
    } finally {
      clearTimeout(timer);
    }
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

export async function getResponseBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) throw new ApiError("network_error", "Expected a response body, received none");
  return data;
}
