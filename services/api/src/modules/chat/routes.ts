import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { sendSerializedJson } from "../../plugins/sendSerializedJson.ts";
import { getMessagePageJson } from "./queries.ts";
import { messagePageSchema, messageQuerySchema, roomParamsSchema } from "./schemas.ts";

export function registerChatRoutes(app: App, { pool }: Dependencies): void {
  app.get(
    "/rooms/:roomId/messages",
    {
      config: { skipSessionLookup: true },
      schema: { params: roomParamsSchema, querystring: messageQuerySchema, response: { 200: messagePageSchema } },
    },
    async (request, reply) => {
      const body = await getMessagePageJson(pool, getTokenHash(request), request.params.roomId, request.query.cursor);
      return sendSerializedJson(reply, body);
    },
  );
}
