import type { Dependencies } from "../../dependencies.ts";
import type { JobContext } from "../../jobs/scheduler.ts";
import { MAX_SNAPSHOT_AGE_MS } from "./delayFeed.ts";
import { deleteExpiredDeliveries } from "./deliveryQueries.ts";
import { dispatchDelayAlerts } from "./dispatchDelayAlerts.ts";
import type { DelaySnapshot } from "./parseDelayFeed.ts";
import { deleteEndedWatches, upsertLastPoll } from "./queries.ts";
import type { DelayProgram } from "./schemas.ts";

/** West Palm Beach has two codes in use, and a schedule need not use the same one as the feed. */
const AIRPORT_ALIASES: Record<string, string> = { PBI: "DJT", DJT: "PBI" };

function addAliasPrograms(programs: DelayProgram[]): DelayProgram[] {
  return programs.flatMap((program) => {
    const alias = AIRPORT_ALIASES[program.airport];
    if (!alias || programs.some(({ airport, type }) => airport === alias && type === program.type)) return [program];
    return [program, { ...program, airport: alias }];
  });
}

async function fetchCurrentSnapshot({ delayFeed, clock }: Dependencies): Promise<DelaySnapshot> {
  const { updatedAt, delayPrograms } = await delayFeed.fetchSnapshot();
  if (Math.abs(clock.now().getTime() - Date.parse(updatedAt)) > MAX_SNAPSHOT_AGE_MS) {
    throw new Error(`Update_Time must be within ${MAX_SNAPSHOT_AGE_MS} ms of now, received ${updatedAt}`);
  }
  return { updatedAt, delayPrograms: addAliasPrograms(delayPrograms) };
}

/** Stores the feed's current programs, or its failure, and alerts the watches that the programs affect. */
export async function pollDelayFeed(dependencies: Dependencies, context: JobContext): Promise<void> {
  const { pool, clock } = dependencies;
  const polledAt = clock.now();
  const snapshot = await fetchCurrentSnapshot(dependencies).catch((error: unknown) => {
    context.log.warn({ err: error }, "Delay feed poll failed");
    return undefined;
  });

  await upsertLastPoll(pool, polledAt, snapshot);
  if (snapshot) await dispatchDelayAlerts(dependencies, snapshot.delayPrograms, context);
  await deleteEndedWatches(pool, polledAt);
  await deleteExpiredDeliveries(pool, polledAt);
}
