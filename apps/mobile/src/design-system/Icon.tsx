import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { Column } from "./layout";
import { radii, sizes, tones, type ColorName, type Tone } from "./tokens";
import { useColors } from "./useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "textSecondary" }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconBadge({ name, tone = "primary" }: { name: IconName; tone?: Tone }): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.capsule, backgroundColor }}
    >
      <Icon name={name} color={tones[tone].foreground} />
    </Column>
  );
}
