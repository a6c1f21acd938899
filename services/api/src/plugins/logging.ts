import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from "fastify";

/** Logs one line per request, with its route, status and duration, instead of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, "Response failed");
    else reply.log.info(fields, "Request completed");
  }
}

/** URLs name airports, cities and rooms, and pg errors carry row values, so neither is logged whole. */
export function buildLoggerOptions(level: string): Exclude<FastifyServerOptions["logger"], boolean | undefined> {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack ?? "" }),
    },
  };
}
