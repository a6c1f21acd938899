import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { spacing, useColors } from "../../design-system";
import { AIRPLANE_PATH } from "../../design-system/shapes";
import type { Coordinates } from "../../geo/distance";
import { convertToScreen, type Viewport } from "./camera";
import { createBox, getBoxCenter, type Box, type Point } from "./geometry";
import { estimateLabelSize } from "./labelSize";
import { AIRPORT_ICON_WIDTH, layOutPlaceLabels, type PlaceLabel } from "./layOutPlaceLabels";
import { MapLabel } from "./MapLabel";
import { projectNear } from "./mercator";

/** The tip is at the origin. */
const PIN_PATH = "M0 0 C-3 -7 -12 -13 -12 -22 A12 12 0 0 1 12 -22 C12 -13 3 -7 0 0 Z";
const PIN_SIZE = { width: 26, height: 36 };
const MAX_PIN_LABEL_LENGTH = 26;
const AIRPORT_ICON_RADIUS = 8;

interface PlaceOverlayProps {
  pin?: Coordinates;
  pinLabel?: string;
  viewport: Viewport;
  obstacles: Box[];
}

function truncateLabel(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_PIN_LABEL_LENGTH) return text;
  const keptCharacters = characters.slice(0, MAX_PIN_LABEL_LENGTH - 1);
  return `${keptCharacters.join("").trimEnd()}…`;
}

function getPinBox({ x, y }: Point): Box {
  return createBox({ x, y: y - PIN_SIZE.height / 2 }, PIN_SIZE.width, PIN_SIZE.height);
}

function getPinLabelBox({ x, y }: Point, text: string): Box {
  const { width, height } = estimateLabelSize(text, "captionStrong");
  return createBox({ x, y: y + spacing.xs + height / 2 }, width, height);
}

export function PlaceOverlay({ pin, pinLabel = "", viewport, obstacles }: PlaceOverlayProps): ReactElement {
  const pinPoint = pin && convertToScreen(viewport, projectNear(pin, viewport.camera.x));
  const pinText = truncateLabel(pinLabel);
  const pinBox = pinPoint && getPinBox(pinPoint);
  const pinLabelBox = pinPoint && pinText !== "" ? getPinLabelBox(pinPoint, pinText) : undefined;
  const occupiedBoxes = [...obstacles, pinBox, pinLabelBox].filter((box) => box !== undefined);

  return (
    <>
      {layOutPlaceLabels(viewport, occupiedBoxes).map((label) =>
        label.place.kind === "airport" ? (
          <AirportLabel key={label.place.id} {...label} />
        ) : (
          <TownLabel key={label.place.id} {...label} />
        ),
      )}
      {pinPoint && <Pin {...pinPoint} />}
      {pinLabelBox && <MapLabel text={pinText} box={pinLabelBox} variant="captionStrong" color="primary" />}
    </>
  );
}

function TownLabel({ text, box, variant }: PlaceLabel): ReactElement {
  return <MapLabel text={text} box={box} variant={variant} color={variant === "label" ? "textSecondary" : "text"} />;
}

function AirportLabel({ text, box, variant }: PlaceLabel): ReactElement {
  const colors = useColors();
  return (
    <>
      <G transform={`translate(${box.left + AIRPORT_ICON_RADIUS} ${getBoxCenter(box).y})`}>
        <Circle r={AIRPORT_ICON_RADIUS} fill={colors.primary} stroke={colors.surface} />
        <Path d={AIRPLANE_PATH} transform="rotate(-45) scale(0.3)" fill={colors.onPrimary} />
      </G>
      <MapLabel text={text} box={{ ...box, left: box.left + AIRPORT_ICON_WIDTH }} variant={variant} color="primary" />
    </>
  );
}

function Pin({ x, y }: Point): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={5} ry={2} fill={colors.gradientShade} />
      <Path d={PIN_PATH} fill={colors.primary} stroke={colors.surface} strokeWidth={1.5} strokeLinejoin="round" />
      <Circle cy={-22} r={4.5} fill={colors.onPrimary} />
    </G>
  );
}
