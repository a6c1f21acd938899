import { buildLayover, buildWeather, celsiusFormatter } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { getLayoverForecast } from "../weather/layoverForecast";
import { buildPackingList, listCitiesWithoutForecast } from "./buildPackingList";

const HOUR_INSIDE_LAYOVER = "2027-02-10T04:00:00Z";

function buildLayoverForecast(getSample, airport = "DEN") {
  return getLayoverForecast(buildLayover({ airport }), { [airport]: buildWeather({ getSample }) }, START_TIME);
}

function listItemIds(getSample, customLabels = []) {
  return buildPackingList([buildLayoverForecast(getSample)], customLabels, celsiusFormatter).map(({ id }) => id);
}

it.each([
  [{ feelsC: 15 }, ["charger"]],
  [{ feelsC: 14.9 }, ["sweater", "charger"]],
  [{ feelsC: 5 }, ["sweater", "charger"]],
  [{ feelsC: 4.9 }, ["coat", "gloves", "sweater", "charger"]],
  [{ feelsC: 24 }, ["charger"]],
  [{ feelsC: 24.1 }, ["shorts", "charger"]],
  [{ precipProb: 39 }, ["charger"]],
  [{ precipProb: 40 }, ["umbrella", "charger"]],
  [{ feelsC: 27 }, ["shorts", "charger"]],
  [{ feelsC: 27.1 }, ["shorts", "sunscreen", "charger"]],
  [{ feelsC: null, tempC: 10 }, ["sweater", "charger"]],
  [{ feelsC: null, tempC: null, precipProb: null }, ["charger"]],
])("packs for one hour of %j on a clear layover", (sample, expectedItemIds) => {
  const itemIds = listItemIds((time) => ({ condition: "clear", ...(time === HOUR_INSIDE_LAYOVER && sample) }));

  expect(itemIds).toEqual(expectedItemIds);
});

it.each([
  ["half", "2027-02-09T22:00:00Z", true],
  ["a quarter", "2027-02-09T21:00:00Z", false],
])("with %s of the daylight hours clear (until %s), packs sunscreen: %s", (_share, clearUntil, isExpected) => {
  const itemIds = listItemIds((time) => ({
    feelsC: 30,
    isDay: time < "2027-02-10T00:00:00Z",
    condition: time < clearUntil ? "mostly_clear" : "overcast",
  }));

  expect(itemIds.includes("sunscreen")).toBe(isExpected);
});

it("ignores the hour before the layover", () => {
  expect(listItemIds((time) => time === "2027-02-09T19:00:00Z" && { feelsC: -10 })).toEqual(["charger"]);
});

it("lists a custom item once when a rule has the same label", () => {
  expect(listItemIds(() => ({}), ["CHARGER", "Passport"])).toEqual(["charger", "passport"]);
});

it("gives the local time of the highest precipitation chance as the reason", () => {
  const forecast = buildLayoverForecast((time) => ({ precipProb: time === HOUR_INSIDE_LAYOVER ? 70 : 45 }));

  const [umbrella] = buildPackingList([forecast], [], celsiusFormatter);

  expect(umbrella.reason).toBe("70% chance at 21:00");
});

it("names the coldest city in a trip's combined list", () => {
  const forecasts = [buildLayoverForecast(() => ({ feelsC: 12 }), "SAN"), buildLayoverForecast(() => ({ feelsC: 8 }))];

  const [sweater] = buildPackingList(forecasts, [], celsiusFormatter);

  expect(sweater.reason).toBe("Feels like 8° in Denver");
});

it("reports a city whose forecast is missing", () => {
  expect(listCitiesWithoutForecast([getLayoverForecast(buildLayover(), {}, START_TIME)])).toEqual(["Denver"]);
});
