import type { ReactElement } from "react";
import { Text as SvgText } from "react-native-svg";

import { typography, useColors, type ColorName } from "../../design-system";
import { getBoxCenter, type Box } from "./geometry";
import type { LabelVariant } from "./labelSize";

/** The height of Inter's capitals, as a fraction of the font size. */
const CAP_HEIGHT = 0.73;
const HALO_STROKE_WIDTH = 3;

interface MapLabelProps {
  text: string;
  box: Box;
  variant: LabelVariant;
  color: ColorName;
}

/** Centers `text` in `box`, over a halo that separates it from the lines beneath. */
export function MapLabel({ text, box, variant, color }: MapLabelProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = typography[variant];
  const { x, y } = getBoxCenter(box);
  const textProps = { x, y: y + (fontSize * CAP_HEIGHT) / 2, fontFamily, fontSize, textAnchor: "middle" } as const;

  return (
    <>
      <SvgText
        {...textProps}
        fill="none"
        stroke={colors.mapLand}
        strokeWidth={HALO_STROKE_WIDTH}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fill={colors[color]}>
        {text}
      </SvgText>
    </>
  );
}
