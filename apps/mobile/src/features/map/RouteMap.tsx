import { useMemo, type ReactElement } from "react";

import { listRouteCodes } from "../../geo/listRouteCodes";
import { buildRoute, fitRouteCamera, ROUTE_ZOOM_RANGE, type RouteLeg } from "./buildRoute";
import type { FlightPosition } from "./flightProgress";
import { CONTROLS_WIDTH } from "./MapControls";
import { RouteOverlay } from "./RouteOverlay";
import { VectorMap } from "./VectorMap";

interface RouteMapProps {
  legs: RouteLeg[];
  layoverAirports: string[];
  height: number;
  /** The height at the top that other content covers. The route is fitted below it. */
  topInset?: number;
  flightPosition?: FlightPosition;
  /** Adds pan, pinch and zoom buttons. Leave it off inside a button. */
  isInteractive?: boolean;
}

function describeRoute(legs: RouteLeg[], flightPosition?: FlightPosition): string {
  const currentLeg = flightPosition && legs[flightPosition.legIndex];
  const sentences = [
    "Route map",
    listRouteCodes(legs).join(" to "),
    currentLeg && `Now between ${currentLeg.from} and ${currentLeg.to}`,
  ];
  return sentences.filter(Boolean).join(". ");
}

export function RouteMap({
  legs,
  layoverAirports,
  height,
  topInset = 0,
  flightPosition,
  isInteractive = false,
}: RouteMapProps): ReactElement {
  const route = useMemo(() => buildRoute(legs), [legs]);
  const insets = { top: topInset, right: isInteractive ? CONTROLS_WIDTH : 0 };

  return (
    <VectorMap
      label={describeRoute(legs, flightPosition)}
      height={height}
      zoomRange={ROUTE_ZOOM_RANGE}
      isInteractive={isInteractive}
      getHomeCamera={(size) => fitRouteCamera(route, size, insets)}
      renderOverlay={(viewport, obstacles) => (
        <RouteOverlay
          route={route}
          layoverAirports={layoverAirports}
          flightPosition={flightPosition}
          viewport={viewport}
          topInset={topInset}
          obstacles={obstacles}
        />
      )}
    />
  );
}
