import type { FastifyServerOptions } from "fastify";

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
