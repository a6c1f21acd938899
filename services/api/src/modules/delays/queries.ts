import type { Pool } from "pg";

import type { Database } from "../../db/pool.ts";
import { withTransaction } from "../../db/withTransaction.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import { MAX_SNAPSHOT_AGE_MS } from "./delayFeed.ts";
import type { DelaySnapshot } from "./parseDelayFeed.ts";
import type { DelayWatchRequest } from "./schemas.ts";

const UNAVAILABLE_REPORT_JSON = JSON.stringify({ status: "unavailable", updatedAt: null, delayPrograms: [] });

const queryDelayReport = defineSessionQuery<string | null>(
  "get_delay_report",
  `SELECT json_build_object(
     'status', 'ok', 'updatedAt', format_instant(updated_at), 'delayPrograms', delay_programs
   )::text
   FROM last_delay_poll WHERE updated_at >= $2`,
);

/** Returns a serialized `DelayReport`. */
export async function getDelayReportJson(database: Database, tokenHash: Buffer, now: Date): Promise<string> {
  const minUpdatedAt = new Date(now.getTime() - MAX_SNAPSHOT_AGE_MS);
  return (await queryDelayReport(database, tokenHash, [minUpdatedAt])) ?? UNAVAILABLE_REPORT_JSON;
}

/** Stores the result of a poll unless a later one is stored. `snapshot` is undefined if the poll failed. */
export async function upsertLastPoll(
  database: Database,
  polledAt: Date,
  snapshot: DelaySnapshot | undefined,
): Promise<void> {
  await database.query(
    `INSERT INTO last_delay_poll (polled_at, updated_at, delay_programs) VALUES ($1, $2, $3)
     ON CONFLICT (is_singleton) DO UPDATE SET polled_at = $1, updated_at = $2, delay_programs = $3
     WHERE last_delay_poll.polled_at <= $1`,
    [polledAt, snapshot?.updatedAt, JSON.stringify(snapshot?.delayPrograms ?? [])],
  );
}

/** Replaces the token's watches with those in `watches` that have not ended. */
export async function replaceWatches(
  pool: Pool,
  { pushToken, platform, watches }: DelayWatchRequest,
  now: Date,
): Promise<void> {
  const rows = watches
    .map(({ airports, windowStart, windowEnd }) => ({
      airports,
      window_start: new Date(windowStart),
      window_end: new Date(windowEnd),
    }))
    .filter((row) => row.window_end > now);

  await withTransaction(pool, async (client) => {
    // Without the lock, concurrent replacements would not see each other's rows and both sets would remain.
    await client.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [pushToken]);
    await client.query(
      `WITH deleted AS (DELETE FROM delay_watches WHERE push_token = $1)
       INSERT INTO delay_watches (push_token, platform, airports, window_start, window_end)
       SELECT $1, $2, airports, window_start, window_end
       FROM json_to_recordset($3) AS watch (airports text[], window_start timestamptz, window_end timestamptz)`,
      [pushToken, platform, JSON.stringify(rows)],
    );
  });
}

export async function deleteWatches(database: Database, pushTokens: string[]): Promise<void> {
  await database.query("DELETE FROM delay_watches WHERE push_token = ANY ($1)", [pushTokens]);
}

export async function deleteEndedWatches(database: Database, now: Date): Promise<void> {
  await database.query("DELETE FROM delay_watches WHERE window_end <= $1", [now]);
}
