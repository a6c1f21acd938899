import { AIRPORTS, CITIES, findAirport, type City } from "./airports";
import { createNameMatcher, createSearchKey, MATCH_RANKS, normalizeName, type SearchKey } from "./matchName";
import { US_STATE_NAMES } from "./usStateNames";

/** Ranks the exact name of a city without a large airport between prefix and word matches of cities with one. */
const SMALL_CITY_RANK_PENALTY = 1.5;

interface CityRecord {
  city: City;
  searchKey: SearchKey;
  largeAirportCount: number;
}

let cityRecords: CityRecord[] | undefined;

function createCityRecords(): CityRecord[] {
  const largeAirportCounts = new Map<string, number>();
  for (const { cityId, isLarge } of AIRPORTS) {
    if (isLarge) largeAirportCounts.set(cityId, (largeAirportCounts.get(cityId) ?? 0) + 1);
  }

  return CITIES.map((city) => ({
    city,
    searchKey: createSearchKey(city.name),
    largeAirportCount: largeAirportCounts.get(city.id) ?? 0,
  }));
}

function isInRegion({ region, country }: City, regionPrefix: string): boolean {
  const stateName = country === "US" ? US_STATE_NAMES[region] : undefined;
  return [region, country, stateName].some((name) => name?.toLowerCase().startsWith(regionPrefix));
}

/** Reads `normalizedQuery` as a name, and failing that as a name followed by a state or a country code. */
function createCityMatcher(normalizedQuery: string): (record: CityRecord) => number | undefined {
  const words = normalizedQuery.split(" ");
  const firstWord = words[0] ?? "";
  const interpretations = words.map((_, regionWordCount) => ({
    matchName: createNameMatcher(words.slice(0, words.length - regionWordCount).join(" ")),
    regionPrefix: words.slice(words.length - regionWordCount).join(" "),
  }));

  return ({ city, searchKey }) => {
    if (!searchKey.compact.includes(firstWord)) return undefined;

    for (const { matchName, regionPrefix } of interpretations) {
      const rank = matchName(searchKey);
      if (rank !== undefined && (regionPrefix === "" || isInRegion(city, regionPrefix))) return rank;
    }
    return undefined;
  };
}

/**
 * Finds cities by name, by name and region ("Portland, OR") or by airport code.
 * The city of a matching airport code comes first, then cities with large airports.
 */
export function searchCities(query: string, limit: number): City[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === "") return [];

  const matchCity = createCityMatcher(normalizedQuery);
  const airportCityId = findAirport(normalizedQuery.toUpperCase())?.cityId;
  const matches: { record: CityRecord; rank: number }[] = [];

  cityRecords ??= createCityRecords();
  for (const record of cityRecords) {
    const nameRank = matchCity(record);
    if (record.city.id === airportCityId) {
      matches.push({ record, rank: MATCH_RANKS.code });
    } else if (nameRank !== undefined) {
      matches.push({ record, rank: nameRank + (record.largeAirportCount > 0 ? 0 : SMALL_CITY_RANK_PENALTY) });
    }
  }

  return matches
    .sort((a, b) => a.rank - b.rank || b.record.largeAirportCount - a.record.largeAirportCount)
    .slice(0, limit)
    .map(({ record }) => record.city);
}
