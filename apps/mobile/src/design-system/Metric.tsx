import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Column, Row } from "./layout";
import { Text } from "./Text";
import { spacing, type ColorName, type TextVariant } from "./tokens";

const MIN_COLUMN_WIDTH = 72;

interface FigureProps {
  value: string;
  variant: TextVariant;
  color?: ColorName;
}

/** A large value. A trailing AM or PM is set smaller, so that 12-hour times fit the same columns. */
export function Figure({ value, variant, color }: FigureProps): ReactElement {
  const [digits, meridiem] = value.split(/(?=\s[AP]M$)/);
  return (
    <Text variant={variant} color={color}>
      {digits}
      {meridiem !== undefined && (
        <Text variant={variant === "metric" ? "label" : "title"} color={color} style={styles.meridiem}>
          {meridiem}
        </Text>
      )}
    </Text>
  );
}

interface MetricProps {
  label: string;
  value: string;
  caption?: string;
  variant?: "default" | "compact" | "onGradient";
  /** The narrowest width at which `value` fits one line. Columns that do not fit wrap to the next row. */
  minWidth?: number;
}

/** A small label over a heavy figure. */
export function Metric({
  label,
  value,
  caption,
  variant = "default",
  minWidth = MIN_COLUMN_WIDTH,
}: MetricProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isOnGradient = variant === "onGradient";

  return (
    <Column
      accessible
      align={isOnGradient ? "center" : undefined}
      style={[styles.metric, { flexBasis: minWidth * fontScale }]}
    >
      <Text variant="overline" color={isOnGradient ? "onGradientSecondary" : "textSecondary"} numberOfLines={1}>
        {label}
      </Text>
      {variant === "compact" ? (
        <Text variant="captionStrong">{value}</Text>
      ) : (
        <Figure value={value} variant="metric" color={isOnGradient ? "onGradient" : "text"} />
      )}
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="flex-start" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, rowGap: spacing.md },
  metric: { flexGrow: 1, gap: 2 },
  meridiem: { letterSpacing: 0 },
});
