import fc from "fast-check";

import { getDistanceKm } from "./distance";
import { groupByCell, listCellKeys } from "./grid";

it("covers every position within the radius", () => {
  const createDegrees = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  const centers = fc.record({ lat: createDegrees(88), lon: createDegrees(180) });

  fc.assert(
    fc.property(centers, createDegrees(2), createDegrees(5), (center, latOffset, lonOffset) => {
      const position = { lat: center.lat + latOffset, lon: center.lon + lonOffset };
      const [expectedCellKey] = groupByCell([position]).keys();

      expect(listCellKeys(center, getDistanceKm(center, position))).toContain(expectedCellKey);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("lists each cell once around a pole", () => {
  const cellKeys = listCellKeys({ lat: 90, lon: 0 }, 150);

  expect(new Set(cellKeys).size).toBe(cellKeys.length);
});
