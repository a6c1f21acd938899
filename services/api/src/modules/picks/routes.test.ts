import { describe, expect, it } from "vitest";

import { buildPick, listPicks, postPick } from "../../../test/posts.ts";
import { createTestApp, MINUTE_MS, pool, START_TIME } from "../../../test/testApp.ts";

async function createPickTestApp(overrides) {
  const testApp = await createTestApp();
  const author = await testApp.createTestAccount();
  const pick = buildPick(overrides);
  const response = await postPick(author, pick);
  const getPage = async (query) => (await author.sendRequest("GET", `/picks?city=denver-den&${query}`)).json();
  return { ...testApp, author, pick, response, getPage, pickUrl: `/picks/${pick.id}` };
}

describe("POST /picks", () => {
  it("returns the pick under the author's crew ID", async () => {
    const { author, pick, response } = await createPickTestApp();

    expect([response.statusCode, response.json()]).toEqual([
      201,
      { ...pick, crewId: author.crewId, createdAt: START_TIME },
    ]);
  });

  it("makes one pick with the retry's text", async () => {
    const { author, pick } = await createPickTestApp();

    await postPick(author, { id: pick.id, note: "Open late" });

    expect(await listPicks(author)).toMatchObject([{ note: "Open late" }]);
  });

  it("normalizes the city and trims text", async () => {
    const { response } = await createPickTestApp({ city: " Denver-DEN ", name: "  Café \n" });

    expect(response.json()).toMatchObject({ city: "denver-den", name: "Café" });
  });

  it("stores markup, quotes and emoji as text", async () => {
    const note = `<b>"O'Neil's"</b> \\ $1 %s 🍜\n二階`;

    const { author } = await createPickTestApp({ note });

    expect(await listPicks(author)).toMatchObject([{ note }]);
  });

  it.each([
    ["a blank name", { name: " \u200b " }],
    ["a long name", { name: "x".repeat(81) }],
    ["a long note", { note: "x".repeat(501) }],
    ["U+0000", { note: "a\0b" }],
    ["an unknown city", { city: "atlantis-atl" }],
    ["a latitude out of range", { lat: 90.1 }],
    ["a longitude as text", { lon: "-105" }],
    ["an unknown field", { crewId: "crew_0123456789" }],
  ])("names the field of %s", async (_description, overrides) => {
    const { response } = await createPickTestApp(overrides);

    expect([response.statusCode, response.json().field]).toEqual([400, Object.keys(overrides)[0]]);
  });
});

describe("GET /picks", () => {
  it("lists a pick as POST returned it", async () => {
    const { getPage, response } = await createPickTestApp();

    expect(await getPage("")).toEqual({ picks: [response.json()], nextCursor: null });
  });

  it("lists the newest first", async () => {
    const { author, clock } = await createPickTestApp({ name: "Older" });
    clock.advanceBy(MINUTE_MS);

    await postPick(author, { name: "Newer" });

    expect(await listPicks(author)).toMatchObject([{ name: "Newer" }, { name: "Older" }]);
  });

  it("filters by category", async () => {
    const { author, getPage } = await createPickTestApp({ category: "eat" });

    await postPick(author, { category: "see" });

    expect((await getPage("category=see")).picks).toMatchObject([{ category: "see" }]);
  });

  it("keeps the two Portlands apart", async () => {
    const { author } = await createPickTestApp({ city: "portland-pdx" });

    expect(await listPicks(author, "portland-pwm")).toEqual([]);
  });

  it("pages through picks with equal timestamps while new ones arrive", async () => {
    const { author, clock, getPage } = await createPickTestApp();
    await Promise.all(Array.from({ length: 99 }, () => postPick(author)));
    const firstPage = await getPage("");
    clock.advanceBy(MINUTE_MS);
    await postPick(author);

    const secondPage = await getPage(`cursor=${firstPage.nextCursor}`);

    const ids = new Set([...firstPage.picks, ...secondPage.picks].map(({ id }) => id));
    expect([firstPage.picks.length, ids.size, secondPage.nextCursor]).toEqual([50, 100, null]);
  });

  it("refuses a malformed cursor", async () => {
    const { getPage } = await createPickTestApp();

    expect(await getPage("cursor=page-2")).toMatchObject({ code: "invalid_request", field: "cursor" });
  });
});

describe("PATCH /picks/{id}", () => {
  it("changes only the given fields", async () => {
    const { author, pick, pickUrl } = await createPickTestApp({ note: "Open late" });

    const response = await author.sendRequest("PATCH", pickUrl, { note: "", lat: 0 });

    expect(response.json()).toMatchObject({ ...pick, note: "", lat: 0 });
  });
});

describe("DELETE /picks/{id}", () => {
  async function createDeletedPickTestApp() {
    const testApp = await createPickTestApp({ note: "Open late" });
    await testApp.author.sendRequest("DELETE", testApp.pickUrl);
    return testApp;
  }

  it("removes the pick from the list", async () => {
    const { author } = await createDeletedPickTestApp();

    expect(await listPicks(author)).toEqual([]);
  });

  it("erases the pick's text", async () => {
    await createDeletedPickTestApp();

    expect((await pool.query("SELECT name, note, area FROM picks")).rows).toEqual([{ name: "", note: "", area: "" }]);
  });

  it("accepts a retry", async () => {
    const { author, pickUrl } = await createDeletedPickTestApp();

    expect((await author.sendRequest("DELETE", pickUrl)).statusCode).toBe(204);
  });

  it("prevents a repost under the same ID", async () => {
    const { author, pick } = await createDeletedPickTestApp();

    expect((await postPick(author, pick)).statusCode).toBe(404);
  });
});

describe.each([
  ["another account", () => ({})],
  ["a reinstall", ({ subject }) => ({ subject })],
])("%s", (_description, buildAccountOptions) => {
  it.each([
    ["POST", (account, { id }) => postPick(account, { id, name: "Changed" })],
    ["PATCH", (account, { id }) => account.sendRequest("PATCH", `/picks/${id}`, { name: "Changed" })],
    ["DELETE", (account, { id }) => account.sendRequest("DELETE", `/picks/${id}`)],
  ])("cannot %s the pick", async (_method, sendChange) => {
    const { author, pick, createTestAccount } = await createPickTestApp();

    const response = await sendChange(await createTestAccount(buildAccountOptions(author)), pick);

    expect([response.statusCode, await listPicks(author)]).toMatchObject([404, [pick]]);
  });
});
