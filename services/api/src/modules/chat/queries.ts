import { buildPageSql, parseCursor } from "../../db/pagination.ts";
import type { Database } from "../../db/pool.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import { buildVisibilitySql } from "../reports/queries.ts";
import type { ChatMessage, ChatMessageRequest } from "./schemas.ts";

interface MessageRow extends ChatMessage {
  isVisible: boolean;
}

const MESSAGE_COLUMNS_SQL = `id, room_id AS "roomId", crew_id AS "crewId", text,
  format_instant(created_at) AS "createdAt"`;

const queryMessagePage = defineSessionQuery<string>(
  "list_messages",
  buildPageSql(
    "messages",
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM messages
     WHERE room_id = $2 AND (created_at, id) < ($3, $4) AND ${buildVisibilitySql("message")}
     ORDER BY created_at DESC, id DESC`,
  ),
);

/** Returns a serialized `MessagePage`. */
export function getMessagePageJson(
  database: Database,
  tokenHash: Buffer,
  roomId: string,
  cursor: string | undefined,
): Promise<string> {
  return queryMessagePage(database, tokenHash, [roomId, ...parseCursor(cursor)]);
}

/** A retry returns the first attempt's row. Returns undefined if `id` belongs to another crew ID. */
export async function insertMessage(
  database: Database,
  crewId: string,
  { id, roomId, text }: ChatMessageRequest,
  now: Date,
): Promise<MessageRow | undefined> {
  const { rows } = await database.query<MessageRow>({
    name: "insert_message",
    text: `INSERT INTO messages (id, room_id, crew_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (id) DO UPDATE SET text = messages.text WHERE messages.crew_id = $3
           RETURNING ${MESSAGE_COLUMNS_SQL}, state = 'visible' AS "isVisible"`,
    values: [id, roomId, crewId, text, now],
  });
  return rows[0];
}

/** Deletes at most `maxRowCount` messages from `maxCreatedAt` or earlier, and returns how many. */
export async function deleteOldMessages(database: Database, maxCreatedAt: Date, maxRowCount: number): Promise<number> {
  const { rowCount } = await database.query(
    "DELETE FROM messages WHERE id IN (SELECT id FROM messages WHERE created_at <= $1 ORDER BY created_at LIMIT $2)",
    [maxCreatedAt, maxRowCount],
  );
  return rowCount ?? 0;
}
