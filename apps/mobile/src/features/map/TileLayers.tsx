import { memo, type ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { convertToScreen, getWorldSize, type Camera } from "./camera";
import type { Size } from "./geometry";
import { TILE_EXTENT, type LayerName } from "./tileFormat";
import { loadTileGroups, MIN_CITY_ZOOM, type TileGroup } from "./tiles";
import { useColors, type ColorName } from "../../design-system";

const COASTLINE_WIDTH = 1.4;

/** A layer with a `strokeWidth`, in layout points, is stroked. Any other is filled. */
interface LayerStyle {
  name: LayerName;
  color: ColorName;
  strokeWidth?: number;
}

const REGION_STYLES: LayerStyle[] = [
  { name: "land", color: "mapLand" },
  { name: "stateBoundaries", color: "mapBoundary", strokeWidth: 0.6 },
  { name: "countryBoundaries", color: "mapBoundary", strokeWidth: 1 },
  { name: "lakes", color: "mapWater" },
];

const CITY_STYLES: LayerStyle[] = [
  { name: "land", color: "mapLand" },
  { name: "urbanAreas", color: "mapUrbanArea" },
  { name: "stateBoundaries", color: "mapBoundary", strokeWidth: 1 },
  { name: "countryBoundaries", color: "mapBoundary", strokeWidth: 1.5 },
  { name: "lakes", color: "mapWater" },
  { name: "rivers", color: "mapWater", strokeWidth: 3 },
  { name: "roads", color: "mapRoad", strokeWidth: 1.4 },
  { name: "highways", color: "mapBoundary", strokeWidth: 4 },
  { name: "highways", color: "mapRoad", strokeWidth: 2.6 },
];

/** Numbers only, so that `memo` skips every render in which the map has not moved. */
interface TileLayersProps extends Camera, Size {
  /** The size of the drawn area, as a multiple of the viewport's size. */
  overscanFactor: number;
}

export const TileLayers = memo(function TileLayers(props: TileLayersProps): ReactElement[] {
  const colors = useColors();
  const { width, height, overscanFactor, ...camera } = props;
  const isCityScale = camera.zoom >= MIN_CITY_ZOOM;
  const layerStyles = isCityScale ? CITY_STYLES : REGION_STYLES;
  const groups = loadTileGroups({ camera, width: width * overscanFactor, height: height * overscanFactor });
  // Over fallback tiles, no land would cover the cut lines that `Coastline` erases.
  const hasCoastline = !isCityScale && groups.length === 1;

  return groups.map((group) => {
    const { zoom, origin, coveragePath, layerPaths } = group;
    const { x, y } = convertToScreen({ camera, width, height }, origin);
    const scale = getWorldSize(camera.zoom - zoom) / TILE_EXTENT;
    return (
      <G key={zoom} transform={`translate(${x} ${y}) scale(${scale})`} strokeLinejoin="round" strokeLinecap="round">
        <Path d={coveragePath} fill={colors.mapWater} />
        {hasCoastline && <Coastline group={group} strokeWidth={COASTLINE_WIDTH / scale} />}
        {layerStyles.map(({ name, color, strokeWidth }, index) => {
          const paint = strokeWidth
            ? { fill: "none", stroke: colors[color], strokeWidth: strokeWidth / scale }
            : { fill: colors[color] };
          return name in layerPaths && <Path key={index} d={layerPaths[name]} {...paint} />;
        })}
      </G>
    );
  });
});

/** Strokes the land's outline, then erases the cut lines, where that outline crosses bays. Goes beneath the land. */
function Coastline({ group, strokeWidth }: { group: TileGroup; strokeWidth: number }): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path d={group.layerPaths.land ?? ""} fill="none" stroke={colors.mapBoundary} strokeWidth={strokeWidth} />
      <Path d={group.cutPath} fill="none" stroke={colors.mapWater} strokeWidth={2 * strokeWidth} />
    </>
  );
}
