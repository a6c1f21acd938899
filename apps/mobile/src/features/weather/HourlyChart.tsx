import { area, curveMonotoneX, line } from "d3-shape";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Column, Row, spacing, Text, useColors } from "../../design-system";
import { useFormatter } from "../profile/profileStore";
import { getConditionStyle } from "./conditions";
import type { WeatherSample } from "./samples";
import { WeatherIcon } from "./WeatherIcon";

const MIN_COLUMN_WIDTH = 42;
const ICON_ROW_HEIGHT = 28;
const PLOT_HEIGHT = 96;
const PLOT_TOP = 30;
const PLOT_RANGE = 50;
const MIN_SHOWN_PRECIP_PROB = 20;

/** Plots evenly spaced hours of `samples`, as many as fit the width. */
export function HourlyChart({ samples, timeZone }: { samples: WeatherSample[]; timeZone: string }): ReactElement {
  const colors = useColors();
  const { formatDegrees, formatTime } = useFormatter();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * spacing.xxl);

  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * window.fontScale)));
  const hourStep = Math.ceil(samples.length / maxColumnCount);
  const columns = samples.filter((_, index) => index % hourStep === 0);
  const highC = Math.max(...columns.map(({ tempC }) => tempC));
  const spanC = Math.max(4, highC - Math.min(...columns.map(({ tempC }) => tempC)));
  const getY = ({ tempC }: WeatherSample): number => PLOT_TOP + (PLOT_RANGE * (highC - tempC)) / spanC;
  const points = columns.map((sample, index): [number, number] => [
    ((index + 0.5) * width) / columns.length,
    getY(sample),
  ]);

  return (
    <Row align="stretch" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      <Svg aria-hidden width={width} height={PLOT_HEIGHT} style={styles.plot}>
        <Path d={area().curve(curveMonotoneX).y0(PLOT_HEIGHT)(points) ?? ""} fill={colors.primary} fillOpacity={0.1} />
        <Path d={line().curve(curveMonotoneX)(points) ?? ""} fill="none" stroke={colors.primary} strokeWidth={2.5} />
        {points.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.primary} />
        ))}
      </Svg>
      {columns.map((sample) => {
        const time = formatTime(sample.time, timeZone).replace(/:00(?=\s)/, "");
        const degrees = formatDegrees(sample.tempC);
        const chance = (sample.precipProb ?? 0) >= MIN_SHOWN_PRECIP_PROB ? `${sample.precipProb}%` : " ";
        return (
          <Column
            key={sample.time}
            fill
            align="center"
            accessible
            role="img"
            aria-label={`${time}, ${getConditionStyle(sample).label}, ${degrees} ${chance}`}
          >
            <View style={{ height: ICON_ROW_HEIGHT }}>
              <WeatherIcon sky={sample} />
            </View>
            <Column justify="flex-end" style={{ height: PLOT_HEIGHT, paddingBottom: PLOT_HEIGHT - getY(sample) + 6 }}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                {degrees}
              </Text>
            </Column>
            <Text variant="label" color="precipitation" style={styles.chance}>
              {chance}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {time}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.xs },
  plot: { position: "absolute", top: ICON_ROW_HEIGHT },
  chance: { marginVertical: spacing.xs },
});
