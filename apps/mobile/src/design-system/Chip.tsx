import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";
import { radii, spacing, tones, type ColorName, type Tone } from "./tokens";
import { useColors } from "./useColors";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
}

export function Chip({ label, tone = "neutral", icon, iconColor }: ChipProps): ReactElement {
  const { background, foreground } = tones[tone];
  return (
    <Row style={[styles.chip, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={15} color={iconColor ?? foreground} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: 30,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});
