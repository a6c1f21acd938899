import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";
import { radii, sizes, spacing, tones, type ColorName, type Tone } from "./tokens";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
  numberOfLines?: number;
}

export function Chip({ label, tone = "neutral", icon, iconColor, numberOfLines }: ChipProps): ReactElement {
  const { background, foreground } = tones[tone];
  return (
    <Row style={[styles.chip, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={15} color={iconColor ?? foreground} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Row>
  );
}

export function ChipButton({ onPress, ...props }: ChipProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      <Chip {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    flexShrink: 1,
    maxWidth: "100%",
    minHeight: 30,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});
