import { projectCoordinates, projectNear, unprojectPoint } from "./mercator";

const SYDNEY = { lat: -33.87, lon: 151.21 };

it.each([0.5, -1, 2])("restores coordinates projected near x = %d", (referenceX) => {
  expect(unprojectPoint(projectNear(SYDNEY, referenceX))).toEqual({
    lat: expect.closeTo(SYDNEY.lat),
    lon: expect.closeTo(SYDNEY.lon),
  });
});

it("projects the north pole onto the top edge", () => {
  expect(projectCoordinates({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
});
