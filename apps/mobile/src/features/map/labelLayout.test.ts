import fc from "fast-check";

import { getAirportCity } from "../../geo/airports";
import { containsBox, createBox, intersectsBox } from "./geometry";
import { layOutPlaceLabels } from "./layOutPlaceLabels";
import { layOutStopLabels } from "./layOutStopLabels";
import { projectCoordinates } from "./mercator";

const BOUNDS = { left: 0, top: 0, right: 356, bottom: 240 };

function listOverlappingLabels(labels) {
  return labels.filter((label) => labels.some((other) => other !== label && intersectsBox(other.box, label.box)));
}

function listClippedLabels(labels) {
  return labels.filter(({ box }) => !containsBox(BOUNDS, box));
}

describe("layOutStopLabels", () => {
  const STOP = { code: "DEN", x: 100, y: 100 };

  function layOutStops(stops, overrides) {
    return layOutStopLabels({ stops, lines: [stops], bounds: BOUNDS, obstacles: [], ...overrides });
  }

  it.each([
    ["overlaps", listOverlappingLabels],
    ["clips", listClippedLabels],
  ])("never %s labels", (_, listViolations) => {
    const stop = fc.record({ code: fc.constantFrom("MEM", "LIH"), x: fc.nat(BOUNDS.right), y: fc.nat(BOUNDS.bottom) });

    fc.assert(
      fc.property(fc.array(stop, { minLength: 20, maxLength: 40 }), (stops) => {
        expect(listViolations(layOutStops(stops))).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it("labels both of two airports at the same position", () => {
    expect(layOutStops([STOP, { ...STOP, code: "APA" }])).toHaveLength(2);
  });

  it("puts the label below a stop whose line leaves upward", () => {
    const line = [STOP, { x: 100, y: 85 }, { x: 300, y: 200 }];

    const [{ box }] = layOutStops([STOP], { lines: [line] });

    expect(box.top).toBeGreaterThan(STOP.y);
  });

  it("omits a label that an obstacle leaves no room for", () => {
    expect(layOutStops([STOP], { obstacles: [createBox(STOP, 100)] })).toEqual([]);
  });
});

describe("layOutPlaceLabels", () => {
  function layOutPlaces(center, obstacles = []) {
    const camera = { ...projectCoordinates(center), zoom: 10 };
    return layOutPlaceLabels({ camera, width: BOUNDS.right, height: BOUNDS.bottom }, obstacles);
  }

  it("labels towns, neighborhoods and airports", () => {
    const kinds = layOutPlaces(getAirportCity("SYD")).map(({ place }) => place.kind);

    expect(new Set(kinds)).toEqual(new Set(["town", "neighborhood", "airport"]));
  });

  it("labels the largest city first", () => {
    expect(layOutPlaces(getAirportCity("CDG"))[0].text).toBe("Paris");
  });

  it("does not overlap labels in a dense city", () => {
    expect(listOverlappingLabels(layOutPlaces(getAirportCity("CDG")))).toEqual([]);
  });

  it("does not clip labels in a dense city", () => {
    expect(listClippedLabels(layOutPlaces(getAirportCity("CDG")))).toEqual([]);
  });

  it("omits a label under an obstacle", () => {
    const labels = layOutPlaces(getAirportCity("CDG"), [createBox({ x: 178, y: 120 }, 20)]);

    expect(labels.map(({ text }) => text)).not.toContain("Paris");
  });

  it("labels an airport across the date line", () => {
    expect(layOutPlaces({ lat: -16.7, lon: 179.99 }).map(({ text }) => text)).toContain("TVU");
  });
});
