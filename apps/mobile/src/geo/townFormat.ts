import type { Coordinates } from "./distance";

export interface Town extends Coordinates {
  name: string;
  population: number;
  isNeighborhood: boolean;
}

/** The format of `assets/data/towns.json`: the result of `serializeTowns`, by grid cell key. */
export type TownTable = Record<string, string>;

/** Returns one line per town. Names are percent-encoded, because Hermes stores a non-ASCII string at twice the size. */
export function serializeTowns(towns: Town[]): string {
  return towns
    .map(({ name, lat, lon, population, isNeighborhood }) => {
      const asciiName = name.replace(/[^ -~]|[%|]/gu, encodeURIComponent);
      const fields = [asciiName, lat.toFixed(3), lon.toFixed(3), Math.round(population / 1000)];
      return (isNeighborhood ? [...fields, "n"] : fields).join("|");
    })
    .join("\n");
}

export function parseTowns(text: string): Town[] {
  return text.split("\n").map((line) => {
    const fields = line.split("|");
    return {
      name: decodeURIComponent(String(fields[0])),
      lat: Number(fields[1]),
      lon: Number(fields[2]),
      population: Number(fields[3]) * 1000,
      isNeighborhood: fields[4] === "n",
    };
  });
}
