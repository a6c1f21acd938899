import { createRemoteJWKSet } from "jose";
import { describe, expect, it } from "vitest";

import { testIssuer } from "../../../dev/testIssuer.ts";
import { startLoopbackServer } from "../../../test/startLoopbackServer.ts";
import { createTestApp, pool, START_TIME } from "../../../test/testApp.ts";
import { createIdentityVerifier } from "./identityVerifier.ts";

const START_SECONDS = Date.parse(START_TIME) / 1000;

describe("POST /sessions", () => {
  it("returns a token that authenticates requests", async () => {
    const { createTestAccount } = await createTestApp();
    const account = await createTestAccount();

    const response = await account.sendRequest("GET", "/subscription");

    expect(response.statusCode).toBe(200);
  });

  it("stores neither the subject nor the session token", async () => {
    const { createTestAccount } = await createTestApp();

    const { subject, sessionToken } = await createTestAccount();

    const [row] = (await pool.query("SELECT subject_hash, token_hash FROM accounts, sessions")).rows;
    expect(row.subject_hash.includes(subject)).toBe(false);
    expect(row.token_hash.includes(sessionToken)).toBe(false);
  });

  it.each([
    ["another issuer", { iss: "other-issuer" }],
    ["another audience", { aud: "other-app" }],
    ["no expiry", { exp: undefined }],
    ["a past expiry", { exp: START_SECONDS - 60 }],
    ["an age over one hour", { iat: START_SECONDS - 3700 }],
  ])("rejects a token with %s", async (_description, claims) => {
    const { postSession } = await createTestApp();

    const response = await postSession({ claims });

    expect([response.statusCode, response.json().code]).toEqual([401, "identity_rejected"]);
  });

  it("responds 503 when the key server is down", async () => {
    const keyServerUrl = await startLoopbackServer((_request, response) => response.writeHead(500).end());
    const apple = { ...testIssuer, getKey: createRemoteJWKSet(new URL(keyServerUrl)) };
    const { postSession } = await createTestApp({ identityVerifier: createIdentityVerifier({ apple }) });

    const response = await postSession();

    expect(response.statusCode).toBe(503);
  });

  it("accepts the account's own crew ID again", async () => {
    const { createTestAccount, postSession } = await createTestApp();
    const { subject, crewId } = await createTestAccount();

    const response = await postSession({ subject, crewId });

    expect(response.statusCode).toBe(201);
  });

  it("refuses another account's crew ID and creates nothing", async () => {
    const { createTestAccount, postSession } = await createTestApp();
    const { crewId } = await createTestAccount();

    const response = await postSession({ crewId });

    expect(response.json().code).toBe("crew_id_conflict");
    expect((await pool.query("SELECT FROM accounts")).rowCount).toBe(1);
  });

  it("names the invalid field", async () => {
    const { postSession } = await createTestApp();

    const response = await postSession({ crewId: "Captain Smith" });

    expect(response.json()).toMatchObject({ code: "invalid_request", field: "crewId" });
  });
});

describe("DELETE /sessions/current", () => {
  it("ends the session", async () => {
    const { createTestAccount } = await createTestApp();
    const account = await createTestAccount();

    await account.sendRequest("DELETE", "/sessions/current");

    expect((await account.sendRequest("GET", "/subscription")).statusCode).toBe(401);
  });
});

describe("DELETE /account", () => {
  it("ends the account's sessions on other phones", async () => {
    const { createTestAccount } = await createTestApp();
    const account = await createTestAccount();
    const otherPhone = await createTestAccount({ subject: account.subject });

    await account.sendRequest("DELETE", "/account");

    expect((await otherPhone.sendRequest("GET", "/subscription")).statusCode).toBe(401);
  });

  it("gives no second trial", async () => {
    const { createTestAccount } = await createTestApp();
    const account = await createTestAccount();
    await account.sendRequest("POST", "/subscription/trial");

    await account.sendRequest("DELETE", "/account");

    const newAccount = await createTestAccount({ subject: account.subject });
    const response = await newAccount.sendRequest("GET", "/subscription");
    expect(response.json()).toMatchObject({ isTrialEligible: false, periods: [] });
  });
});
