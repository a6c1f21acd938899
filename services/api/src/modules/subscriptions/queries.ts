import type { Database } from "../../db/pool.ts";
import type { SubscriptionPeriod } from "./schemas.ts";

export async function listPeriods(database: Database, accountId: string): Promise<SubscriptionPeriod[]> {
  const { rows } = await database.query<{ kind: SubscriptionPeriod["kind"]; start_at: Date; end_at: Date }>(
    "SELECT kind, start_at, end_at FROM subscription_periods WHERE account_id = $1 ORDER BY start_at",
    [accountId],
  );
  return rows.map((row) => ({ kind: row.kind, startAt: row.start_at.toISOString(), endAt: row.end_at.toISOString() }));
}

export async function isTrialEligible(database: Database, accountId: string): Promise<boolean> {
  const { rowCount } = await database.query("SELECT FROM accounts WHERE id = $1 AND NOT trial_used", [accountId]);
  return rowCount === 1;
}

/** Appends the one-month trial to the account's periods. Does nothing if the trial has been used. */
export async function insertTrialPeriod(database: Database, accountId: string, now: Date): Promise<void> {
  await database.query(
    `WITH eligible_account AS (
       UPDATE accounts SET trial_used = true WHERE id = $1 AND NOT trial_used RETURNING id
     ), next_period AS (
       SELECT greatest($2, max(end_at)) AS start_at FROM subscription_periods WHERE account_id = $1
     )
     INSERT INTO subscription_periods (account_id, kind, start_at, end_at)
     SELECT id, 'trial', start_at, start_at + interval '1 month' FROM eligible_account, next_period`,
    [accountId, now],
  );
}
