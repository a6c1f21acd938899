import { useHeaderHeight } from "@react-navigation/elements";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "./layout";
import { screenContentStyle, ScreenFooter, useBottomInset } from "./Screen";
import { Text } from "./Text";
import { durationsMs, sizes, spacing } from "./tokens";
import { useColors } from "./useColors";

interface HeroScrollContentProps {
  /** Edge-to-edge content that extends under the status bar. */
  hero: ReactNode;
  isHeroDark?: boolean;
  /** Appears behind the transparent navigation header once the content scrolls. */
  title?: string;
  /** Stays at the bottom of the screen. */
  footer?: ReactNode;
  children: ReactNode;
}

export function HeroScrollContent({ hero, isHeroDark, title, footer, children }: HeroScrollContentProps): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const barOpacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: durationsMs.press }),
  }));
  const barStyle = {
    height: Math.max(topInset, useHeaderHeight()),
    paddingTop: topInset,
    backgroundColor: colors.background,
    borderColor: colors.divider,
  };

  return (
    <Column fill>
      {isFocused && isHeroDark && !isScrolled && <StatusBar style="light" />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xl)}
        contentContainerStyle={styles.grow}
      >
        {hero}
        <View style={[screenContentStyle, { paddingBottom: (footer ? 0 : bottomInset) + spacing.sm }]}>{children}</View>
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
      <Animated.View aria-hidden style={[styles.bar, barStyle, barOpacityStyle]}>
        {isScrolled && (
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: sizes.touchTarget + spacing.xl,
    borderBottomWidth: 1,
    pointerEvents: "none",
  },
});
