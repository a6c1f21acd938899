import { noContentSchema } from "../../commonSchemas.ts";
import type { App, Dependencies } from "../../dependencies.ts";
import { getTokenHash } from "../../plugins/authentication.ts";
import { ApiError } from "../../plugins/errors.ts";
import { sendSerializedJson } from "../../plugins/sendSerializedJson.ts";
import { deletePick, getPickPageJson, updatePick, upsertPick } from "./queries.ts";
import {
  newPickSchema,
  pickChangesSchema,
  pickPageSchema,
  pickParamsSchema,
  pickQuerySchema,
  sharedPickSchema,
} from "./schemas.ts";

function createNotFoundError(): ApiError {
  return new ApiError("not_found", "This crew ID has no pick with this id", "id");
}

export function registerPickRoutes(app: App, { pool, clock }: Dependencies): void {
  app.get(
    "/picks",
    {
      config: { skipSessionLookup: true },
      schema: { querystring: pickQuerySchema, response: { 200: pickPageSchema } },
    },
    async (request, reply) =>
      sendSerializedJson(reply, await getPickPageJson(pool, getTokenHash(request), request.query)),
  );

  app.post(
    "/picks",
    { schema: { body: newPickSchema, response: { 201: sharedPickSchema } } },
    async (request, reply) => {
      const pick = await upsertPick(pool, request.session.crewId, request.body, clock.now());
      if (!pick) throw createNotFoundError();
      return reply.code(201).send(pick);
    },
  );

  app.patch(
    "/picks/:id",
    { schema: { params: pickParamsSchema, body: pickChangesSchema, response: { 200: sharedPickSchema } } },
    async (request) => {
      const pick = await updatePick(pool, request.session.crewId, request.params.id, request.body);
      if (!pick) throw createNotFoundError();
      return pick;
    },
  );

  app.delete(
    "/picks/:id",
    { schema: { params: pickParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      if (!(await deletePick(pool, request.session.crewId, request.params.id))) throw createNotFoundError();
      return reply.code(204).send();
    },
  );
}
