import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { escapeLiteral } from "pg";
import { describe, expect, it } from "vitest";

import { POST_TYPES } from "../posts.ts";
import { createPostTestApp } from "../postTestApp.ts";
import { createTestApp, pool } from "../testApp.ts";

const markdown = ["moderation.md", "operations.md"]
  .map((name) => readFileSync(new URL(`../../../../docs/${name}`, import.meta.url), "utf8"))
  .join("\n");

/** Runs the SQL block under `heading`, substituting `variables` as psql does. */
function runDocumentedSql(heading, variables = {}) {
  const [, sql] = /```sql\n(.*?)```/s.exec(markdown.split(`# ${heading}\n`)[1]);
  return pool.query(sql.replace(/:'(\w+)'/g, (_match, name) => escapeLiteral(variables[name])));
}

async function listQueue() {
  return (await runDocumentedSql("List the queue")).rows;
}

describe.each(POST_TYPES)("for a $targetType", (postType) => {
  const reviewPost = (heading, id) => runDocumentedSql(heading, { target_type: postType.targetType, target_id: id });

  it("the queue shows the reported text after an edit", async () => {
    const { author, targetId, reportFromNewAccounts } = await createPostTestApp(postType);
    await reportFromNewAccounts(2);

    await postType.writePost(author, targetId, "Edited text");

    expect(await listQueue()).toMatchObject([
      {
        target_id: targetId,
        crew_id: author.crewId,
        report_count: 2,
        reasons: ["Spam"],
        reported_texts: [expect.stringContaining("Original text")],
      },
    ]);
  });

  it("hiding removes the post from reads", async () => {
    const { targetId, isPostVisible } = await createPostTestApp(postType);

    await reviewPost("Hide a post", targetId);

    expect(await isPostVisible()).toBe(false);
  });

  it("a review empties the queue", async () => {
    const { targetId, reportFromNewAccounts } = await createPostTestApp(postType);
    await reportFromNewAccounts(1);

    await reviewPost("Hide a post", targetId);

    expect(await listQueue()).toEqual([]);
  });

  it.each([
    [2, true],
    [3, false],
  ])("a restored post with %i new reports has visibility %s", async (reportCount, expectedVisibility) => {
    const { targetId, reportFromNewAccounts, isPostVisible } = await createPostTestApp(postType);
    await reportFromNewAccounts(3);
    await reviewPost("Restore a post", targetId);

    await reportFromNewAccounts(reportCount);

    expect(await isPostVisible()).toBe(expectedVisibility);
  });

  it("removal covers the account's earlier crew IDs and no other account", async () => {
    const { author, reader, createTestAccount } = await createPostTestApp(postType);
    await postType.writePost(reader, randomUUID(), "Another account's text");
    const reinstalled = await createTestAccount({ subject: author.subject });

    await runDocumentedSql("Remove a user's posts", { crew_id: reinstalled.crewId });

    expect((await pool.query("SELECT crew_id FROM posts")).rows).toEqual([{ crew_id: reader.crewId }]);
  });
});

it("restoring leaves a deleted pick deleted", async () => {
  const { author, targetId, isPostVisible } = await createPostTestApp(POST_TYPES[0]);
  await author.sendRequest("DELETE", `/picks/${targetId}`);

  await runDocumentedSql("Restore a post", { target_type: "pick", target_id: targetId });

  expect(await isPostVisible()).toBe(false);
});

it("reviewing an unknown post fails", async () => {
  const variables = { target_type: "van", target_id: randomUUID() };

  await expect(runDocumentedSql("Hide a post", variables)).rejects.toThrow("No van has ID");
});

it.each([
  [["Suspend an account"], 403],
  [["Suspend an account", "Lift a suspension"], 200],
])("after %j that account alone gets status %i", async (headings, expectedStatusCode) => {
  const accounts = await (await createTestApp()).createTestAccounts(2);

  for (const heading of headings) await runDocumentedSql(heading, { crew_id: accounts[0].crewId });

  const responses = await Promise.all(accounts.map((account) => account.sendRequest("GET", "/rewards")));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([expectedStatusCode, 200]);
});

it("paid periods follow each other", async () => {
  const account = await (await createTestApp()).createTestAccount();

  await runDocumentedSql("Add a paid period", { crew_id: account.crewId });
  await runDocumentedSql("Add a paid period", { crew_id: account.crewId });

  const { periods } = (await account.sendRequest("GET", "/subscription")).json();
  expect(periods).toMatchObject([{ kind: "paid" }, { kind: "paid", startAt: periods[0].endAt }]);
});
