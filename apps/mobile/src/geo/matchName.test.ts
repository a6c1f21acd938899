import { createNameMatcher, createSearchKey, MATCH_RANKS } from "./matchName";

function getRank(query, name) {
  return createNameMatcher(query)(createSearchKey(name));
}

it.each([
  ["case", "DENVER", "Denver"],
  ["accents in the name", "sao paulo", "São Paulo"],
  ["accents in the query", "Bogotá", "Bogota"],
  ["strokes through letters", "lodz", "Łódź"],
  ["the okina", "ewa gentry", "‘Ewa Gentry"],
  ["punctuation", "coeur dalene", "Coeur d'Alene"],
  ["a missing space", "lajolla", "La Jolla"],
  ["extra spaces", " la  guardia ", "LaGuardia"],
  ["Saint for St.", "saint louis", "St. Louis"],
  ["St for Saint", "st denis", "Saint-Denis"],
  ["Ft for Fort", "ft. worth", "Fort Worth"],
])("ignores %s", (_, query, name) => {
  expect(getRank(query, name)).toBe(MATCH_RANKS.exact);
});

it("matches a partly typed Saint against St.", () => {
  expect(getRank("sai", "St. Louis")).toBe(MATCH_RANKS.prefix);
});

it("matches St as the start of another word", () => {
  expect(getRank("st", "Stamford")).toBe(MATCH_RANKS.prefix);
});

it("matches word prefixes in any order", () => {
  expect(getRank("airport denv", "Denver International Airport")).toBe(MATCH_RANKS.wordPrefixes);
});

it("matches three letters inside a word", () => {
  expect(getRank("woo", "Lakewood")).toBe(MATCH_RANKS.substring);
});

it("does not match two letters inside a word", () => {
  expect(getRank("wo", "Lakewood")).toBeUndefined();
});

it.each(["", "  ", ".*", "|"])("matches nothing for the query %j", (query) => {
  expect(getRank(query, "Denver")).toBeUndefined();
});
