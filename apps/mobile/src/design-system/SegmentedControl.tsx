import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./layout";
import { Text } from "./Text";
import { radii, shadows, sizes, spacing } from "./tokens";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surfaceSelected, boxShadow: shadows.card };

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="bodyStrong" align="center" color={isSelected ? "text" : "textSecondary"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radii.capsule },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
});
