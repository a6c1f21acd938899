import type { App, Dependencies } from "../dependencies.ts";
import { authenticateSession, type Session } from "../modules/accounts/sessions.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Omits the session lookup that precedes every other route. `request.session` is then unset. */
    skipSessionLookup?: boolean;
  }

  interface FastifyRequest {
    session: Session;
  }
}

export function parseBearerToken(authorizationHeader: string | undefined): string {
  return /^Bearer (?<token>\S+)$/i.exec(authorizationHeader ?? "")?.groups?.token ?? "";
}

export function registerAuthentication(app: App, { pool }: Dependencies): void {
  app.decorateRequest("session");

  app.addHook("preParsing", async (request) => {
    if (request.is404 || request.routeOptions.config.skipSessionLookup) return;
    request.session = await authenticateSession(pool, parseBearerToken(request.headers.authorization));
  });
}
