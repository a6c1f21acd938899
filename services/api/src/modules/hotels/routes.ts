import { cityQuerySchema, noContentSchema } from "../../commonSchemas.ts";
import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { sendSerializedJson } from "../../plugins/sendSerializedJson.ts";
import { getHotelListJson, upsertHotelDetails } from "./queries.ts";
import { hotelListSchema, hotelRequestSchema } from "./schemas.ts";

export function registerHotelRoutes(app: App, { pool, clock }: Dependencies): void {
  app.get(
    "/hotels",
    {
      config: { skipSessionLookup: true },
      schema: { querystring: cityQuerySchema, response: { 200: hotelListSchema } },
    },
    async (request, reply) =>
      sendSerializedJson(reply, await getHotelListJson(pool, getTokenHash(request), request.query.city)),
  );

  app.put(
    "/hotels",
    { schema: { body: hotelRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await upsertHotelDetails(pool, request.session, request.body, clock.now());
      return reply.code(204).send();
    },
  );
}
