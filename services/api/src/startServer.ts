import closeWithGrace from "close-with-grace";

import type { App, Dependencies } from "./dependencies.ts";

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Starts listening and returns the base URL. On SIGTERM or SIGINT, requests in progress finish before exit. */
export function startServer(
  app: App,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<string> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, "Uncaught error; shutting down");
    await app.close();
    await dependencies.pool.end();
  });

  return app.listen(address);
}
