import type { PoolClient } from "pg";

import { getSingleRow, type Database } from "../../db/pool.ts";
import type { ReportRequest, ReportTargetType } from "./schemas.ts";

type ReportTarget = Pick<ReportRequest, "targetType" | "targetId">;

const TARGET_TABLES: Record<ReportTargetType, string> = {
  pick: "picks",
  message: "messages",
  van: "van_instructions",
  hotel: "hotel_details",
};

/** Returns the condition, for a session query, that a post is visible and that the reader has not reported it. */
export function buildVisibilitySql(targetType: ReportTargetType): string {
  const table = TARGET_TABLES[targetType];
  return `${table}.state = 'visible' AND ${table}.id NOT IN (
    SELECT target_id FROM reports WHERE reports.account_id = session."accountId" AND target_type = '${targetType}'
  )`;
}

/** Locks the post until the transaction ends. Returns undefined if it does not exist. */
export async function lockPost(
  client: PoolClient,
  { targetType, targetId }: ReportTarget,
): Promise<{ authorAccountId: string } | undefined> {
  const { rows } = await client.query<{ authorAccountId: string }>(
    `SELECT crew_ids.account_id AS "authorAccountId"
     FROM ${TARGET_TABLES[targetType]} AS post JOIN crew_ids USING (crew_id)
     WHERE id = $1 AND state <> 'deleted' FOR NO KEY UPDATE OF post`,
    [targetId],
  );
  return rows[0];
}

/** Does nothing if the account has already reported the post. */
export async function insertReport(
  database: Database,
  accountId: string,
  { targetType, targetId, reason }: ReportRequest,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO reports (target_type, target_id, account_id, reason, reported_text, created_at)
     SELECT target_type, target_id, $3, $4, text, $5 FROM posts WHERE target_type = $1 AND target_id = $2
     ON CONFLICT DO NOTHING`,
    [targetType, targetId, accountId, reason, now],
  );
}

export async function countUnreviewedReports(
  database: Database,
  { targetType, targetId }: ReportTarget,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    "SELECT count(*)::integer FROM reports WHERE target_type = $1 AND target_id = $2 AND NOT is_reviewed",
    [targetType, targetId],
  );
  return getSingleRow(result).count;
}

export async function hidePost(database: Database, { targetType, targetId }: ReportTarget): Promise<void> {
  await database.query(`UPDATE ${TARGET_TABLES[targetType]} SET state = 'hidden' WHERE id = $1`, [targetId]);
}
