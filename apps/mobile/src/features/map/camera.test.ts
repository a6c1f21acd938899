import { convertToScreen, convertToWorld, fitCamera, getViewTransform, panCamera, zoomCamera } from "./camera";
import { createBox } from "./geometry";

const SIZE = { width: 400, height: 200 };
const CAMERA = { x: 0.25, y: 0.375, zoom: 4 };

it("moves the map with a drag", () => {
  const camera = panCamera(CAMERA, { x: 30, y: -20 });

  expect(convertToScreen({ ...SIZE, camera }, CAMERA)).toEqual({ x: 230, y: 80 });
});

it("stops a drag at the north edge of the world", () => {
  expect(panCamera(CAMERA, { x: 0, y: 10_000 }).y).toBe(0);
});

it("keeps the focal point stationary during a zoom", () => {
  const focalPoint = convertToWorld({ ...SIZE, camera: CAMERA }, { x: 300, y: 50 });

  const camera = zoomCamera(CAMERA, 6, { x: 100, y: -50 });

  expect(convertToScreen({ ...SIZE, camera }, focalPoint)).toEqual({ x: 300, y: 50 });
});

it("transforms a drawing to where the target camera would draw it", () => {
  const target = panCamera({ ...CAMERA, zoom: 5 }, { x: 30, y: -20 });

  expect(getViewTransform(CAMERA, target)).toEqual([{ translateX: 30 }, { translateY: -20 }, { scale: 2 }]);
});

it("fits a single point at the maximum zoom", () => {
  const camera = fitCamera(createBox(CAMERA, 0), createBox({ x: 200, y: 100 }, 100), SIZE, { min: 0, max: 7 });

  expect(camera).toEqual({ ...CAMERA, zoom: 7 });
});
