import type { Database } from "../../db/pool.ts";
import { MAX_WINDOW_MS, type DelayProgram, type Platform } from "./schemas.ts";

/** A program that affects a token's current watch. */
export interface DelayAlert {
  pushToken: string;
  platform: Platform;
  airport: string;
  type: DelayProgram["type"];
  windowStart: string;
  windowEnd: string;
}

/** Lists one alert per token that watches the program's airport now and has no delivery in an overlapping window. */
export async function listUndeliveredAlerts(
  database: Database,
  { airport, type }: DelayProgram,
  now: Date,
): Promise<DelayAlert[]> {
  const { rows } = await database.query<DelayAlert>(
    `SELECT DISTINCT ON (push_token) push_token AS "pushToken", platform, $1::text AS airport, $2::text AS type,
       format_instant(window_start) AS "windowStart", format_instant(window_end) AS "windowEnd"
     FROM delay_watches AS watch
     WHERE $1 = ANY (airports) AND window_start <= $3 AND window_end > $3 AND NOT EXISTS (
       SELECT FROM delay_deliveries AS delivery
       WHERE delivery.push_token = watch.push_token AND airport = $1 AND type = $2
         AND delivery.window_end > watch.window_start
     )
     ORDER BY push_token, window_end DESC`,
    [airport, type, now],
  );
  return rows;
}

/** Records a delivery for each alert, and returns the alerts that no other dispatch has claimed. */
export async function claimAlerts(database: Database, alerts: DelayAlert[]): Promise<DelayAlert[]> {
  const { rows } = await database.query<DelayAlert>(
    `WITH alerts AS (
       SELECT * FROM json_to_recordset($1)
         AS alert ("pushToken" text, platform text, airport text, type text, "windowStart" text, "windowEnd" text)
     ), claims AS (
       INSERT INTO delay_deliveries (push_token, airport, type, window_start, window_end)
       SELECT "pushToken", airport, type, "windowStart"::timestamptz, "windowEnd"::timestamptz FROM alerts
       ON CONFLICT (push_token, airport, type) DO UPDATE
       SET window_start = excluded.window_start, window_end = excluded.window_end
       WHERE delay_deliveries.window_end <= excluded.window_start
       RETURNING push_token AS "pushToken", airport, type
     )
     SELECT * FROM alerts JOIN claims USING ("pushToken", airport, type)`,
    [JSON.stringify(alerts)],
  );
  return rows;
}

/** Deletes the claims on `alerts`, so that the next dispatch sends them. */
export async function releaseAlerts(database: Database, alerts: DelayAlert[]): Promise<void> {
  await database.query(
    `DELETE FROM delay_deliveries WHERE (push_token, airport, type) IN (
       SELECT * FROM json_to_recordset($1) AS alert ("pushToken" text, airport text, type text)
     )`,
    [JSON.stringify(alerts)],
  );
}

/** Deletes the deliveries that no current window can overlap. */
export async function deleteExpiredDeliveries(database: Database, now: Date): Promise<void> {
  const maxWindowEnd = new Date(now.getTime() - MAX_WINDOW_MS);
  await database.query("DELETE FROM delay_deliveries WHERE window_end <= $1", [maxWindowEnd]);
}
