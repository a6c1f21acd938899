import { getSingleRow, type Database } from "../../db/pool.ts";
import { normalizePlaceName } from "../../geo/normalizePlaceName.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import type { Author } from "../accounts/sessions.ts";
import { buildVisibilitySql } from "../reports/queries.ts";
import type { HotelRequest } from "./schemas.ts";

const queryHotelList = defineSessionQuery<string>(
  "list_hotels",
  `SELECT json_build_object('hotels', coalesce(json_agg(hotel), '[]'))::text FROM (
     SELECT details.id, hotel_id AS "hotelId", name, desk_hours AS "deskHours", gym_hours AS "gymHours",
       breakfast_hours AS "breakfastHours", phone, address, wifi_name AS "wifiName",
       format_instant(updated_at) AS "updatedAt", crew_id = session."crewId" AS "isOwn"
     FROM hotels, LATERAL (
       SELECT * FROM hotel_details WHERE hotel_id = hotels.id AND ${buildVisibilitySql("hotel")}
       ORDER BY updated_at DESC, id DESC LIMIT 1
     ) AS details
     WHERE city = $2 ORDER BY normalized_name
   ) AS hotel`,
);

/** Returns the newest visible details of each hotel in `city`, serialized. */
export function getHotelListJson(database: Database, tokenHash: Buffer, city: string): Promise<string> {
  return queryHotelList(database, tokenHash, [city]);
}

/** Returns the hotel's ID. The hotel keeps the spelling under which it was first shared. */
export async function upsertHotel(database: Database, city: string, name: string): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO hotels (city, normalized_name, name) VALUES ($1, $2, $3)
     ON CONFLICT (city, normalized_name) DO UPDATE SET name = hotels.name
     RETURNING id`,
    [city, normalizePlaceName(name), name],
  );
  return getSingleRow(result).id;
}

export async function upsertHotelDetails(
  database: Database,
  { accountId, crewId }: Author,
  { city, name, deskHours, gymHours, breakfastHours, phone, address, wifiName }: HotelRequest,
  now: Date,
): Promise<void> {
  const hotelId = await upsertHotel(database, city, name);
  await database.query(
    `INSERT INTO hotel_details (hotel_id, account_id, crew_id, desk_hours, gym_hours, breakfast_hours, phone, address,
       wifi_name, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10)
     ON CONFLICT (account_id, hotel_id) DO UPDATE
     SET crew_id = $3, desk_hours = $4, gym_hours = $5, breakfast_hours = $6, phone = $7, address = $8,
       wifi_name = $9, updated_at = $10`,
    [hotelId, accountId, crewId, deskHours, gymHours, breakfastHours, phone, address, wifiName, now],
  );
}
