import type { FastifyRequest } from "fastify";

import type { App, Dependencies } from "../dependencies.ts";
import { authenticateSession, hashSessionToken, type Session } from "../modules/accounts/sessions.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    /**
     * Omits the session lookup that precedes every other route, and leaves `request.session` unset.
     * The route must be public, or authenticate through a query made by `defineSessionQuery`.
     */
    skipSessionLookup?: boolean;
  }

  interface FastifyRequest {
    session: Session;
  }
}

function parseBearerToken(authorizationHeader: string | undefined): string {
  return /^Bearer (?<token>\S+)$/i.exec(authorizationHeader ?? "")?.groups?.token ?? "";
}

export function getTokenHash(request: FastifyRequest): Buffer {
  return hashSessionToken(parseBearerToken(request.headers.authorization));
}

export function registerAuthentication(app: App, { pool }: Dependencies): void {
  app.decorateRequest("session");

  app.addHook("preParsing", async (request) => {
    if (request.is404 || request.routeOptions.config.skipSessionLookup) return;
    request.session = await authenticateSession(pool, parseBearerToken(request.headers.authorization));
  });
}
