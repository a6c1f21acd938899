import { expect, it } from "vitest";

import { createTestApp, DAY_MS, pool, START_TIME } from "../../test/testApp.ts";
import { seedDatabase } from "./seedDatabase.ts";

const NOW = new Date(START_TIME);

it("changes nothing when run again", async () => {
  const listPosts = async () => (await pool.query("SELECT * FROM posts ORDER BY target_id")).rows;
  await seedDatabase(pool, NOW);
  const expectedPosts = await listPosts();

  await seedDatabase(pool, NOW);

  expect(await listPosts()).toEqual(expectedPosts);
});

it.each([
  ["/picks?city=denver-den", "picks", { category: "eat", name: "Juniper Noodle Bar" }],
  ["/hotels?city=denver-den", "hotels", { name: "The Larkspur Downtown", wifiName: "Larkspur_Guest" }],
  ["/vans?city=denver-den", "vans", { airline: "AA", role: "pilot" }],
  ["/rooms/tokyo-hnd_20270212/messages", "messages", { text: "Count me in, if I'm still awake." }],
])("serves sample content at %s", async (url, listName, expectedItem) => {
  const account = await (await createTestApp()).createTestAccount();

  await seedDatabase(pool, NOW);

  expect((await account.sendRequest("GET", url)).json()[listName][0]).toMatchObject(expectedItem);
});

it("adds conversations for new dates on a later run", async () => {
  await seedDatabase(pool, NOW);

  await seedDatabase(pool, new Date(NOW.getTime() + 10 * DAY_MS));

  expect((await pool.query("SELECT FROM messages WHERE room_id = 'denver-den_20270219'")).rowCount).toBe(5);
});
