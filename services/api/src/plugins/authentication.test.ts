import { describe, expect, it } from "vitest";

import { buildHttpRequest, SAMPLE_REQUESTS } from "../../test/sampleRequests.ts";
import { createTestApp, pool } from "../../test/testApp.ts";

it("has a sample request for every operation", async () => {
  const { app } = await createTestApp();
  await app.ready();

  const operations = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(SAMPLE_REQUESTS.map(({ operation }) => operation).sort()).toEqual(operations.sort());
});

describe.each(SAMPLE_REQUESTS.filter(({ isPublic }) => !isPublic))("$operation", (request) => {
  it.each([
    ["no session token", {}],
    ["an unknown session token", { authorization: "Bearer unknown" }],
  ])("responds 401 for %s", async (_description, headers) => {
    const { app, createTestAccount } = await createTestApp();
    await createTestAccount();

    const response = await app.inject(buildHttpRequest(request, headers));

    expect([response.statusCode, response.json().code]).toEqual([401, "session_invalid"]);
  });

  it("responds 403 for a suspended account", async () => {
    const { app, createTestAccount } = await createTestApp();
    const { headers } = await createTestAccount();
    await pool.query("UPDATE accounts SET suspended = true");

    const response = await app.inject(buildHttpRequest(request, headers));

    expect([response.statusCode, response.json().code]).toEqual([403, "account_suspended"]);
  });
});
