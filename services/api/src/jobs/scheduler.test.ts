import { once } from "node:events";
import { expect, it, vi } from "vitest";

import { createTestApp, MINUTE_MS } from "../../test/testApp.ts";
import { runJobIfDue, startJobs } from "./scheduler.ts";

async function createJobTestApp() {
  const { app, clock, dependencies } = await createTestApp();
  const job = { name: "test_job", periodMs: MINUTE_MS, run: vi.fn() };
  return {
    clock,
    job,
    runIfDue: () => runJobIfDue(dependencies, job, { log: app.log }),
    startJob: () => startJobs(dependencies, [job], app.log),
  };
}

it("runs a job once when instances claim it concurrently", async () => {
  const { job, runIfDue } = await createJobTestApp();

  await Promise.all([runIfDue(), runIfDue(), runIfDue()]);

  expect(job.run).toHaveBeenCalledTimes(1);
});

it.each([
  [MINUTE_MS - 1, 1],
  [MINUTE_MS, 2],
])("after %i ms has run a one-minute job %i times", async (elapsedMs, expectedCount) => {
  const { job, runIfDue, clock } = await createJobTestApp();
  await runIfDue();
  clock.advanceBy(elapsedMs);

  await runIfDue();

  expect(job.run).toHaveBeenCalledTimes(expectedCount);
});

it("does not throw when a job fails", async () => {
  const { job, runIfDue } = await createJobTestApp();
  job.run.mockRejectedValue(new Error("Job error"));

  await expect(runIfDue()).resolves.toBeUndefined();
});

it("signals a running job to stop and waits for it", async () => {
  const { job, startJob } = await createJobTestApp();
  job.run.mockImplementation((_dependencies, { signal }) => once(signal, "abort"));
  const stopJobs = startJob();
  await expect.poll(() => job.run).toHaveBeenCalled();

  await stopJobs();

  expect(job.run).toHaveResolved();
});
