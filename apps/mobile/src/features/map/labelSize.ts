import { typography } from "../../design-system/tokens";
import type { Size } from "./geometry";

export type LabelVariant = "label" | "captionStrong";

/** Returns the approximate advance width in Inter SemiBold, as a fraction of the font size. */
function estimateCharacterWidth(character: string): number {
  if (" .,'’Iijl".includes(character)) return 0.3;
  if ("frt-".includes(character)) return 0.42;
  if ("MWmw…".includes(character)) return 0.98;
  return character === character.toLowerCase() ? 0.61 : 0.73;
}

/** SVG text cannot be measured before it is drawn, so label placement uses this estimate. */
export function estimateLabelSize(text: string, variant: LabelVariant): Size {
  const { fontSize, lineHeight } = typography[variant];
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character) * fontSize;
  return { width, height: lineHeight };
}
