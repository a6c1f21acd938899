import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { useColors } from "../../design-system";
import type { Coordinates } from "../../geo/distance";
import { clampZoom, convertToWorld, getViewTransform, type Camera, type Viewport, type ZoomRange } from "./camera";
import { createMapGesture } from "./createMapGesture";
import type { Box, Size } from "./geometry";
import { getControlsBox, MapControls } from "./MapControls";
import { unprojectPoint } from "./mercator";
import { TileLayers } from "./TileLayers";
import { useMapCamera } from "./useMapCamera";

/** An interactive map draws this multiple of its size, so that a gesture reveals map rather than background. */
const INTERACTIVE_OVERSCAN_FACTOR = 2;

interface VectorMapProps {
  label: string;
  height: number;
  zoomRange: ZoomRange;
  isInteractive: boolean;
  getHomeCamera: (size: Size) => Camera;
  /** Returns SVG elements in screen coordinates. `obstacles` are the areas that the map's buttons cover. */
  renderOverlay: (viewport: Viewport, obstacles: Box[]) => ReactNode;
  onSelectPoint?: (point: Coordinates) => void;
}

/** Draws the bundled tiles and an overlay. Loads nothing until it has been laid out. */
export function VectorMap(props: VectorMapProps): ReactElement {
  const { label, height, isInteractive } = props;
  const backgroundColor = useColors().mapLand;
  const [width, setWidth] = useState(0);
  const MapContent = isInteractive ? InteractiveMap : StaticMap;

  return (
    <View
      // A hidden screen can report a width of 0, which must not discard the camera.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.container, { height, backgroundColor }]}
    >
      {width > 0 ? (
        <MapContent {...props} width={width} />
      ) : (
        <View accessible role="img" aria-label={label} style={styles.fill} />
      )}
    </View>
  );
}

function StaticMap({ label, width, height, getHomeCamera, renderOverlay }: VectorMapProps & Size): ReactElement {
  const viewport = { camera: getHomeCamera({ width, height }), width, height };
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <MapCanvas viewport={viewport} overscanFactor={1}>
        {renderOverlay(viewport, [])}
      </MapCanvas>
    </View>
  );
}

function InteractiveMap(props: VectorMapProps & Size): ReactElement {
  const { label, width, height, zoomRange, getHomeCamera, renderOverlay, onSelectPoint } = props;
  const homeCamera = getHomeCamera({ width, height });
  const { camera, liveCamera, isAtHome, moveCamera } = useMapCamera(homeCamera);
  const viewport = { camera, width, height };

  // The transform from `camera` to `liveCamera` is split at a fixed camera. React commits one part together with the
  // drawing, and the UI thread owns the other, so no frame shows a new drawing with an outdated transform.
  const [referenceCamera] = useState(camera);
  const drawingStyle = { transform: getViewTransform(camera, referenceCamera) };
  const liveStyle = useAnimatedStyle(() => ({ transform: getViewTransform(referenceCamera, liveCamera.get()) }));

  const gesture = createMapGesture({
    width,
    height,
    liveCamera,
    zoomRange,
    capturesVerticalDrag: onSelectPoint !== undefined || !isAtHome,
    onMoveEnd: (endCamera) => moveCamera(endCamera, "gesture"),
    onTap: (screenPoint, tapCamera) =>
      onSelectPoint?.(unprojectPoint(convertToWorld({ ...viewport, camera: tapCamera }, screenPoint))),
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, liveStyle]}>
            <View style={[styles.fill, drawingStyle]}>
              <MapCanvas viewport={viewport} overscanFactor={INTERACTIVE_OVERSCAN_FACTOR}>
                {renderOverlay(viewport, [getControlsBox(viewport, !isAtHome)])}
              </MapCanvas>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <MapControls
        zoom={camera.zoom}
        zoomRange={zoomRange}
        onZoom={(zoom) => moveCamera({ ...camera, zoom: clampZoom(zoom, zoomRange) }, "button")}
        onRecenter={isAtHome ? undefined : () => moveCamera(homeCamera, "home")}
      />
    </>
  );
}

interface MapCanvasProps {
  viewport: Viewport;
  overscanFactor: number;
  children: ReactNode;
}

function MapCanvas({ viewport, overscanFactor, children }: MapCanvasProps): ReactElement {
  const backgroundColor = useColors().mapWater;
  const width = viewport.width * overscanFactor;
  const height = viewport.height * overscanFactor;
  const left = (viewport.width - width) / 2;
  const top = (viewport.height - height) / 2;

  return (
    <View aria-hidden style={[styles.canvas, { left, top, width, height, backgroundColor }]}>
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${width} ${height}`}>
        <TileLayers
          {...viewport.camera}
          width={viewport.width}
          height={viewport.height}
          overscanFactor={overscanFactor}
        />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", overflow: "hidden" },
  fill: { flex: 1 },
  canvas: { position: "absolute", pointerEvents: "none" },
});
