import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColors } from "../../design-system";
import { AIRPLANE_PATH } from "../../design-system/shapes";
import { convertRouteToScreen, type Route } from "./buildRoute";
import type { Viewport } from "./camera";
import { getFlightProgress, type FlightPosition } from "./flightProgress";
import { createBox, type Box, type Point } from "./geometry";
import { layOutStopLabels } from "./layOutStopLabels";
import { MapLabel } from "./MapLabel";

const AIRPLANE_SIZE = 22;
const AIRPLANE_PATH_LENGTH = 36;
const REMAINING_ROUTE_OPACITY = 0.4;

interface RouteOverlayProps {
  route: Route;
  layoverAirports: string[];
  flightPosition?: FlightPosition;
  viewport: Viewport;
  topInset: number;
  obstacles: Box[];
}

export function RouteOverlay(props: RouteOverlayProps): ReactElement {
  const { route, layoverAirports, flightPosition, viewport, topInset, obstacles } = props;
  const colors = useColors();
  const { lines, stops } = convertRouteToScreen(route, viewport);
  const layoverStops = stops.filter(({ code }) => layoverAirports.includes(code));
  const otherStops = stops.filter(({ code }) => !layoverAirports.includes(code));
  const progress = flightPosition && getFlightProgress(lines, flightPosition);
  const labels = layOutStopLabels({
    stops: [...layoverStops, ...otherStops],
    lines,
    bounds: { left: 0, top: topInset, right: viewport.width, bottom: viewport.height },
    obstacles: progress ? [...obstacles, createBox(progress.point, AIRPLANE_SIZE)] : obstacles,
  });

  return (
    <>
      <RouteLines lines={lines} opacity={progress ? REMAINING_ROUTE_OPACITY : 1} />
      {progress && <RouteLines lines={progress.flownLines} opacity={1} />}
      <G stroke={colors.surface} strokeWidth={1.5}>
        {otherStops.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4.25} fill={colors.primary} />
        ))}
        {layoverStops.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={6.25} fill={colors.sun} />
        ))}
      </G>
      {labels.map(({ code, box }, index) => (
        <MapLabel key={index} text={code} box={box} variant="label" color="text" />
      ))}
      {progress && <Airplane point={progress.point} angleDegrees={progress.angleDegrees} />}
    </>
  );
}

function RouteLines({ lines, opacity }: { lines: Point[][]; opacity: number }): ReactElement {
  const path = lines
    .flatMap((line) => line.map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(2)} ${y.toFixed(2)}`))
    .join("");
  return (
    <Path
      d={path}
      fill="none"
      stroke={useColors().primary}
      strokeOpacity={opacity}
      strokeWidth={2.25}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Airplane({ point, angleDegrees }: { point: Point; angleDegrees: number }): ReactElement {
  const colors = useColors();
  const scale = AIRPLANE_SIZE / AIRPLANE_PATH_LENGTH;
  return (
    <G transform={`translate(${point.x} ${point.y}) rotate(${angleDegrees}) scale(${scale})`}>
      <Path d={AIRPLANE_PATH} fill="none" stroke={colors.surface} strokeWidth={5} strokeLinejoin="round" />
      <Path d={AIRPLANE_PATH} fill={colors.text} />
    </G>
  );
}
