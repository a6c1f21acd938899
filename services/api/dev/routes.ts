import { z } from "zod";

import type { App, Dependencies } from "../src/dependencies.ts";
import { signIdentityToken } from "./testIssuer.ts";

const config = { skipSessionLookup: true, rateLimit: false } as const;

/** Routes that the app's stand-ins and dev panel call. */
export function registerDevRoutes(app: App, { clock }: Dependencies): void {
  app.post(
    "/dev/identity-tokens",
    {
      config,
      schema: { body: z.object({ subject: z.string() }), response: { 200: z.object({ identityToken: z.string() }) } },
    },
    async (request) => ({ identityToken: await signIdentityToken({ sub: request.body.subject }, clock.now()) }),
  );
}
