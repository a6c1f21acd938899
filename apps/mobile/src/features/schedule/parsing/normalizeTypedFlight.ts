import { AIRLINES, formatShortAirlineName } from "../../profile/airlines";

const carriersByName = new Map(
  AIRLINES.flatMap(({ code, name }) =>
    [name, formatShortAirlineName(name), code].map((alias) => [alias.toUpperCase(), code] as const),
  ),
);

const TYPED_CARRIER_PATTERN = new RegExp(
  String.raw`\b(${[...carriersByName.keys()].join("|")})[ #-]{1,3}(?=\d{1,4}\b)`,
);

/** Rewrites the first flight of a listed airline as people type it: "DELTA 1234" and "DL-1234" give "DL 1234". */
export function normalizeTypedFlight(title: string): string {
  return title.replace(TYPED_CARRIER_PATTERN, (_match, name: string) => `${carriersByName.get(name)} `);
}
