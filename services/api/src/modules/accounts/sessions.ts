import { createHash, createHmac, randomBytes } from "node:crypto";

import type { Database } from "../../db/pool.ts";
import { withTransaction } from "../../db/withTransaction.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../plugins/errors.ts";
import { claimCrewId, findSession, insertSession, upsertAccount } from "./queries.ts";
import type { IdentityProviderName } from "./schemas.ts";

export interface Author {
  accountId: string;
  crewId: string;
}

export interface Session extends Author {
  tokenHash: Buffer;
}

export function hashSessionToken(sessionToken: string): Buffer {
  return createHash("sha256").update(sessionToken).digest();
}

/** Throws `session_invalid` if the lookup found no `account`, and `account_suspended` if it is suspended. */
export function assertActiveAccount<Account extends { isSuspended: boolean }>(
  account: Account | undefined,
): asserts account is Account {
  if (!account) throw new ApiError("session_invalid", "The session token is missing or invalid");
  if (account.isSuspended) throw new ApiError("account_suspended", "The account is suspended");
}

export async function authenticateSession(database: Database, sessionToken: string): Promise<Session> {
  const tokenHash = hashSessionToken(sessionToken);
  const row = await findSession(database, tokenHash);
  assertActiveAccount(row);
  return { tokenHash, accountId: row.accountId, crewId: row.crewId };
}

/** Returns a new session token, creating the account on first use. A refusal creates nothing. */
export async function createSession(
  { pool, config, clock }: Dependencies,
  { provider, subject, crewId }: { provider: IdentityProviderName; subject: string; crewId: string },
): Promise<string> {
  const subjectHash = createHmac("sha256", config.ACCOUNT_HASH_KEY).update(`${provider}:${subject}`).digest();
  const sessionToken = randomBytes(32).toString("base64url");

  await withTransaction(pool, async (client) => {
    const account = await upsertAccount(client, subjectHash);
    assertActiveAccount(account);
    if (!(await claimCrewId(client, crewId, account.id))) {
      throw new ApiError("crew_id_conflict", "crewId belongs to another account", "crewId");
    }
    await insertSession(client, hashSessionToken(sessionToken), crewId, clock.now());
  });
  return sessionToken;
}
