import { useEffect, useState } from "react";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { durationsMs } from "../../design-system/tokens";
import type { Camera } from "./camera";

interface CameraState {
  homeCamera: Camera;
  camera: Camera;
  /** What last moved the camera. */
  source: "home" | "button" | "gesture";
}

interface MapCamera {
  /** The camera that the map is drawn for. */
  camera: Camera;
  /** The camera that the user sees. Differs from `camera` during a gesture or an animation. */
  liveCamera: SharedValue<Camera>;
  isAtHome: boolean;
  moveCamera: (camera: Camera, source: CameraState["source"]) => void;
}

function isSameCamera(first: Camera, second: Camera): boolean {
  return first.x === second.x && first.y === second.y && first.zoom === second.zoom;
}

/** Starts at `homeCamera`, and moves there whenever it changes. The user's zoom is kept if only its center changes. */
export function useMapCamera(homeCamera: Camera): MapCamera {
  const [state, setState] = useState<CameraState>({ homeCamera, camera: homeCamera, source: "home" });
  const { camera, source } = state;
  const liveCamera = useSharedValue(camera);

  if (!isSameCamera(state.homeCamera, homeCamera)) {
    const { zoom } = state.homeCamera.zoom === homeCamera.zoom ? camera : homeCamera;
    setState({ homeCamera, camera: { ...homeCamera, zoom }, source: "home" });
  }

  useEffect(() => {
    // A gesture has already moved `liveCamera`, and the next gesture may be moving it further.
    if (source !== "gesture") liveCamera.set(withTiming(camera, { duration: durationsMs.transition }));
  }, [camera, source, liveCamera]);

  return {
    camera,
    liveCamera,
    isAtHome: source === "home",
    moveCamera: (nextCamera, nextSource) => setState({ homeCamera, camera: nextCamera, source: nextSource }),
  };
}
