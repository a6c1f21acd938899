import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, sizes, spacing } from "../../design-system";
import type { ZoomRange } from "./camera";
import type { Box, Size } from "./geometry";

/** The width that the buttons and their margin take from the map's right edge. */
export const CONTROLS_WIDTH = sizes.touchTarget + spacing.sm;

const BUTTON_PITCH = sizes.touchTarget + spacing.xs;

interface MapControlsProps {
  zoom: number;
  zoomRange: ZoomRange;
  onZoom: (zoom: number) => void;
  /** Omit to hide the recenter button. */
  onRecenter?: () => void;
}

export function getControlsBox({ width, height }: Size, hasRecenterButton: boolean): Box {
  const buttonCount = hasRecenterButton ? 3 : 2;
  return {
    left: width - CONTROLS_WIDTH,
    top: height - spacing.sm - buttonCount * BUTTON_PITCH,
    right: width,
    bottom: height,
  };
}

export function MapControls({ zoom, zoomRange, onZoom, onRecenter }: MapControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      {onRecenter && <IconButton label="Recenter map" icon="scan-outline" variant="raised" onPress={onRecenter} />}
      <IconButton
        label="Zoom in"
        icon="add"
        variant="raised"
        isDisabled={zoom >= zoomRange.max}
        onPress={() => onZoom(zoom + 1)}
      />
      <IconButton
        label="Zoom out"
        icon="remove"
        variant="raised"
        isDisabled={zoom <= zoomRange.min}
        onPress={() => onZoom(zoom - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", right: spacing.sm, bottom: spacing.sm, gap: spacing.xs },
});
