import { buildPageSql, parseCursor } from "../../db/pagination.ts";
import type { Database } from "../../db/pool.ts";
import { normalizePlaceName } from "../../geo/normalizePlaceName.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import { buildVisibilitySql } from "../reports/queries.ts";
import type { NewPick, PickChanges, PickQuery, SharedPick } from "./schemas.ts";

const PICK_COLUMNS_SQL = `id, crew_id AS "crewId", city, category, name, note, area, lat, lon,
  format_instant(created_at) AS "createdAt"`;

function buildPickPageSql(filterSql: string): string {
  return buildPageSql(
    "picks",
    `SELECT ${PICK_COLUMNS_SQL} FROM picks
     WHERE ${filterSql} AND (created_at, id) < ($2, $3) AND ${buildVisibilitySql("pick")}
     ORDER BY created_at DESC, id DESC`,
  );
}

// These are separate statements so that each has a cached plan on its own index.
const queryCityPage = defineSessionQuery<string>("list_city_picks", buildPickPageSql("city = $4"));
const queryCategoryPage = defineSessionQuery<string>(
  "list_category_picks",
  buildPickPageSql("city = $4 AND category = $5"),
);

/** Returns a serialized `PickPage`. */
export function getPickPageJson(
  database: Database,
  tokenHash: Buffer,
  { city, category, cursor }: PickQuery,
): Promise<string> {
  const values = [...parseCursor(cursor), city];
  if (category) return queryCategoryPage(database, tokenHash, [...values, category]);
  return queryCityPage(database, tokenHash, values);
}

/** A retry overwrites the first attempt's content. Returns undefined if the ID is deleted or another crew ID's. */
export async function upsertPick(
  database: Database,
  crewId: string,
  { id, city, category, name, note, area, lat, lon }: NewPick,
  now: Date,
): Promise<SharedPick | undefined> {
  const { rows } = await database.query<SharedPick>(
    `INSERT INTO picks (id, crew_id, city, category, name, normalized_name, note, area, lat, lon, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE
     SET city = $3, category = $4, name = $5, normalized_name = $6, note = $7, area = $8, lat = $9, lon = $10
     WHERE picks.crew_id = $2 AND picks.state <> 'deleted'
     RETURNING ${PICK_COLUMNS_SQL}`,
    [id, crewId, city, category, name, normalizePlaceName(name), note, area, lat, lon, now],
  );
  return rows[0];
}

/** Returns undefined if `crewId` has no pick with this `id`. */
export async function updatePick(
  database: Database,
  crewId: string,
  id: string,
  { category, name, note, area, lat, lon }: PickChanges,
): Promise<SharedPick | undefined> {
  const { rows } = await database.query<SharedPick>(
    `UPDATE picks
     SET category = coalesce($3, category), name = coalesce($4, name), normalized_name = coalesce($5, normalized_name),
       note = coalesce($6, note), area = coalesce($7, area), lat = coalesce($8, lat), lon = coalesce($9, lon)
     WHERE id = $1 AND crew_id = $2 AND state <> 'deleted'
     RETURNING ${PICK_COLUMNS_SQL}`,
    [id, crewId, category, name, name && normalizePlaceName(name), note, area, lat, lon],
  );
  return rows[0];
}

/** Erases the pick's content and keeps its ID. Returns false if `crewId` never had a pick with this `id`. */
export async function deletePick(database: Database, crewId: string, id: string): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE picks
     SET state = 'deleted', city = '', name = '', normalized_name = '', note = '', area = '', lat = 0, lon = 0
     WHERE id = $1 AND crew_id = $2`,
    [id, crewId],
  );
  return rowCount === 1;
}
