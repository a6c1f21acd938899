import { buildLeg, buildTrip, parseInstant } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { AIRPORTS } from "../../geo/airports";
import { addMillis, getDurationMs, HOUR_MS } from "../../time/instant";
import { buildDelayWatches } from "./buildDelayWatches";

const NOW = parseInstant(START_TIME);

function buildContinuousTrip(legCount, hoursPerLeg) {
  const getTime = (index) => addMillis(START_TIME, (index + 1) * hoursPerLeg * HOUR_MS);
  const legs = Array.from({ length: legCount }, (_, index) =>
    buildLeg({
      from: AIRPORTS[index].code,
      to: AIRPORTS[index + 1].code,
      departAt: getTime(index),
      arriveAt: getTime(index + 1),
    }),
  );
  return { legs };
}

it("watches each duty from report to the last arrival plus one hour", () => {
  expect(buildDelayWatches([buildTrip()], NOW)).toEqual([
    { airports: ["ATL", "DEN"], windowStart: "2027-02-09T15:00:00Z", windowEnd: "2027-02-09T20:25:00Z" },
    { airports: ["ATL", "DEN"], windowStart: "2027-02-10T14:00:00Z", windowEnd: "2027-02-10T19:00:00Z" },
  ]);
});

it("builds one watch for a duty that crosses midnight", () => {
  expect(buildDelayWatches([buildContinuousTrip(3, 7)], NOW)).toHaveLength(1);
});

it("omits a duty more than 7 days ahead", () => {
  expect(buildDelayWatches([buildTrip()], parseInstant("2027-02-03T00:00:00Z"))).toHaveLength(1);
});

it("splits a duty with more than 16 airports", () => {
  expect(buildDelayWatches([buildContinuousTrip(17, 1)], NOW).map(({ airports }) => airports.length)).toEqual([16, 2]);
});

it("splits a duty longer than 36 hours", () => {
  const watches = buildDelayWatches([buildContinuousTrip(2, 19)], NOW);

  expect(watches.map(({ windowStart, windowEnd }) => getDurationMs(windowStart, windowEnd) / HOUR_MS)).toEqual([36, 4]);
});
