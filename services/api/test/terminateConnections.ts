import { pool } from "./testApp.ts";

/** Terminates the connections to this test file's database that have `applicationName`, and returns how many. */
export async function terminateConnections(applicationName) {
  const { rowCount } = await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [applicationName],
  );
  return rowCount;
}
