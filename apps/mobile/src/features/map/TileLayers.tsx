import { memo, type ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { useColors, type ColorName } from "../../design-system";
import { convertToScreen, getWorldSize, type Camera, type Viewport } from "./camera";
import type { Size } from "./geometry";
import { TILE_EXTENT, type LayerName } from "./tileFormat";
import { loadTileGroups, MIN_CITY_ZOOM, type TileGroup } from "./tiles";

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

export const TileLayers = memo(function TileLayers(props: TileLayersProps): ReactElement {
  const colors = useColors();
  const { width, height, overscanFactor, ...camera } = props;
  const viewport = { camera, width, height };
  const drawnSize = { width: width * overscanFactor, height: height * overscanFactor };
  const groups = loadTileGroups({ camera, ...drawnSize });
  const southEdgeY = convertToScreen(viewport, { x: camera.x, y: 1 }).y;

  return (
    <>
      {groups.map((group) => (
        <TileGroupLayers key={group.zoom} group={group} viewport={viewport} hasFallback={groups.length > 1} />
      ))}
      {/* Antarctica continues past the south edge of the projection. */}
      {southEdgeY < drawnSize.height && (
        <Rect x={(width - drawnSize.width) / 2} y={southEdgeY - 1} {...drawnSize} fill={colors.mapLand} />
      )}
    </>
  );
});

interface TileGroupLayersProps {
  group: TileGroup;
  viewport: Viewport;
  hasFallback: boolean;
}

function TileGroupLayers({ group, viewport, hasFallback }: TileGroupLayersProps): ReactElement {
  const colors = useColors();
  const { x, y } = convertToScreen(viewport, group.origin);
  const scale = getWorldSize(viewport.camera.zoom - group.zoom) / TILE_EXTENT;
  const isCityScale = viewport.camera.zoom >= MIN_CITY_ZOOM;
  // Over fallback tiles, no land would cover the cut lines that `Coastline` erases.
  const hasCoastline = !isCityScale && !hasFallback;

  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeLinejoin="round" strokeLinecap="round">
      <Path d={group.coveragePath} fill={colors.mapWater} />
      {hasCoastline && <Coastline group={group} strokeWidth={COASTLINE_WIDTH / scale} />}
      {(isCityScale ? CITY_STYLES : REGION_STYLES).map(({ name, color, strokeWidth }, index) => {
        const paint = strokeWidth
          ? { fill: "none", stroke: colors[color], strokeWidth: strokeWidth / scale }
          : { fill: colors[color] };
        return name in group.layerPaths && <Path key={index} d={group.layerPaths[name]} {...paint} />;
      })}
    </G>
  );
}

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
