import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, type ColorName, type TextVariant } from "./tokens";
import { useColors } from "./useColors";

/** The largest variants would not fit a phone's width at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { clock: 1, figure: 1.2, display: 1.4, headline: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
