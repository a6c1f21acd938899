import type { Duplex } from "node:stream";
import { Server } from "socket.io";

import { createListener } from "../../db/listener.ts";
import type { App, Dependencies } from "../../dependencies.ts";
import { handleError } from "../../plugins/errors.ts";
import { authenticateSession } from "../accounts/sessions.ts";
import { createEventRateLimiter } from "./eventRateLimiter.ts";
import { handleClientEvents } from "./handleClientEvents.ts";
import { chatMessageSchema, hiddenEventSchema } from "./schemas.ts";
import type { ChatServer, ChatSocket } from "./socketTypes.ts";

/** Closes every WebSocket at shutdown without waiting for its reply, which a phone with no signal never sends. */
function registerShutdown(app: App, io: ChatServer): void {
  const connections = new Set<Duplex>();
  app.server.on("upgrade", (_request, connection) => {
    connections.add(connection);
    connection.once("close", () => connections.delete(connection));
  });

  app.addHook("preClose", (done) => {
    io.engine.close();
    for (const connection of connections) connection.destroy();
    done();
  });
}

export function registerChatServer(app: App, dependencies: Dependencies): void {
  const { pool } = dependencies;
  const io: ChatServer = new Server(app.server, { transports: ["websocket"], serveClient: false });
  const rateLimiter = createEventRateLimiter(dependencies);

  const listener = createListener(pool.options, app.log, {
    channels: {
      message_created(payload) {
        const message = chatMessageSchema.parse(payload);
        io.to(message.roomId).emit("message", message);
      },
      message_hidden(payload) {
        const event = hiddenEventSchema.parse(payload);
        io.to(event.roomId).emit("hidden", event);
      },
    },
    // A phone reconnects and refetches after a closed transport, but not after `socket.disconnect()`.
    onReconnect: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
  });

  async function authenticateSocket(socket: ChatSocket): Promise<void> {
    const { sessionToken }: { sessionToken?: unknown } = socket.handshake.auth;
    socket.data.sessionToken = typeof sessionToken === "string" ? sessionToken : "";
    socket.data.accountId = (await authenticateSession(pool, socket.data.sessionToken)).accountId;
    await listener.firstConnection;
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error: Error) => {
        const body = handleError(error, app.log);
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });
  io.on("connection", (socket) => handleClientEvents(socket, dependencies, rateLimiter, app.log));

  app.server.once("listening", () => listener.start());
  app.addHook("onClose", () => listener.stop());
  registerShutdown(app, io);
}
