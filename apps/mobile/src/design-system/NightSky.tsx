import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { AIRPLANE_PATH, CRESCENT_PATH } from "./shapes";
import { useColors } from "./useColors";

const STAR_POSITIONS = [
  [28, 92],
  [60, 42],
  [130, 24],
  [210, 16],
  [96, 150],
  [236, 146],
  [350, 140],
  [368, 30],
];

/** The brand illustration: a flight path toward a crescent moon. Draw it on the night gradient. */
export function NightSky(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg viewBox="0 0 390 170" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {STAR_POSITIONS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.4} fill={colors.onGradient} opacity={0.75} />
        ))}
        <Path
          d="M0 164 C 90 80, 170 44, 264 80"
          fill="none"
          stroke={colors.onGradient}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeDasharray="2 8"
          strokeLinecap="round"
        />
        <Path d={AIRPLANE_PATH} transform="translate(148 72) rotate(-17)" fill={colors.onGradient} />
        <Path
          d={CRESCENT_PATH}
          transform="translate(280 50) scale(0.68)"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 110 } });
