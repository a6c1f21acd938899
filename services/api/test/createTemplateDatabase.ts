import { randomUUID } from "node:crypto";

import { dropDatabase, ensureDatabase } from "../dev/databases.ts";
import { runMigrations } from "../src/db/runMigrations.ts";

/** Vitest's global setup: migrates the database that each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `nightstop_template_${randomUUID()}`;
  await runMigrations(await ensureDatabase(templateName));
  project.provide("templateName", templateName);

  return () => dropDatabase(templateName);
}
