import { randomBytes, randomUUID } from "node:crypto";
import { afterAll, beforeEach, inject, onTestFinished } from "vitest";

import { createDevDependencies } from "../dev/createDevDependencies.ts";
import { dropDatabase, ensureDatabase } from "../dev/databases.ts";
import { signIdentityToken } from "../dev/testIssuer.ts";
import { buildApp } from "../src/app.ts";
import { createPool } from "../src/db/pool.ts";

export { DAY_MS, HOUR_MS, MINUTE_MS } from "../src/durations.ts";

export const START_TIME = "2027-02-09T12:00:00.000Z";

// Importing this module gives a test file its own database, emptied before each test.
export const databaseName = `nightstop_test_${randomUUID()}`;
export const databaseUrl = await ensureDatabase(databaseName, inject("templateName"));
export const pool = createPool(databaseUrl);

beforeEach(async () => {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'",
  );
  await pool.query(rows.map((row) => `DELETE FROM ${row.tablename};`).join(""));
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

function createTestClock() {
  let nowMs = Date.parse(START_TIME);
  return {
    now: () => new Date(nowMs),
    advanceBy: (durationMs) => (nowMs += durationMs),
  };
}

export function createCrewId() {
  return `crew_${randomBytes(5).toString("hex")}`;
}

/** Builds one API instance. `environment` overrides configuration; other options replace dependencies. */
export async function createTestApp({ environment = {}, clock = createTestClock(), ...overrides } = {}) {
  const testEnvironment = { LOG_LEVEL: "silent", WRITE_LIMIT_PER_MINUTE: "100000", ...environment };
  const dependencies = { ...createDevDependencies(pool, clock, testEnvironment), ...overrides };
  const app = await buildApp(dependencies);
  onTestFinished(() => app.close());

  async function postSession({ subject = randomUUID(), crewId = createCrewId(), claims = {} } = {}) {
    const identityToken = await signIdentityToken({ sub: subject, ...claims }, clock.now());
    return app.inject({ method: "POST", url: "/sessions", body: { provider: "apple", identityToken, crewId } });
  }

  /** Signs in. Reusing a `subject` with a new crew ID simulates a reinstall. */
  async function createTestAccount({ subject = randomUUID(), crewId = createCrewId() } = {}) {
    const { sessionToken } = (await postSession({ subject, crewId })).json();
    const headers = { authorization: `Bearer ${sessionToken}` };
    const sendRequest = (method, url, body) => app.inject({ method, url, body, headers });
    return { subject, crewId, sessionToken, headers, sendRequest };
  }

  function createTestAccounts(count, options) {
    return Promise.all(Array.from({ length: count }, () => createTestAccount(options)));
  }

  return { app, clock, dependencies, postSession, createTestAccount, createTestAccounts };
}
