import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { gradients, type GradientName } from "./tokens";

export function Gradient({ name, ...props }: ViewProps & { name: GradientName }): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      locations={[0, 0.7, 1]}
      start={{ x: 0.4, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      {...props}
    />
  );
}
