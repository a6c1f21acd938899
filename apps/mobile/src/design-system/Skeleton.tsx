import { useEffect, type ReactElement } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Card } from "./Card";
import { Column } from "./layout";
import { radii, spacing } from "./tokens";
import { useColors } from "./useColors";

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  label: string;
  /** One placeholder bar for each entry. */
  bars?: { width: DimensionValue; height: number }[];
}

const TEXT_BARS: SkeletonProps["bars"] = [
  { width: "45%", height: 22 },
  { width: "90%", height: 16 },
  { width: "65%", height: 16 },
];

export function Skeleton({ label, bars = TEXT_BARS }: SkeletonProps): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[{ gap: spacing.md }, pulseStyle]}>
      {bars?.map((size, index) => (
        <View key={index} style={{ ...size, borderRadius: radii.small, backgroundColor }} />
      ))}
    </Animated.View>
  );
}

export function SkeletonCards({ label }: { label: string }): ReactElement {
  return (
    <Column gap="md">
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Skeleton label={label} />
        </Card>
      ))}
    </Column>
  );
}
