import { runner } from "node-pg-migrate";
import { fileURLToPath } from "node:url";

/** Applies the pending migrations and returns their count. Concurrent callers wait for each other. */
export async function runMigrations(databaseUrl: string): Promise<number> {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL("../../db/migrations", import.meta.url)),
    migrationsTable: "schema_migrations",
    direction: "up",
    advisoryLockMode: "wait",
    log: () => undefined,
  });
  return migrations.length;
}
