import helmet from "@fastify/helmet";
import Fastify from "fastify";
import { serializerCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import type { App, Dependencies } from "./dependencies.ts";
import { registerAccountRoutes } from "./modules/accounts/routes.ts";
import { registerChatServer } from "./modules/chat/chatServer.ts";
import { registerChatRoutes } from "./modules/chat/routes.ts";
import { registerDelayRoutes } from "./modules/delays/routes.ts";
import { registerHealthRoutes } from "./modules/health/routes.ts";
import { registerHotelRoutes } from "./modules/hotels/routes.ts";
import { registerPickRoutes } from "./modules/picks/routes.ts";
import { registerReportRoutes } from "./modules/reports/routes.ts";
import { registerRewardRoutes } from "./modules/rewards/routes.ts";
import { registerSubscriptionRoutes } from "./modules/subscriptions/routes.ts";
import { registerVanRoutes } from "./modules/vans/routes.ts";
import { registerWeatherRoutes } from "./modules/weather/routes.ts";
import { registerAuthentication } from "./plugins/authentication.ts";
import { compileValidator, registerErrorHandlers, sendError } from "./plugins/errors.ts";
import { buildLoggerOptions, RequestLogController } from "./plugins/logging.ts";
import { registerOpenApi } from "./plugins/openApi.ts";
import { registerWriteRateLimit } from "./plugins/rateLimit.ts";

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export async function buildApp(dependencies: Dependencies): Promise<App> {
  const { config } = dependencies;
  const app = Fastify({
    logger: buildLoggerOptions(config.LOG_LEVEL),
    logController: new RequestLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    // Fastify's own 503 is not an ErrorBody, so a request that arrives during shutdown is served instead.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } } });
  registerErrorHandlers(app);
  registerAuthentication(app, dependencies);
  await registerWriteRateLimit(app, dependencies);
  await registerOpenApi(app);

  registerHealthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerSubscriptionRoutes(app, dependencies);
  registerWeatherRoutes(app, dependencies);
  registerDelayRoutes(app, dependencies);
  registerPickRoutes(app, dependencies);
  registerHotelRoutes(app, dependencies);
  registerVanRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
  registerRewardRoutes(app, dependencies);
  registerChatRoutes(app, dependencies);
  registerChatServer(app, dependencies);

  return app;
}
