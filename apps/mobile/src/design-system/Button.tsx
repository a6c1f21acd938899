import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { radii, shadows, sizes, spacing, tones, type ColorName, type ColorPair, type TextVariant } from "./tokens";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

const BUTTON_VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: tones.primary,
  neutral: tones.neutral,
  destructive: { background: "error", foreground: "onError" },
  accent: { background: "accent", foreground: "onAccent" },
  onGradient: tones.onGradient,
  raised: { background: "surface", foreground: "text" },
  plain: { background: "transparent", foreground: "primary" },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label and handler of a button that another component draws. */
export interface Action {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function getButtonColors(variant: keyof typeof BUTTON_VARIANTS, isDisabled: boolean): ColorPair {
  if (!isDisabled) return BUTTON_VARIANTS[variant];
  return variant === "accent" ? tones.onGradient : tones.muted;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = "plain",
  isDisabled = false,
}: Omit<ButtonProps, "isLoading" | "style"> & { icon: IconName }): ReactElement {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        { backgroundColor: colors[background] },
        variant === "raised" && { ...styles.raised, borderColor: colors.divider },
      ]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = "primary",
  variant = "bodyStrong",
}: Action & { color?: ColorName; variant?: TextVariant }): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.textButton}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.capsule,
  },
  raised: { boxShadow: shadows.card, borderWidth: 1 },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
});
