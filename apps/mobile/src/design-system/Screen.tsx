import { createContext, use, type ReactElement, type ReactNode } from "react";
import { RefreshControl, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "./layout";
import { Text } from "./Text";
import { sizes, spacing } from "./tokens";
import { useColors } from "./useColors";
import { usePullToRefresh } from "./usePullToRefresh";

/** True for screens that the floating tab bar overlaps. */
export const HasTabBarContext = createContext(false);

/** Returns the height that the home indicator and the tab bar occupy at the bottom of the screen. */
export function useBottomInset(): number {
  const systemInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return use(HasTabBarContext) ? systemInset + sizes.tabBar + spacing.md : systemInset;
}

export const screenContentStyle: ViewStyle = { gap: spacing.md, paddingHorizontal: spacing.lg };

interface ScreenProps {
  /** The large title of a screen without a navigation header. */
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, accessory, children }: ScreenProps): ReactElement {
  return (
    <Column fill style={{ paddingTop: useSafeAreaInsets().top }}>
      <View style={styles.header}>
        <Row wrap justify="space-between" style={styles.titleLine}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {accessory}
        </Row>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {children}
    </Column>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollContent({ children, footer, onRefresh }: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <Column fill>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={sizes.button + spacing.xxl * 2}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        contentContainerStyle={[
          screenContentStyle,
          styles.content,
          { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Column>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset();
  const backgroundColor = useColors().background;

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[screenContentStyle, { paddingTop: spacing.sm, paddingBottom, backgroundColor }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.cardPadding, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  titleLine: { minHeight: sizes.touchTarget, columnGap: spacing.md },
  content: { flexGrow: 1, paddingTop: spacing.sm },
});
