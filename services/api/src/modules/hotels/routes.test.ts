import { expect, it } from "vitest";

import { buildHotel, listHotels, postReport, putHotel, putVan } from "../../../test/posts.ts";
import { createTestApp, MINUTE_MS, START_TIME } from "../../../test/testApp.ts";

async function createAuthor() {
  return (await createTestApp()).createTestAccount();
}

async function shareFromTwoAccounts(olderOverrides, newerOverrides) {
  const { createTestAccounts, clock } = await createTestApp();
  const [olderAuthor, newerAuthor] = await createTestAccounts(2);
  await putHotel(olderAuthor, olderOverrides);
  clock.advanceBy(MINUTE_MS);
  await putHotel(newerAuthor, newerOverrides);
  return { olderAuthor };
}

it("lists shared details without their author", async () => {
  const author = await createAuthor();
  const { city, ...fields } = buildHotel({ gymHours: "5–23", breakfastHours: "7–10", phone: "555", wifiName: "Guest" });

  await putHotel(author, fields);

  expect(await listHotels(author, city)).toEqual([
    { ...fields, id: expect.any(String), hotelId: expect.any(String), updatedAt: START_TIME, isOwn: true },
  ]);
});

it("replaces the author's own details", async () => {
  const author = await createAuthor();
  await putHotel(author, { phone: "555" });
  const [{ id }] = await listHotels(author);

  await putHotel(author, { phone: "" });

  expect(await listHotels(author)).toMatchObject([{ id, phone: "" }]);
});

it("lists the newest details of a hotel", async () => {
  const { olderAuthor } = await shareFromTwoAccounts({ wifiName: "Older" }, { wifiName: "Newer" });

  expect(await listHotels(olderAuthor)).toMatchObject([{ wifiName: "Newer", isOwn: false }]);
});

it("falls back to older details when the reader reports the newest", async () => {
  const { olderAuthor } = await shareFromTwoAccounts({ wifiName: "Older" }, { wifiName: "Newer" });

  await postReport(olderAuthor, "hotel", (await listHotels(olderAuthor))[0].id);

  expect(await listHotels(olderAuthor)).toMatchObject([{ wifiName: "Older" }]);
});

it.each([
  ["The Larkspur Downtown", "  LARKSPUR   downtown "],
  ["Hôtel St. John’s", "hotel st johns"],
  ["Inn & Suites", "Inn and Suites"],
])("treats %s and %s as one hotel", async (olderName, newerName) => {
  const { olderAuthor } = await shareFromTwoAccounts({ name: olderName }, { name: newerName });

  expect(await listHotels(olderAuthor)).toMatchObject([{ name: olderName }]);
});

it("keeps hotels of the same name in the two Portlands apart", async () => {
  const { olderAuthor } = await shareFromTwoAccounts({ city: "portland-pdx" }, { city: "portland-pwm" });

  expect(await listHotels(olderAuthor, "portland-pdx")).toMatchObject([{ isOwn: true }]);
});

it("makes one hotel for concurrent first shares", async () => {
  const authors = await (await createTestApp()).createTestAccounts(4);

  await Promise.all(authors.map((author) => putHotel(author)));

  expect(await listHotels(authors[0])).toHaveLength(1);
});

it("omits a hotel that has only van instructions", async () => {
  const author = await createAuthor();

  await putVan(author);

  expect(await listHotels(author)).toEqual([]);
});

it.each([
  ["a name of punctuation alone", { name: "?!" }, "name"],
  ["a Wi-Fi password", { wifiPassword: "secret" }, "wifiPassword"],
  ["long hours", { gymHours: "x".repeat(61) }, "gymHours"],
  ["no details", { deskHours: "  " }, "body"],
])("refuses %s", async (_description, overrides, field) => {
  const response = await putHotel(await createAuthor(), overrides);

  expect(response.json()).toMatchObject({ code: "invalid_request", field });
});
