import { cityQuerySchema, noContentSchema } from "../../commonSchemas.ts";
import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { sendSerializedJson } from "../../plugins/sendSerializedJson.ts";
import { getVanListJson, upsertVanInstruction } from "./queries.ts";
import { vanListSchema, vanRequestSchema } from "./schemas.ts";

export function registerVanRoutes(app: App, { pool, clock }: Dependencies): void {
  app.get(
    "/vans",
    { config: { skipSessionLookup: true }, schema: { querystring: cityQuerySchema, response: { 200: vanListSchema } } },
    async (request, reply) =>
      sendSerializedJson(reply, await getVanListJson(pool, getTokenHash(request), request.query.city)),
  );

  app.put(
    "/vans",
    { schema: { body: vanRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await upsertVanInstruction(pool, request.session, request.body, clock.now());
      return reply.code(204).send();
    },
  );
}
