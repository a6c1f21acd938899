import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing, type ColorName, type SpacingName } from "./tokens";
import { useColors } from "./useColors";

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: FlexProps): ReactElement {
  const flexStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = "center", wrap, style, ...props }: FlexProps & { wrap?: boolean }): ReactElement {
  return (
    <Column align={align} style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]} {...props} />
  );
}

export function Divider({ color = "divider" }: { color?: ColorName }): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors()[color] }} />;
}
