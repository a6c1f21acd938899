import { noContentSchema } from "../../commonSchemas.ts";
import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { sendSerializedJson } from "../../plugins/sendSerializedJson.ts";
import { deleteWatches, getDelayReportJson, replaceWatches } from "./queries.ts";
import { delayReportSchema, delayWatchRequestSchema, pushTokenRequestSchema } from "./schemas.ts";

export function registerDelayRoutes(app: App, { pool, clock }: Dependencies): void {
  app.get(
    "/delays",
    { config: { skipSessionLookup: true }, schema: { response: { 200: delayReportSchema } } },
    async (request, reply) =>
      sendSerializedJson(reply, await getDelayReportJson(pool, getTokenHash(request), clock.now())),
  );

  app.put(
    "/delaywatch",
    { schema: { body: delayWatchRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await replaceWatches(pool, request.body, clock.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    "/delaywatch",
    { schema: { body: pushTokenRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteWatches(pool, [request.body.pushToken]);
      return reply.code(204).send();
    },
  );
}
