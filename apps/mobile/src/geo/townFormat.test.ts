import { parseTowns, serializeTowns } from "./townFormat";

const TOWNS = [
  { name: "Chōfu", lat: 35.659, lon: 139.548, population: 242_000, isNeighborhood: false },
  { name: "100% | Centro", lat: -23.5, lon: -46.6, population: 0, isNeighborhood: true },
];

it("parses what it serializes", () => {
  expect(parseTowns(serializeTowns(TOWNS))).toEqual(TOWNS);
});

it("serializes to ASCII", () => {
  expect(serializeTowns(TOWNS)).toMatch(/^[ -~\n]+$/);
});
