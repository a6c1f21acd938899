import type { ReactElement } from "react";

import type { Coordinates } from "../../geo/distance";
import type { ZoomRange } from "./camera";
import { projectCoordinates } from "./mercator";
import { PlaceOverlay } from "./PlaceOverlay";
import { MIN_CITY_ZOOM } from "./tiles";
import { VectorMap } from "./VectorMap";

/** The source data is too coarse to show beyond zoom 11. */
const ZOOM_RANGE: ZoomRange = { min: MIN_CITY_ZOOM, max: 11 };
const HOME_ZOOM = 10;

interface PlaceMapProps {
  /** The map moves here whenever the value changes. */
  center: Coordinates;
  pin?: Coordinates;
  pinLabel?: string;
  /** At least 160, to fit the buttons. */
  height: number;
  onSelectPoint?: (point: Coordinates) => void;
}

export function PlaceMap({ center, pin, pinLabel, height, onSelectPoint }: PlaceMapProps): ReactElement {
  return (
    <VectorMap
      label={pin ? `Map with a pin at ${pinLabel || "the chosen spot"}` : "Map of the area"}
      height={height}
      zoomRange={ZOOM_RANGE}
      isInteractive
      getHomeCamera={() => ({ ...projectCoordinates(center), zoom: HOME_ZOOM })}
      renderOverlay={(viewport, obstacles) => (
        <PlaceOverlay pin={pin} pinLabel={pinLabel} viewport={viewport} obstacles={obstacles} />
      )}
      onSelectPoint={onSelectPoint}
    />
  );
}
