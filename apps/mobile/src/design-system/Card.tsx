import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { TextButton, type Action } from "./Button";
import { Row } from "./layout";
import { Text } from "./Text";
import { radii, shadows, sizes, spacing } from "./tokens";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

interface CardProps {
  children: ReactNode;
  /** Lets the content, such as a map, reach the card's edges. */
  isFlush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isFlush, onPress, style }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.divider },
    isFlush && styles.flush,
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

interface CardHeaderProps {
  title: string;
  action?: Action;
  accessory?: ReactNode;
}

export function CardHeader({ title, action, accessory }: CardHeaderProps): ReactElement {
  return (
    <Row gap="md" justify="space-between">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {accessory}
      {action && (
        <View style={styles.headerAction}>
          <TextButton {...action} />
        </View>
      )}
    </Row>
  );
}

export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

/** Explanatory text between cards. */
export function Paragraph({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text color="textSecondary" style={styles.paragraph}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: spacing.xs },
  card: {
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  flush: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  headerAction: { marginVertical: -spacing.md },
  sectionLabel: { marginTop: spacing.md, paddingHorizontal: spacing.sm },
});
