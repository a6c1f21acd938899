import type { Database } from "../../db/pool.ts";
import type { Forecast } from "./schemas.ts";

export interface StoredForecast {
  airport: string;
  fetchedAt: Date;
  forecast: Forecast;
}

export async function findForecast(database: Database, airport: string): Promise<StoredForecast | undefined> {
  const { rows } = await database.query<StoredForecast>(
    `SELECT airport, fetched_at AS "fetchedAt", forecast FROM forecasts WHERE airport = $1`,
    [airport],
  );
  return rows[0];
}

export async function upsertForecast(
  database: Database,
  { airport, fetchedAt, forecast }: StoredForecast,
): Promise<void> {
  await database.query(
    `INSERT INTO forecasts (airport, fetched_at, forecast) VALUES ($1, $2, $3)
     ON CONFLICT (airport) DO UPDATE SET fetched_at = $2, forecast = $3 WHERE forecasts.fetched_at < $2`,
    [airport, fetchedAt, forecast],
  );
}
