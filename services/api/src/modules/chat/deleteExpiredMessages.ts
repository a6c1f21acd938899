import type { Dependencies } from "../../dependencies.ts";
import { DAY_MS } from "../../durations.ts";
import type { JobContext } from "../../jobs/scheduler.ts";
import { deleteOldMessages } from "./queries.ts";

const RETENTION_MS = 30 * DAY_MS;
const BATCH_SIZE = 1_000;

/** Deletes in batches, so that a backlog cannot exceed the statement timeout. */
export async function deleteExpiredMessages({ pool, clock }: Dependencies, { signal }: JobContext): Promise<void> {
  const maxCreatedAt = new Date(clock.now().getTime() - RETENTION_MS);
  while (!signal?.aborted) {
    const deletedCount = await deleteOldMessages(pool, maxCreatedAt, BATCH_SIZE);
    if (deletedCount < BATCH_SIZE) return;
  }
}
