import { expect, it } from "vitest";

import { buildVan, listHotels, listVans, putHotel, putVan } from "../../../test/posts.ts";
import { createTestApp, MINUTE_MS, START_TIME } from "../../../test/testApp.ts";

/** Posts each instruction from a new account, one minute apart, and returns a reader. */
async function postInstructions(...instructions) {
  const { createTestAccount, clock } = await createTestApp();
  for (const instruction of instructions) {
    await putVan(await createTestAccount(), instruction);
    clock.advanceBy(MINUTE_MS);
  }
  return createTestAccount();
}

it("lists an instruction without its author", async () => {
  const { city, ...fields } = buildVan();

  const reader = await postInstructions(fields);

  expect(await listVans(reader, city)).toEqual([
    { ...fields, id: expect.any(String), hotelId: expect.any(String), updatedAt: START_TIME, isOwn: false },
  ]);
});

it("lists only the newest instruction of a group, however it was typed", async () => {
  const reader = await postInstructions({ text: "Older" }, { text: "Newer", airline: " dl ", hotelName: "larkspur" });

  expect(await listVans(reader)).toMatchObject([{ text: "Newer", airline: "DL" }]);
});

it("lists each hotel, airline and role, newest first", async () => {
  const groups = [{ airline: "DL" }, { airline: "AA" }, { role: "fa" }, { hotelName: "Airport Inn" }];

  const reader = await postInstructions(...groups);

  expect(await listVans(reader)).toMatchObject(groups.toReversed());
});

it("omits other cities", async () => {
  const reader = await postInstructions({ city: "portland-pdx" });

  expect(await listVans(reader, "portland-pwm")).toEqual([]);
});

it("replaces the author's own instruction", async () => {
  const author = await postInstructions();
  await putVan(author, { text: "Door 505" });

  await putVan(author, { text: "Door 511" });

  expect(await listVans(author)).toMatchObject([{ text: "Door 511", isOwn: true }]);
});

it("shares its hotelId with the hotel's details", async () => {
  const reader = await postInstructions({ hotelName: "Airport Inn" });

  await putHotel(reader, { name: "airport inn" });

  expect((await listVans(reader))[0].hotelId).toBe((await listHotels(reader))[0].hotelId);
});

it.each([
  ["airline", "Delta"],
  ["role", "captain"],
  ["text", " "],
  ["text", "x".repeat(501)],
  ["hotelName", "..."],
])("refuses an invalid %s", async (field, value) => {
  const response = await putVan(await postInstructions(), { [field]: value });

  expect(response.json()).toMatchObject({ code: "invalid_request", field });
});
