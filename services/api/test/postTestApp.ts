import { randomUUID } from "node:crypto";

import { postReport } from "./posts.ts";
import { createTestApp } from "./testApp.ts";

/** Builds an instance with one post of a type in `POST_TYPES`, whose text includes "Original text". */
export async function createPostTestApp({ targetType, writePost, listPosts }) {
  const { createTestAccount, createTestAccounts } = await createTestApp();
  const [author, reader] = await createTestAccounts(2);
  await writePost(author, randomUUID(), "Original text");
  const [{ id: targetId }] = await listPosts(reader);
  const reportAs = (account) => postReport(account, targetType, targetId);

  return {
    author,
    reader,
    targetId,
    createTestAccount,
    reportAs,
    reportFromNewAccounts: async (count, options) =>
      Promise.all((await createTestAccounts(count, options)).map(reportAs)),
    isPostVisible: async (account = reader) => (await listPosts(account)).length > 0,
  };
}
