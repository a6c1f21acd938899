import { buildRoute, convertRouteToScreen, fitRouteCamera } from "./buildRoute";
import { containsBox, getBoundingBox } from "./geometry";
import { unprojectPoint } from "./mercator";

function buildRouteThrough(itinerary) {
  const codes = itinerary.split(" ");
  return buildRoute(codes.slice(1).map((to, index) => ({ from: codes[index], to })));
}

it("follows the great circle over Alaska from Atlanta to Tokyo", () => {
  const [line] = buildRouteThrough("ATL HND").lines;

  expect(Math.max(...line.map((point) => unprojectPoint(point).lat))).toBeGreaterThan(60);
});

it("crosses the date line the short way", () => {
  const { left, right } = getBoundingBox(buildRouteThrough("LAX SYD").lines[0]);

  expect((right - left) * 360).toBeCloseTo(90.4, 0);
});

it("has one stop for an airport that is visited twice", () => {
  expect(buildRouteThrough("ATL HND ATL").stops.map(({ code }) => code)).toEqual(["ATL", "HND"]);
});

it("has the first airport at both ends of a trip around the world", () => {
  expect(buildRouteThrough("ATL LHR HND ATL").stops.map(({ code }) => code)).toEqual(["ATL", "LHR", "HND", "ATL"]);
});

it("has an empty line for a leg with an unknown airport", () => {
  expect(buildRouteThrough("ATL ???").lines).toEqual([[]]);
});

it.each(["JFK BOS", "ATL ATL", "LAX SYD", "EWR SIN", "ATL LHR DXB SIN HND ATL"])(
  "fits %s clear of the insets",
  (itinerary) => {
    const route = buildRouteThrough(itinerary);
    const size = { width: 320, height: 250 };

    const camera = fitRouteCamera(route, size, { top: 90, right: 52 });

    const routeBox = getBoundingBox(convertRouteToScreen(route, { ...size, camera }).lines.flat());
    expect(containsBox({ left: 0, top: 90, right: 268, bottom: 250 }, routeBox)).toBe(true);
  },
);

it("shows the world for a route without legs", () => {
  expect(fitRouteCamera(buildRoute([]), { width: 320, height: 150 }, { top: 0, right: 0 }).zoom).toBeLessThan(1);
});
