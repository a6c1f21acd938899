import type { Pool, PoolClient } from "pg";

import type { Database } from "../../db/pool.ts";
import { withTransaction } from "../../db/withTransaction.ts";
import { defineSessionQuery } from "../accounts/defineSessionQuery.ts";
import type { Subscription } from "./schemas.ts";

type SubscriptionHistory = Pick<Subscription, "isTrialEligible" | "periods">;

const querySubscriptionHistory = defineSessionQuery<SubscriptionHistory>(
  "get_subscription_history",
  `SELECT json_build_object('isTrialEligible', NOT trial_used, 'periods', ARRAY(
     SELECT json_build_object('kind', kind, 'startAt', format_instant(start_at), 'endAt', format_instant(end_at))
     FROM subscription_periods WHERE account_id = accounts.id ORDER BY start_at
   ))
   FROM accounts WHERE id = session."accountId"`,
);

export function getSubscriptionHistory(database: Database, tokenHash: Buffer): Promise<SubscriptionHistory> {
  return querySubscriptionHistory(database, tokenHash);
}

/** Adds a month from the later of `now` and the last period's end. The transaction must hold the account's row lock. */
export async function appendFreeMonth(
  client: PoolClient,
  accountId: string,
  kind: "trial" | "reward",
  now: Date,
): Promise<void> {
  // The month is added in UTC, so that its length does not depend on the database's time zone.
  await client.query(
    `INSERT INTO subscription_periods (account_id, kind, start_at, end_at)
     SELECT $1, $2, start_at, (start_at AT TIME ZONE 'UTC' + interval '1 month') AT TIME ZONE 'UTC'
     FROM (
       SELECT greatest($3, max(end_at)) AS start_at FROM subscription_periods WHERE account_id = $1
     ) AS next_period`,
    [accountId, kind, now],
  );
}

/** Appends the one-month trial to the account's periods. Does nothing if the trial has been used. */
export async function insertTrialPeriod(pool: Pool, accountId: string, now: Date): Promise<void> {
  await withTransaction(pool, async (client) => {
    const { rowCount } = await client.query("UPDATE accounts SET trial_used = true WHERE id = $1 AND NOT trial_used", [
      accountId,
    ]);
    if (rowCount === 1) await appendFreeMonth(client, accountId, "trial", now);
  });
}
