import { noContentSchema } from "../../commonSchemas.ts";
import type { App, Dependencies } from "../../dependencies.ts";
import { reportPost } from "./reportPost.ts";
import { reportRequestSchema } from "./schemas.ts";

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/reports",
    { schema: { body: reportRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await reportPost(dependencies, request.session.accountId, request.body);
      return reply.code(204).send();
    },
  );
}
