import { getAirportCity } from "./airports";
import { searchCities } from "./searchCities";

it.each([
  ["portland me", "PWM"],
  ["Portland, OR", "PDX"],
  ["portland maine", "PWM"],
  ["charleston west virginia", "CRW"],
  ["san jose cr", "SJO"],
])("narrows %j to one city by its region", (query, expectedAirport) => {
  expect(searchCities(query, 5)).toEqual([getAirportCity(expectedAirport)]);
});

it("lists every city that shares a name", () => {
  expect(searchCities("portland", 5)).toEqual(expect.arrayContaining([getAirportCity("PDX"), getAirportCity("PWM")]));
});

it.each(["lga", "KJFK", "CHA"])("ranks the airport's city first for the code %s", (code) => {
  expect(searchCities(code, 1)).toEqual([getAirportCity(code.toUpperCase())]);
});

it("lists a city once when both its name and its code match", () => {
  expect(searchCities("den", 20).filter(({ name }) => name === "Denver")).toHaveLength(1);
});

it("ranks a city with a large airport before its namesakes", () => {
  expect(searchCities("paris", 2)).toEqual([getAirportCity("CDG"), getAirportCity("PRX")]);
});

it("reads Saint as St.", () => {
  expect(searchCities("saint louis mo", 1)).toEqual([getAirportCity("STL")]);
});

it("returns at most `limit` cities", () => {
  expect(searchCities("s", 4)).toHaveLength(4);
});

it.each(["", " , ", "zzzzz"])("returns nothing for %j", (query) => {
  expect(searchCities(query, 5)).toEqual([]);
});
