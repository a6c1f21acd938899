import { fireEvent, render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { PlaceMap } from "./PlaceMap";
import { RouteMap } from "./RouteMap";

// A factory that ran during the imports above would throw, because this constant is not yet initialized.
const mockLoadData = jest.fn(() => ({}));

jest.mock("../../../assets/data/towns.json", () => mockLoadData("towns"));
jest.mock("../../../assets/data/tiles/z9.json", () => mockLoadData("z9"));

const SHORTEST_LEGS = [{ from: "JFK", to: "LGA" }];

it("draws no tile of a route map before layout", () => {
  render(<RouteMap legs={SHORTEST_LEGS} layoverAirports={[]} height={150} />);

  expect(screen.UNSAFE_queryAllByType(Path)).toEqual([]);
});

it("evaluates no city data for a place map before layout", () => {
  render(<PlaceMap center={{ lat: 40, lon: -105 }} height={240} />);

  expect(mockLoadData).not.toHaveBeenCalled();
});

it("evaluates no city data for a route map at its maximum zoom", () => {
  render(<RouteMap legs={SHORTEST_LEGS} layoverAirports={[]} height={150} />);

  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 356 } } });

  expect(mockLoadData).not.toHaveBeenCalled();
});
