import { expect, onTestFinished } from "vitest";

import { pool } from "./testApp.ts";

async function countBlockedConnections() {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Runs `lockingSql` in a transaction that stays open, so that a test can act while a write is in progress. */
export async function blockWrites(lockingSql) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; ${lockingSql}`);

  return {
    async waitForBlockedWrite() {
      await expect.poll(countBlockedConnections).toBeGreaterThan(0);
    },
    unblockWrites: () => client.query("COMMIT"),
  };
}
