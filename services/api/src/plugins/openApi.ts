import swagger from "@fastify/swagger";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";

import type { App } from "../dependencies.ts";

export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Nightstop API", version: "1.0.0" },
      components: { securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } } },
      security: [{ sessionToken: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
