import closeWithGrace from "close-with-grace";

import type { App, Dependencies } from "./dependencies.ts";
import { PERIODIC_JOBS } from "./jobs/periodicJobs.ts";
import { startJobs } from "./jobs/scheduler.ts";

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Starts the jobs, listens and returns the base URL. On SIGTERM or SIGINT, work in progress finishes before exit. */
export function startServer(
  app: App,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<string> {
  const stopJobs = startJobs(dependencies, PERIODIC_JOBS, app.log);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, "Uncaught error; shutting down");
    // Closing skips connections that are mid-request, and would then wait out their keep-alive time.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), stopJobs()]);
    await dependencies.pool.end();
  });

  return app.listen(address);
}
