import type { App, Dependencies } from "../../dependencies.ts";
import { noContentSchema } from "../../commonSchemas.ts";
import { deleteAccount, deleteSession } from "./queries.ts";
import { signInRequestSchema, signInResponseSchema } from "./schemas.ts";
import { createSession } from "./sessions.ts";

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  const { pool, clock, identityVerifier } = dependencies;

  app.post(
    "/sessions",
    {
      config: { skipSessionLookup: true },
      schema: { security: [], body: signInRequestSchema, response: { 201: signInResponseSchema } },
    },
    async (request, reply) => {
      const { provider, identityToken, crewId } = request.body;
      const subject = await identityVerifier.verifyToken(provider, identityToken, clock.now());
      const sessionToken = await createSession(dependencies, { provider, subject, crewId });
      return reply.code(201).send({ sessionToken });
    },
  );

  app.delete("/sessions/current", { schema: { response: { 204: noContentSchema } } }, async (request, reply) => {
    await deleteSession(pool, request.session.tokenHash);
    return reply.code(204).send();
  });

  app.delete("/account", { schema: { response: { 204: noContentSchema } } }, async (request, reply) => {
    await deleteAccount(pool, request.session.accountId);
    return reply.code(204).send();
  });
}
