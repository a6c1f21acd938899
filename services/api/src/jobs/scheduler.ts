import type { FastifyBaseLogger } from "fastify";
import { setTimeout } from "node:timers/promises";

import type { Dependencies } from "../dependencies.ts";

const CLAIM_INTERVAL_MS = 5_000;

export interface JobContext {
  log: FastifyBaseLogger;
  /** Aborts at shutdown. A long job checks it between steps. */
  signal?: AbortSignal;
}

export interface Job {
  name: string;
  periodMs: number;
  /** Must catch up after missed periods, and tolerate a run from the previous period that is still going. */
  run: (dependencies: Dependencies, context: JobContext) => Promise<void>;
}

/** Returns true for one caller per period, across all instances. */
async function claimPeriod({ pool, clock }: Dependencies, { name, periodMs }: Job): Promise<boolean> {
  const periodStart = new Date(Math.floor(clock.now().getTime() / periodMs) * periodMs);
  const { rowCount } = await pool.query(
    `INSERT INTO job_runs (name, period_start) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET period_start = $2 WHERE job_runs.period_start < $2`,
    [name, periodStart],
  );
  return rowCount === 1;
}

/** Runs `job` unless its current period is already claimed. A failure is logged, not thrown. */
export async function runJobIfDue(dependencies: Dependencies, job: Job, context: JobContext): Promise<void> {
  try {
    if (await claimPeriod(dependencies, job)) await job.run(dependencies, context);
  } catch (error) {
    context.log.error({ err: error, job: job.name }, "Job failed");
  }
}

/** Runs each job once per period. The returned function stops the schedule and waits for runs in progress. */
export function startJobs(dependencies: Dependencies, jobs: Job[], log: FastifyBaseLogger): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      await runJobIfDue(dependencies, job, { log, signal });
      await setTimeout(CLAIM_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  });

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
