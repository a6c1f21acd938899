import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Icon,
  radii,
  Row,
  shadows,
  sizes,
  spacing,
  Text,
  Touchable,
  useBottomInset,
  useColors,
  useIsCompact,
  type IconName,
} from "../design-system";
import type { TabParams } from "./routeParams";

const TAB_ICONS = {
  Trips: "airplane",
  Briefing: "partly-sunny",
  Picks: "compass",
  Chat: "chatbubbles",
  Settings: "settings",
} as const satisfies Record<keyof TabParams, IconName>;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const bottom = useBottomInset();
  const margin = useIsCompact() ? spacing.sm : spacing.lg;
  const barStyle = {
    bottom,
    left: margin,
    right: margin,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };

  return (
    <>
      <LinearGradient
        colors={[colors.backgroundTransparent, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <Row role="tablist" align="stretch" style={[styles.bar, barStyle]}>
        {state.routes.map(({ key, name, params }, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[name as keyof TabParams];
          const color = isSelected ? "onPrimary" : "textSecondary";

          function selectTab(): void {
            // A list scrolls to its top when it receives "tabPress" while focused.
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name, params);
          }

          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.15} numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    height: sizes.tabBar,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.capsule,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1, borderRadius: radii.capsule },
});
