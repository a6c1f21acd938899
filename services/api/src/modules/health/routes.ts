import { z } from "zod";

import type { App, Dependencies } from "../../dependencies.ts";

const routeOptions = {
  config: { skipSessionLookup: true },
  schema: { security: [], response: { 200: z.object({ status: z.string() }) } },
};

export function registerHealthRoutes(app: App, { pool }: Dependencies): void {
  app.get("/health/live", routeOptions, () => ({ status: "ok" }));

  app.get("/health/ready", routeOptions, async () => {
    await pool.query("SELECT 1");
    return { status: "ok" };
  });
}
