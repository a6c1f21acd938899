import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

import { POST_TYPES, postReport } from "../../../test/posts.ts";
import { createPostTestApp } from "../../../test/postTestApp.ts";
import { pool } from "../../../test/testApp.ts";

describe.each(POST_TYPES)("a $targetType", (postType) => {
  it("is hidden from the reporter at once", async () => {
    const { reader, reportAs, isPostVisible } = await createPostTestApp(postType);

    await reportAs(reader);

    expect(await isPostVisible(reader)).toBe(false);
  });

  it.each([
    [2, true],
    [3, false],
  ])("after %i concurrent reports has visibility %s", async (reportCount, expectedVisibility) => {
    const { reportFromNewAccounts, isPostVisible } = await createPostTestApp(postType);

    await reportFromNewAccounts(reportCount);

    expect(await isPostVisible()).toBe(expectedVisibility);
  });

  it("stays visible when one account reports it under three crew IDs", async () => {
    const { reportFromNewAccounts, isPostVisible } = await createPostTestApp(postType);

    await reportFromNewAccounts(3, { subject: "one-person" });

    expect(await isPostVisible()).toBe(true);
  });

  it.each([
    ["its author", ({ subject, crewId }) => ({ subject, crewId })],
    ["a reinstall", ({ subject }) => ({ subject })],
  ])("stays hidden when %s writes it again", async (_description, buildAccountOptions) => {
    const { author, targetId, createTestAccount, reportFromNewAccounts, isPostVisible } =
      await createPostTestApp(postType);
    await reportFromNewAccounts(3);

    await postType.writePost(await createTestAccount(buildAccountOptions(author)), targetId, "Edited text");

    expect(await isPostVisible()).toBe(false);
  });

  it("cannot be reported by its author's account", async () => {
    const { author, createTestAccount, reportAs } = await createPostTestApp(postType);

    const response = await reportAs(await createTestAccount({ subject: author.subject }));

    expect([response.statusCode, response.json().field]).toEqual([400, "targetId"]);
  });

  it("is deleted with its reports when the author deletes the account", async () => {
    const { author, reportFromNewAccounts } = await createPostTestApp(postType);
    await reportFromNewAccounts(1);

    await author.sendRequest("DELETE", "/account");

    expect((await pool.query("SELECT FROM posts UNION ALL SELECT FROM reports")).rowCount).toBe(0);
  });
});

it("accepts a repeated report", async () => {
  const { reader, reportAs } = await createPostTestApp(POST_TYPES[0]);
  await reportAs(reader);

  expect((await reportAs(reader)).statusCode).toBe(204);
});

it("responds 404 for an unknown post", async () => {
  const { reader } = await createPostTestApp(POST_TYPES[0]);

  expect((await postReport(reader, "pick", randomUUID())).statusCode).toBe(404);
});

it("refuses a blank reason", async () => {
  const { reader, targetId } = await createPostTestApp(POST_TYPES[0]);

  expect((await postReport(reader, "pick", targetId, " ")).json().field).toBe("reason");
});
