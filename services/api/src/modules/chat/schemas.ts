import { DateTime } from "luxon";
import { z } from "zod";

import { buildRequiredTextSchema, idSchema, instantSchema } from "../../commonSchemas.ts";
import { cursorSchema } from "../../db/pagination.ts";
import { isKnownCity } from "../../geo/airports.ts";
import { errorBodySchema } from "../../plugins/errors.ts";
import { crewIdSchema } from "../accounts/schemas.ts";
import { reportReasonSchema } from "../reports/schemas.ts";

const ROOM_ID_PATTERN = /^(?<city>[^_]+)_(?<date>\d{8})$/;

function isValidRoomId(roomId: string): boolean {
  const { city = "", date = "" } = ROOM_ID_PATTERN.exec(roomId)?.groups ?? {};
  return isKnownCity(city) && DateTime.fromISO(date, { zone: "utc" }).isValid;
}

const roomIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isValidRoomId, "Expected a city ID and a date, such as denver-den_20270209");

export const chatMessageRequestSchema = z
  .strictObject({ id: idSchema, roomId: roomIdSchema, text: buildRequiredTextSchema(1000) })
  .meta({ id: "ChatMessageRequest", description: "The payload of the client's `message` event." });

export const chatReportRequestSchema = z
  .strictObject({ id: idSchema, reason: reportReasonSchema })
  .meta({ id: "ChatReportRequest", description: "The payload of the client's `report` event." });

export const chatMessageSchema = z
  .object({ id: idSchema, roomId: z.string(), crewId: crewIdSchema, text: z.string(), createdAt: instantSchema })
  .meta({ id: "ChatMessage", description: "A stored message, and the payload of the server's `message` event." });

export const hiddenEventSchema = z
  .object({ id: idSchema, roomId: z.string() })
  .meta({ id: "HiddenEvent", description: "The payload of the server's `hidden` event." });

export const chatAckSchema = z
  .discriminatedUnion("ok", [
    z.object({ ok: z.literal(true), message: chatMessageSchema.optional() }),
    z.object({ ok: z.literal(false), error: errorBodySchema }),
  ])
  .meta({ id: "ChatAck", description: "The acknowledgement of a `join`, `message` or `report` event." });

export const messagePageSchema = z
  .object({ messages: z.array(chatMessageSchema).describe("Newest first."), nextCursor: z.string().nullable() })
  .meta({ id: "MessagePage" });

export const roomParamsSchema = z.object({ roomId: roomIdSchema });

export const messageQuerySchema = z.strictObject({ cursor: cursorSchema.optional() });

export type ChatAck = z.infer<typeof chatAckSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatMessageRequest = z.infer<typeof chatMessageRequestSchema>;
export type HiddenEvent = z.infer<typeof hiddenEventSchema>;
