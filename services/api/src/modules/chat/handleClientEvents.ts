import type { FastifyBaseLogger } from "fastify";

import type { Dependencies } from "../../dependencies.ts";
import { handleError } from "../../plugins/errors.ts";
import { authenticateSession } from "../accounts/sessions.ts";
import { EVENT_HANDLERS, type EventHandler } from "./eventHandlers.ts";
import type { EventRateLimiter } from "./eventRateLimiter.ts";
import type { ChatAck } from "./schemas.ts";
import type { ChatSocket } from "./socketTypes.ts";

function isAckCallback(value: unknown): value is (ack: ChatAck) => void {
  return typeof value === "function";
}

/** Runs the socket's events one at a time, in the order sent, and acknowledges each. */
export function handleClientEvents(
  socket: ChatSocket,
  dependencies: Dependencies,
  rateLimiter: EventRateLimiter,
  log: FastifyBaseLogger,
): void {
  let previousEvent: Promise<unknown> = Promise.resolve();

  async function runHandler(handler: EventHandler, payload: unknown): Promise<ChatAck> {
    // The session is checked for each event, since it can end while the socket stays open.
    const session = await authenticateSession(dependencies.pool, socket.data.sessionToken);
    return handler(payload, { dependencies, socket, session });
  }

  async function enqueueEvent(eventName: string, handler: EventHandler, payload: unknown): Promise<ChatAck> {
    try {
      rateLimiter.countEvent(`${socket.data.accountId}:${eventName}`);
      const ack = previousEvent.then(() => runHandler(handler, payload));
      previousEvent = ack.catch(() => undefined);
      return await ack;
    } catch (error) {
      return { ok: false, error: handleError(error as Error, log) };
    }
  }

  for (const [eventName, handler] of Object.entries(EVENT_HANDLERS)) {
    socket.on(eventName, (...eventArguments) => {
      void enqueueEvent(eventName, handler, eventArguments[0]).then(eventArguments.find(isAckCallback));
    });
  }
}
