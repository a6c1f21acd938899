import { Server } from "socket.io";

import { toIsoString } from "../src/time/instant";
import { CREW_ID } from "./builders";

/** Adds Socket.IO with in-memory rooms. `failures.handshake` and `failures.message` hold the error code of a refusal. */
export function attachInMemoryChat(httpServer, state, failures) {
  const io = new Server(httpServer);
  const buildError = (code) => ({ code, message: code });

  io.use((_socket, next) =>
    next(failures.handshake && Object.assign(new Error(), { data: buildError(failures.handshake) })),
  );

  io.on("connection", (socket) => {
    socket.on("join", (roomId, acknowledge) => {
      socket.join(roomId);
      acknowledge({ ok: true });
    });

    socket.on("message", (request, acknowledge) => {
      if (failures.message) return acknowledge({ ok: false, error: buildError(failures.message) });
      const message = { ...request, crewId: CREW_ID, createdAt: toIsoString(Date.now()) };
      state.messages.unshift(message);
      io.to(message.roomId).emit("message", message);
      acknowledge({ ok: true, message });
    });

    socket.on("report", ({ id }, acknowledge) => {
      state.reportedIds.push(id);
      acknowledge({ ok: true });
    });
  });
  return io;
}
