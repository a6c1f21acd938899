import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampZoom, panCamera, zoomCamera, type Camera, type ZoomRange } from "./camera";
import type { Point, Size } from "./geometry";

/** Less than the distance at which a scroll view starts to scroll: 8 points on Android and 10 on iOS. */
const PAN_ACTIVATION_DISTANCE = 6;
/** The strip at the left edge that is left to the swipe-back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface MapGestureOptions extends Size {
  liveCamera: SharedValue<Camera>;
  zoomRange: ZoomRange;
  /** If false, a drag that starts vertically is left to the enclosing scroll view. */
  capturesVerticalDrag: boolean;
  onMoveEnd: (camera: Camera) => void;
  onTap: (screenPoint: Point, camera: Camera) => void;
}

/** Pan and pinch write `liveCamera` on the UI thread. The callbacks run on the JavaScript thread. */
export function createMapGesture(options: MapGestureOptions): ComposedGesture {
  const { width, height, liveCamera, zoomRange, capturesVerticalDrag, onMoveEnd, onTap } = options;

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .averageTouches(true)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onChange(({ changeX, changeY }) => liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY })))
    .onEnd(() => scheduleOnRN(onMoveEnd, liveCamera.get()));
  if (capturesVerticalDrag) pan.activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]);

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      const camera = liveCamera.get();
      const zoom = clampZoom(camera.zoom + Math.log2(scaleChange), zoomRange);
      liveCamera.set(zoomCamera(camera, zoom, { x: focalX - width / 2, y: focalY - height / 2 }));
    })
    .onEnd(() => scheduleOnRN(onMoveEnd, liveCamera.get()));

  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .onEnd(({ x, y }, isRecognized) => {
      if (isRecognized) scheduleOnRN(onTap, { x, y }, liveCamera.get());
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
