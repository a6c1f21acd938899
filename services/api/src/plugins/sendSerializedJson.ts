import type { FastifyReply } from "fastify";

/** Sends a body that is already JSON. Fastify does not check it against the route's response schema. */
export function sendSerializedJson(reply: FastifyReply, body: string | Buffer): FastifyReply {
  return reply.type("application/json; charset=utf-8").send(body);
}
