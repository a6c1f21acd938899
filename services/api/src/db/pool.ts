import { Pool, type PoolClient, type QueryResult, type QueryResultRow } from "pg";

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;

/** A pool, or the client of a transaction. */
export type Database = Pool | PoolClient;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // A dropped connection emits "error", which ends the process without a listener.
  // Its query rejects with the same error, and the pool replaces the client.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

/** Returns the row of a statement that always yields one. */
export function getSingleRow<Row extends QueryResultRow>({ rows, command }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) throw new Error(`Expected one row from ${command}, received none`);
  return row;
}
