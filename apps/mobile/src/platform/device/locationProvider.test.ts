import * as Location from "expo-location";

import { locationProvider } from "./locationProvider";

jest.mock("expo-location", () => ({ Accuracy: { Balanced: 3 }, getCurrentPositionAsync: jest.fn() }));
jest.useFakeTimers();

it("returns the position's coordinates", async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 39.7, longitude: -105 } });

  expect(await locationProvider.getPosition()).toEqual({ lat: 39.7, lon: -105 });
});

it("rejects when the phone finds no position", async () => {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  const position = locationProvider.getPosition();

  jest.runAllTimers();

  await expect(position).rejects.toThrow("Timed out");
});
