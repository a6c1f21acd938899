import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Circle, Path, Text as SvgText } from "react-native-svg";

import { AIRPLANE_PATH } from "../../design-system/shapes";
import { lightColors } from "../../design-system/tokens";
import { getAirportCity } from "../../geo/airports";
import { PlaceMap } from "./PlaceMap";
import { RouteMap } from "./RouteMap";

const WIDTH = 356;
const HEIGHT = 240;

function renderMap(element) {
  render(element);
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: WIDTH, height: HEIGHT } } });
}

function listLabels() {
  return [...new Set(screen.UNSAFE_queryAllByType(SvgText).map(({ props }) => props.children))];
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe("RouteMap", () => {
  const LEGS = [
    { from: "ATL", to: "DEN" },
    { from: "DEN", to: "SFO" },
  ];

  function renderRouteMap(props) {
    renderMap(<RouteMap legs={LEGS} layoverAirports={["DEN"]} height={HEIGHT} {...props} />);
  }

  it("describes the route to a screen reader", () => {
    renderRouteMap();

    expect(screen.getByRole("img", { name: "Route map. ATL to DEN to SFO" })).toBeOnTheScreen();
  });

  it("labels every airport", () => {
    renderRouteMap();

    expect(listLabels().sort()).toEqual(["ATL", "DEN", "SFO"]);
  });

  it("marks only layovers in amber", () => {
    renderRouteMap();

    expect(screen.UNSAFE_getAllByType(Circle).filter(({ props }) => props.fill === lightColors.sun)).toHaveLength(1);
  });

  it("draws an airplane during a flight", () => {
    renderRouteMap({ flightPosition: { legIndex: 1, fraction: 0.5 } });

    expect(screen.UNSAFE_getAllByType(Path).some(({ props }) => props.d === AIRPLANE_PATH)).toBe(true);
  });

  it("has no control unless it is interactive", () => {
    renderRouteMap();

    expect(screen.queryByRole("button")).toBeNull();
  });

  it("leaves vertical drags to the scroll view", () => {
    renderRouteMap({ isInteractive: true });

    expect(getByGestureTestId("map-pan").config.activeOffsetYEnd).toBeUndefined();
  });
});

describe("PlaceMap", () => {
  const DENVER = getAirportCity("DEN");

  function renderPlaceMap(props) {
    renderMap(<PlaceMap center={DENVER} height={HEIGHT} {...props} />);
  }

  it("describes its pin to a screen reader", () => {
    renderPlaceMap({ pin: DENVER, pinLabel: "Downtown" });

    expect(screen.getByRole("img", { name: "Map with a pin at Downtown" })).toBeOnTheScreen();
  });

  it("truncates a long pin label", () => {
    renderPlaceMap({ pin: DENVER, pinLabel: "Rocky Mountain Metropolitan Airport" });

    expect(listLabels()).toContain("Rocky Mountain Metropolit…");
  });

  it("reports the coordinates of a tap", async () => {
    const onSelectPoint = jest.fn();
    renderPlaceMap({ onSelectPoint });

    // At zoom 10, 73 points span 0.1° of longitude.
    await fireGesture("map-tap", [{ x: WIDTH / 2 + 73, y: HEIGHT / 2 }]);

    expect(onSelectPoint).toHaveBeenCalledWith({
      lat: expect.closeTo(DENVER.lat),
      lon: expect.closeTo(DENVER.lon + 0.1),
    });
  });

  it("labels the area that a drag reveals", async () => {
    renderPlaceMap();
    const translation = { translationX: -230, translationY: 115 };

    await fireGesture("map-pan", [{ state: State.ACTIVE }, { state: State.ACTIVE, ...translation }]);

    expect(listLabels()).toContain("DEN");
  });

  it("limits a pinch to the maximum zoom", async () => {
    renderPlaceMap();
    pressButton("Zoom in");
    const expectedLabels = listLabels();
    screen.unmount();
    renderPlaceMap();

    await fireGesture("map-pinch", [
      { state: State.ACTIVE },
      { state: State.ACTIVE, scale: 16, focalX: WIDTH / 2, focalY: HEIGHT / 2 },
    ]);

    expect(listLabels()).toEqual(expectedLabels);
  });

  it("disables Zoom in at the maximum zoom", () => {
    renderPlaceMap();

    pressButton("Zoom in");

    expect(screen.getByRole("button", { name: "Zoom in" })).toBeDisabled();
  });

  it("returns to the first view on Recenter", () => {
    renderPlaceMap();
    const expectedLabels = listLabels();
    pressButton("Zoom out");

    pressButton("Recenter map");

    expect(listLabels()).toEqual(expectedLabels);
  });

  it("moves when `center` changes", () => {
    renderPlaceMap();

    screen.rerender(<PlaceMap center={getAirportCity("CDG")} height={HEIGHT} />);

    expect(listLabels()).toContain("Paris");
  });

  it("keeps the user's zoom when `center` changes", () => {
    renderPlaceMap();
    pressButton("Zoom in");

    screen.rerender(<PlaceMap center={getAirportCity("CDG")} height={HEIGHT} />);

    expect(screen.getByRole("button", { name: "Zoom in" })).toBeDisabled();
  });
});
