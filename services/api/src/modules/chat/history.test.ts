import { expect, it } from "vitest";

import { listMessages, ROOM_ID, storeMessage } from "../../../test/posts.ts";
import { createTestApp, DAY_MS, pool, START_TIME } from "../../../test/testApp.ts";
import { deleteExpiredMessages } from "./deleteExpiredMessages.ts";

/** Stores messages with the texts "1" to `count`, each one second older than the previous. */
function insertMessages({ crewId }, count) {
  return pool.query(
    `INSERT INTO messages (id, room_id, crew_id, text, created_at)
     SELECT gen_random_uuid(), $1, $2, index, $3::timestamptz - index * interval '1 second'
     FROM generate_series(1, $4) AS index`,
    [ROOM_ID, crewId, START_TIME, count],
  );
}

it("continues from the cursor, newest first", async () => {
  const account = await (await createTestApp()).createTestAccount();
  await insertMessages(account, 52);
  const { nextCursor } = (await account.sendRequest("GET", `/rooms/${ROOM_ID}/messages`)).json();

  const response = await account.sendRequest("GET", `/rooms/${ROOM_ID}/messages?cursor=${nextCursor}`);

  expect(response.json()).toMatchObject({ messages: [{ text: "51" }, { text: "52" }], nextCursor: null });
});

it("fills a page with visible messages", async () => {
  const account = await (await createTestApp()).createTestAccount();
  await insertMessages(account, 60);

  await pool.query("UPDATE messages SET state = 'hidden' WHERE text IN ('1', '2')");

  expect(await listMessages(account)).toHaveLength(50);
});

it("omits other rooms", async () => {
  const account = await (await createTestApp()).createTestAccount();

  await storeMessage(account, { roomId: "denver-den_20270210" });

  expect(await listMessages(account)).toEqual([]);
});

it.each([
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])("%i ms after the last of 2,500 messages keeps %i", async (elapsedMs, expectedCount) => {
  const { app, clock, dependencies, createTestAccount } = await createTestApp();
  const account = await createTestAccount();
  await insertMessages(account, 2_499);
  await storeMessage(account);
  clock.advanceBy(elapsedMs);

  await deleteExpiredMessages(dependencies, { log: app.log });

  expect((await pool.query("SELECT FROM messages")).rowCount).toBe(expectedCount);
});
