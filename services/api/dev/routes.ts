import { z } from "zod";

import type { App, Dependencies } from "../src/dependencies.ts";
import { pollDelayFeed } from "../src/modules/delays/pollDelayFeed.ts";
import { delayProgramSchema, pushTokenRequestSchema } from "../src/modules/delays/schemas.ts";
import type { DevDependencies } from "./createDevDependencies.ts";
import { signIdentityToken } from "./testIssuer.ts";

const config = { skipSessionLookup: true, rateLimit: false } as const;

const recordedPushSchema = z.object({ title: z.string(), message: z.string(), data: z.object({ link: z.string() }) });

/** Routes that the app's stand-ins and dev panel call. */
export function registerDevRoutes(app: App, dependencies: Dependencies, standIns: DevDependencies): void {
  const { clock } = dependencies;

  app.post(
    "/dev/identity-tokens",
    {
      config,
      schema: { body: z.object({ subject: z.string() }), response: { 200: z.object({ identityToken: z.string() }) } },
    },
    async (request) => ({ identityToken: await signIdentityToken({ sub: request.body.subject }, clock.now()) }),
  );

  app.put(
    "/dev/delay-feed",
    {
      config,
      schema: {
        body: z.object({ delayPrograms: z.array(delayProgramSchema).nullable() }),
        response: { 200: z.object({}) },
      },
    },
    async (request) => {
      standIns.delayFeed.setPrograms(request.body.delayPrograms);
      await pollDelayFeed(dependencies, { log: request.log });
      return {};
    },
  );

  app.get(
    "/dev/pushes",
    {
      config,
      schema: {
        querystring: pushTokenRequestSchema,
        response: { 200: z.object({ pushes: z.array(recordedPushSchema) }) },
      },
    },
    (request) => ({
      pushes: standIns.push.sentMessages.filter(({ pushToken }) => pushToken === request.query.pushToken),
    }),
  );
}
