import { expect, it } from "vitest";

import { createDelayTestApp } from "../../test/delayTestApp.ts";
import { postPick, putHotel, putVan, ROOM_ID, storeMessage } from "../../test/posts.ts";
import { messagePageSchema } from "../modules/chat/schemas.ts";
import { delayReportSchema } from "../modules/delays/schemas.ts";
import { hotelListSchema } from "../modules/hotels/schemas.ts";
import { pickPageSchema } from "../modules/picks/schemas.ts";
import { vanListSchema } from "../modules/vans/schemas.ts";

it.each([
  ["/delays", delayReportSchema],
  ["/picks?city=denver-den", pickPageSchema],
  ["/hotels?city=denver-den", hotelListSchema],
  ["/vans?city=denver-den", vanListSchema],
  [`/rooms/${ROOM_ID}/messages`, messagePageSchema],
])("the JSON that SQL builds for %s matches the documented schema", async (url, schema) => {
  const { account, pollFeed } = await createDelayTestApp();
  await Promise.all([pollFeed(), postPick(account), putHotel(account), putVan(account), storeMessage(account)]);

  const body = (await account.sendRequest("GET", url)).json();

  expect(schema.parse(body)).toEqual(body);
});
