import type { Database } from "../../db/pool.ts";
import { SELECT_SESSION_SQL } from "./queries.ts";
import { assertActiveAccount } from "./sessions.ts";

type SessionQuery<Value> = (database: Database, tokenHash: Buffer, values?: unknown[]) => Promise<Value>;

/**
 * Defines a prepared statement that authenticates a session and reads one value in the same round trip.
 * `valueSql` can refer to `session."accountId"` and `session."crewId"`, and its `values` start at `$2`.
 * The query throws as `assertActiveAccount` does, so a route that calls it can set `skipSessionLookup`.
 */
export function defineSessionQuery<Value>(name: string, valueSql: string): SessionQuery<Value> {
  const text = `SELECT "isSuspended", (${valueSql}) AS value FROM (${SELECT_SESSION_SQL}) AS session`;

  return async (database, tokenHash, values = []) => {
    const { rows } = await database.query<{ isSuspended: boolean; value: Value }>({ name, text }, [
      tokenHash,
      ...values,
    ]);
    const [row] = rows;
    assertActiveAccount(row);
    return row.value;
  };
}
