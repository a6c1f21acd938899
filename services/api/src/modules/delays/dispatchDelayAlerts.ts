import type { Dependencies } from "../../dependencies.ts";
import { HOUR_MS } from "../../durations.ts";
import type { JobContext } from "../../jobs/scheduler.ts";
import { claimAlerts, listUndeliveredAlerts, releaseAlerts, type DelayAlert } from "./deliveryQueries.ts";
import { describeDelayProgram, type AlertText } from "./describeDelayProgram.ts";
import { MAX_PUSH_BATCH_SIZE, type PushMessage, type PushOutcome } from "./push.ts";
import { deleteWatches } from "./queries.ts";
import type { DelayProgram } from "./schemas.ts";

const CONCURRENT_BATCH_COUNT = 4;
/** How long the platform holds a push for an offline phone. */
const PUSH_TTL_MS = 2 * HOUR_MS;

function buildPushMessage(alert: DelayAlert, id: string, text: AlertText, now: Date): PushMessage {
  const { pushToken, platform, windowEnd } = alert;
  const expiresAt = new Date(Math.min(Date.parse(windowEnd), now.getTime() + PUSH_TTL_MS));
  return { id, pushToken, platform, ...text, data: { link: "briefing" }, expiresAt };
}

/** Claims and sends `batch`, and returns the outcomes. A crash between the two loses a push but never repeats one. */
async function sendBatch(
  { pool, clock, push }: Dependencies,
  batch: DelayAlert[],
  text: AlertText,
): Promise<PushOutcome[]> {
  const alerts = await claimAlerts(pool, batch);
  const messages = alerts.map((alert, index) => buildPushMessage(alert, String(index), text, clock.now()));
  const outcomes = await push.sendMessages(messages);
  const filterAlerts = (outcome: PushOutcome): DelayAlert[] =>
    alerts.filter((_alert, index) => outcomes.get(String(index)) === outcome);

  const rejectedAlerts = filterAlerts("rejected");
  if (rejectedAlerts.length > 0) await releaseAlerts(pool, rejectedAlerts);

  const invalidTokens = filterAlerts("invalid_token").map((alert) => alert.pushToken);
  if (invalidTokens.length > 0) await deleteWatches(pool, invalidTokens);

  return [...outcomes.values()];
}

/** Sends each token at most one push per airport, program type and window. Safe to run concurrently. */
export async function dispatchDelayAlerts(
  dependencies: Dependencies,
  programs: DelayProgram[],
  { log, signal }: JobContext,
): Promise<void> {
  const { pool, clock } = dependencies;
  const outcomeCounts = { accepted: 0, rejected: 0, invalid_token: 0, unknown: 0 };
  // A push with an unknown outcome is never retried, so the remaining alerts are left for the next poll.
  const shouldStop = (): boolean => outcomeCounts.unknown > 0 || signal?.aborted === true;

  async function drainQueue(queue: DelayAlert[], text: AlertText): Promise<void> {
    while (queue.length > 0 && !shouldStop()) {
      const outcomes = await sendBatch(dependencies, queue.splice(-MAX_PUSH_BATCH_SIZE), text);
      for (const outcome of outcomes) outcomeCounts[outcome] += 1;
    }
  }

  for (const program of programs) {
    if (shouldStop()) break;
    const queue = await listUndeliveredAlerts(pool, program, clock.now());
    const text = describeDelayProgram(program, clock.now());
    await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, () => drainQueue(queue, text)));
  }

  if (outcomeCounts.rejected + outcomeCounts.unknown > 0) log.warn(outcomeCounts, "Some delay alerts failed");
  else if (outcomeCounts.accepted > 0) log.info(outcomeCounts, "Delay alerts sent");
}
