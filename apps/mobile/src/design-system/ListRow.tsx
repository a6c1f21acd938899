import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Card } from "./Card";
import { Icon, IconBadge, type IconName } from "./Icon";
import { Column, Divider, Row } from "./layout";
import { Text } from "./Text";
import { durationsMs, radii, sizes, spacing, type ColorName } from "./tokens";
import { Touchable } from "./Touchable";
import { useColors } from "./useColors";

const SWITCH_TRAVEL = 20;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  role?: "radio" | "switch" | "link";
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  accessory,
  role,
  isChecked,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconBadge name={icon} />}
      <Column fill>
        <Row wrap justify="space-between" style={styles.titleLine}>
          <Text variant={icon ? "bodyStrong" : "body"} color={isDisabled ? "textSecondary" : titleColor}>
            {title}
          </Text>
          {value !== undefined && <Text color="textSecondary">{value}</Text>}
        </Row>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {accessory ?? (onPress && <Icon name={role === "link" ? "open-outline" : "chevron-forward"} size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? "checkmark-circle" : "ellipse-outline"}
      size={26}
      color={isChecked ? "primary" : "textSecondary"}
    />
  );
}

export function RadioRow({ accessory, ...props }: ListRowProps & { isChecked: boolean }): ReactElement {
  return <ListRow role="radio" accessory={accessory ?? <CheckMark isChecked={props.isChecked} />} {...props} />;
}

export function SwitchRow(props: ListRowProps & { isChecked: boolean }): ReactElement {
  const { isChecked } = props;
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? SWITCH_TRAVEL : 0, { duration: durationsMs.press }) }],
  }));

  const track = (
    <View style={[styles.switchTrack, { backgroundColor: isChecked ? colors.primary : colors.textSecondary }]}>
      <Animated.View style={[styles.switchThumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </View>
  );
  return <ListRow role="switch" accessory={track} {...props} />;
}

/** A card that separates its rows with dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  titleLine: { columnGap: spacing.md },
  group: { gap: 0, paddingVertical: spacing.xs },
  switchTrack: { width: 50, padding: 2, borderRadius: radii.capsule },
  switchThumb: { width: 26, height: 26, borderRadius: radii.capsule },
});
