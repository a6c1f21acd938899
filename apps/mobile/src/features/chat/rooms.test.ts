import { buildLayover } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { listRooms } from "./rooms";

const TOKYO_LAYOVER = buildLayover({ airport: "NRT", startAt: "2027-02-27T16:00:00Z", endAt: "2027-03-01T18:00:00Z" });

it("gives a layover one room for each local date", () => {
  expect(listRooms([TOKYO_LAYOVER], START_TIME).map(({ id }) => id)).toEqual([
    "tokyo-hnd_20270228",
    "tokyo-hnd_20270301",
    "tokyo-hnd_20270302",
  ]);
});

it("lists today's room first during a layover, and keeps yesterday's", () => {
  expect(listRooms([TOKYO_LAYOVER], "2027-02-28T20:00:00Z").map(({ id }) => id)).toEqual([
    "tokyo-hnd_20270301",
    "tokyo-hnd_20270228",
    "tokyo-hnd_20270302",
  ]);
});
