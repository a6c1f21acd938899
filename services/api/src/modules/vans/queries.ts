import type { Database } from "../../db/pool.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import type { Author } from "../accounts/sessions.ts";
import { upsertHotel } from "../hotels/queries.ts";
import { buildVisibilitySql } from "../reports/queries.ts";
import type { VanRequest } from "./schemas.ts";

const queryVanList = defineSessionQuery<string>(
  "list_vans",
  `SELECT json_build_object('vans', coalesce(json_agg(van), '[]'))::text FROM (
     SELECT instruction.id, hotel_id AS "hotelId", name AS "hotelName", airline, role, text,
       format_instant(updated_at) AS "updatedAt", crew_id = session."crewId" AS "isOwn"
     FROM hotels, LATERAL (
       SELECT DISTINCT ON (airline, role) * FROM van_instructions
       WHERE hotel_id = hotels.id AND ${buildVisibilitySql("van")}
       ORDER BY airline, role, updated_at DESC, id DESC
     ) AS instruction
     WHERE city = $2 ORDER BY updated_at DESC, instruction.id DESC
   ) AS van`,
);

/** Returns the newest visible instruction per hotel, airline and role in `city`, serialized. */
export function getVanListJson(database: Database, tokenHash: Buffer, city: string): Promise<string> {
  return queryVanList(database, tokenHash, [city]);
}

export async function upsertVanInstruction(
  database: Database,
  { accountId, crewId }: Author,
  { city, hotelName, airline, role, text }: VanRequest,
  now: Date,
): Promise<void> {
  const hotelId = await upsertHotel(database, city, hotelName);
  await database.query(
    `INSERT INTO van_instructions (hotel_id, account_id, crew_id, airline, role, text, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (account_id, hotel_id, airline, role) DO UPDATE SET crew_id = $3, text = $6, updated_at = $7`,
    [hotelId, accountId, crewId, airline, role, text, now],
  );
}
