import type { ReactElement } from "react";

import { Icon } from "../../design-system";
import { getConditionStyle, type Sky } from "./conditions";

export function WeatherIcon({
  sky,
  size = 24,
  isOnGradient,
}: {
  sky: Sky;
  size?: number;
  isOnGradient?: boolean;
}): ReactElement {
  const { icon, color } = getConditionStyle(sky);
  const gradientColor = color === "sun" ? "accent" : "onGradient";
  return <Icon name={icon} size={size} color={isOnGradient ? gradientColor : color} />;
}
