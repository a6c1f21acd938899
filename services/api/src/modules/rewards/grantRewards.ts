import { withTransaction } from "../../db/withTransaction.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { JobContext } from "../../jobs/scheduler.ts";
import { lockActiveAccount } from "../accounts/queries.ts";
import { appendFreeMonth } from "../subscriptions/queries.ts";
import { creditPosts, getAccountTotals, insertGrant, listAccountIdsToReward } from "./queries.ts";
import { countGrantableMonths, QUALIFYING_AGE_MS } from "./rules.ts";

/** Credits the posts that are visible 7 days or more after posting, and grants the months that they earn. */
export async function grantRewards({ pool, clock }: Dependencies, { signal }: JobContext): Promise<void> {
  const now = clock.now();
  const maxCreatedAt = new Date(now.getTime() - QUALIFYING_AGE_MS);

  for (const accountId of await listAccountIdsToReward(pool, maxCreatedAt)) {
    if (signal?.aborted) return;

    await withTransaction(pool, async (client) => {
      // The lock makes a concurrent run see this one's grants.
      if (!(await lockActiveAccount(client, accountId))) return;
      await creditPosts(client, accountId, maxCreatedAt);

      const monthCount = countGrantableMonths(await getAccountTotals(client, accountId, now));
      for (let index = 0; index < monthCount; index++) {
        await insertGrant(client, accountId, now);
        await appendFreeMonth(client, accountId, "reward", now);
      }
    });
  }
}
