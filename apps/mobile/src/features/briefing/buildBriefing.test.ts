import { buildLeg, buildWeather } from "../../../test/builders";
import { listUpcomingDuties } from "../schedule/duties";
import { buildBriefing } from "./buildBriefing";

function getDeparture(weatherOptions, from = "ATL") {
  return buildBriefing({ legs: [buildLeg({ from })] }, { [from]: buildWeather(weatherOptions) })[0].movements[0];
}

it.each([
  [{ condition: "thunderstorms" }, ["Thunderstorms in the area."]],
  [{ condition: "freezing_rain" }, ["Freezing precipitation."]],
  [{ condition: "snow" }, ["Snow: allow for deicing."]],
  [{ visibilityM: 820 }, ["Low visibility, 0.5\u00a0SM."]],
  [{ gustKt: 25 }, ["Gusts to 25 kt."]],
  [{ gustKt: 24.9, visibilityM: 4900, condition: "rain" }, []],
  [{ gustKt: null, visibilityM: null, condition: null }, []],
])("calls out %j as %j", (sample, expectedHazards) => {
  expect(getDeparture({ getSample: () => sample }).hazards).toEqual(expectedHazards);
});

it("gives visibility in meters outside North America", () => {
  expect(getDeparture({ getSample: () => ({ visibilityM: 820 }) }, "FRA").hazards).toEqual([
    "Low visibility, 800\u00a0m.",
  ]);
});

it.each([
  ["2027-02-09T14:30:00Z", true],
  ["2027-02-09T14:29:00Z", false],
])("uses a forecast hour at %s for a 16:00 departure: %s", (startAt, isExpected) => {
  expect(getDeparture({ startAt, hourCount: 1 }).sample !== undefined).toBe(isExpected);
});

it("briefs the whole of a duty after it has crossed midnight", () => {
  const legs = [
    buildLeg({ from: "LAX", to: "DTW", departAt: "2027-02-10T07:20:00Z", arriveAt: "2027-02-10T11:45:00Z" }),
    buildLeg({ from: "DTW", to: "MSP", departAt: "2027-02-10T13:00:00Z", arriveAt: "2027-02-10T14:44:00Z" }),
  ];
  const [duty] = listUpcomingDuties([{ legs }], "2027-02-10T12:00:00Z");

  expect(buildBriefing(duty, {}).map(({ airport }) => airport)).toEqual(["LAX", "DTW", "MSP"]);
});
