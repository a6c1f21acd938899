import { getSingleRow, type Database } from "../../db/pool.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import { CREDITS_PER_MONTH, REWARD_YEAR_MS, type RewardTotals } from "./rules.ts";

/** Selects the `RewardTotals` of the account `accountIdSql`. `$2` is the start of the rolling year. */
function buildTotalsSql(accountIdSql: string): string {
  return `
    SELECT json_build_object(
      'qualifyingCount', (SELECT count(*) FROM reward_credits WHERE account_id = ${accountIdSql}),
      'pendingCount', (
        SELECT count(DISTINCT place_key) FROM pending_reward_posts
        WHERE account_id = ${accountIdSql}
          AND place_key NOT IN (SELECT place_key FROM reward_credits WHERE account_id = ${accountIdSql})
      ),
      'monthsGranted', count(*),
      'monthsGrantedInLastYear', count(*) FILTER (WHERE granted_at > $2)
    ) AS totals
    FROM reward_grants WHERE account_id = ${accountIdSql}`;
}

function getYearStart(now: Date): Date {
  return new Date(now.getTime() - REWARD_YEAR_MS);
}

const querySessionTotals = defineSessionQuery<RewardTotals>("get_reward_totals", buildTotalsSql('session."accountId"'));

export function getSessionTotals(database: Database, tokenHash: Buffer, now: Date): Promise<RewardTotals> {
  return querySessionTotals(database, tokenHash, [getYearStart(now)]);
}

export async function getAccountTotals(database: Database, accountId: string, now: Date): Promise<RewardTotals> {
  const result = await database.query<{ totals: RewardTotals }>(buildTotalsSql("$1"), [accountId, getYearStart(now)]);
  return getSingleRow(result).totals;
}

/** Lists the accounts that have a pending post from `maxCreatedAt` or earlier, or a month's unspent credits. */
export async function listAccountIdsToReward(database: Database, maxCreatedAt: Date): Promise<string[]> {
  const { rows } = await database.query<{ account_id: string }>(
    `SELECT account_id FROM pending_reward_posts WHERE created_at <= $1
     UNION
     SELECT account_id FROM reward_credits GROUP BY account_id
     HAVING count(*) / $2 > (SELECT count(*) FROM reward_grants WHERE account_id = reward_credits.account_id)`,
    [maxCreatedAt, CREDITS_PER_MONTH],
  );
  return rows.map((row) => row.account_id);
}

/** Credits the posts from `maxCreatedAt` or earlier. Each is evaluated once, so a rename adds nothing. */
export async function creditPosts(database: Database, accountId: string, maxCreatedAt: Date): Promise<void> {
  await database.query(
    `WITH due_posts AS (
       SELECT post_id, place_key FROM pending_reward_posts WHERE account_id = $1 AND created_at <= $2
     ), evaluated_picks AS (
       UPDATE picks SET is_reward_pending = false WHERE id IN (SELECT post_id FROM due_posts)
     ), evaluated_hotels AS (
       UPDATE hotel_details SET is_reward_pending = false
       WHERE account_id = $1 AND id IN (SELECT post_id FROM due_posts)
     )
     INSERT INTO reward_credits (account_id, place_key) SELECT $1, place_key FROM due_posts ON CONFLICT DO NOTHING`,
    [accountId, maxCreatedAt],
  );
}

export async function insertGrant(database: Database, accountId: string, now: Date): Promise<void> {
  await database.query("INSERT INTO reward_grants (account_id, granted_at) VALUES ($1, $2)", [accountId, now]);
}
