import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

/** Returns the URL of `databaseName` on the server in `DATABASE_URL`, by default the local one as the OS user. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://127.0.0.1:5432");
  url.username ||= userInfo().username;
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminQuery(sql: string, values: unknown[] = []): Promise<number | null> {
  const client = new Client({ connectionString: buildDatabaseUrl("postgres"), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(sql, values)).rowCount;
  } catch (error) {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} failed (${(error as Error).message}). ` +
        "Set DATABASE_URL to a role with CREATEDB, such as postgres://user:password@127.0.0.1:5432.",
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string, templateName = "template0"): Promise<string> {
  const rowCount = await runAdminQuery("SELECT FROM pg_database WHERE datname = $1", [databaseName]);
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
