import type { Dependencies } from "../../dependencies.ts";
import { ApiError, parsePayload } from "../../plugins/errors.ts";
import type { Session } from "../accounts/sessions.ts";
import { reportPost } from "../reports/reportPost.ts";
import { insertMessage } from "./queries.ts";
import { chatMessageRequestSchema, chatReportRequestSchema, roomParamsSchema, type ChatAck } from "./schemas.ts";
import type { ChatSocket } from "./socketTypes.ts";

interface EventContext {
  dependencies: Dependencies;
  socket: ChatSocket;
  session: Session;
}

export type EventHandler = (payload: unknown, context: EventContext) => Promise<ChatAck>;

async function joinRoom(payload: unknown, { socket }: EventContext): Promise<ChatAck> {
  const { roomId } = parsePayload(roomParamsSchema, { roomId: payload });
  if (socket.data.roomId) await socket.leave(socket.data.roomId);
  await socket.join(roomId);
  socket.data.roomId = roomId;
  return { ok: true };
}

/** Only stores the message. A trigger then notifies every instance, which emits it to the room. */
async function postMessage(payload: unknown, { dependencies, session }: EventContext): Promise<ChatAck> {
  const request = parsePayload(chatMessageRequestSchema, payload);
  const row = await insertMessage(dependencies.pool, session.crewId, request, dependencies.clock.now());
  if (!row) throw new ApiError("not_found", "This crew ID has no message with this id", "id");

  const { isVisible, ...message } = row;
  return isVisible ? { ok: true, message } : { ok: true };
}

async function reportMessage(payload: unknown, { dependencies, session }: EventContext): Promise<ChatAck> {
  const { id, reason } = parsePayload(chatReportRequestSchema, payload);
  await reportPost(dependencies, session.accountId, { targetType: "message", targetId: id, reason });
  return { ok: true };
}

export const EVENT_HANDLERS: Record<string, EventHandler> = {
  join: joinRoom,
  message: postMessage,
  report: reportMessage,
};
