import type { PoolClient } from "pg";

import { getSingleRow, type Database } from "../../db/pool.ts";

interface AccountRow {
  id: string;
  isSuspended: boolean;
}

interface SessionRow {
  accountId: string;
  crewId: string;
  isSuspended: boolean;
}

/** Selects the `SessionRow` whose token hash is `$1`. */
export const SELECT_SESSION_SQL = `
  SELECT accounts.id AS "accountId", crew_id AS "crewId", suspended AS "isSuspended"
  FROM sessions
  JOIN crew_ids USING (crew_id)
  JOIN accounts ON accounts.id = crew_ids.account_id
  WHERE token_hash = $1`;

export async function findSession(database: Database, tokenHash: Buffer): Promise<SessionRow | undefined> {
  const { rows } = await database.query<SessionRow>({ name: "find_session", text: SELECT_SESSION_SQL }, [tokenHash]);
  return rows[0];
}

export async function upsertAccount(database: Database, subjectHash: Buffer): Promise<AccountRow> {
  const result = await database.query<AccountRow>(
    `INSERT INTO accounts (subject_hash) VALUES ($1)
     ON CONFLICT (subject_hash) DO UPDATE SET subject_hash = excluded.subject_hash
     RETURNING id, suspended AS "isSuspended"`,
    [subjectHash],
  );
  return getSingleRow(result);
}

/** Locks the account until the transaction ends. Returns false if it is suspended or deleted. */
export async function lockActiveAccount(client: PoolClient, accountId: string): Promise<boolean> {
  const { rowCount } = await client.query("SELECT FROM accounts WHERE id = $1 AND NOT suspended FOR NO KEY UPDATE", [
    accountId,
  ]);
  return rowCount === 1;
}

/** Returns false if `crewId` belongs to another account. */
export async function claimCrewId(database: Database, crewId: string, accountId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO crew_ids (crew_id, account_id) VALUES ($1, $2)
     ON CONFLICT (crew_id) DO UPDATE SET account_id = $2 WHERE crew_ids.account_id = $2`,
    [crewId, accountId],
  );
  return rowCount === 1;
}

export async function insertSession(database: Database, tokenHash: Buffer, crewId: string, now: Date): Promise<void> {
  await database.query("INSERT INTO sessions (token_hash, crew_id, created_at) VALUES ($1, $2, $3)", [
    tokenHash,
    crewId,
    now,
  ]);
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
}

/** The delete cascades to all of the account's rows. The insert keeps only the hash, `trial_used` and `suspended`. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.query(
    `WITH deleted AS (DELETE FROM accounts WHERE id = $1 RETURNING subject_hash, trial_used, suspended)
     INSERT INTO accounts (subject_hash, trial_used, suspended) SELECT * FROM deleted`,
    [accountId],
  );
}
