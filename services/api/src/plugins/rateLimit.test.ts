import { expect, it } from "vitest";

import { listPicks, postPick, putHotel, putVan } from "../../test/posts.ts";
import { createTestApp } from "../../test/testApp.ts";

/** Uses up the limit of three for sign-ins from one address, and for the writes of `author`. */
async function exhaustLimits() {
  const { createTestAccount, postSession } = await createTestApp({ environment: { WRITE_LIMIT_PER_MINUTE: "3" } });
  const author = await createTestAccount();
  const reinstalled = await createTestAccount({ subject: author.subject });
  const otherAccount = await createTestAccount();
  await Promise.all([postPick(author), putHotel(author), putVan(author)]);
  return { author, reinstalled, otherAccount, postSession };
}

it("responds 429 with a plain message", async () => {
  const response = await postPick((await exhaustLimits()).author);

  expect([response.statusCode, response.json()]).toEqual([
    429,
    { code: "rate_limited", message: expect.stringMatching(/^Too many requests\. Try again in \d+ \w+\.$/) },
  ]);
});

it("counts an account's crew IDs together", async () => {
  expect((await postPick((await exhaustLimits()).reinstalled)).statusCode).toBe(429);
});

it("does not limit another account at the same address", async () => {
  expect((await postPick((await exhaustLimits()).otherAccount)).statusCode).toBe(201);
});

it("does not limit reads", async () => {
  expect(await listPicks((await exhaustLimits()).author)).toHaveLength(1);
});

it("limits sign-ins by address", async () => {
  const { postSession } = await exhaustLimits();

  expect((await postSession()).statusCode).toBe(429);
});
