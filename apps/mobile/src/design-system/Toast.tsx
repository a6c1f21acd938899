import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { Text } from "./Text";
import { radii, shadows, spacing } from "./tokens";
import { useColors } from "./useColors";

const TOAST_DURATION_MS = 3_500;

const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

export function showToast(message: string): void {
  useToastStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement | null {
  const { message } = useToastStore();
  const backgroundColor = useColors().text;
  const top = useSafeAreaInsets().top + spacing.sm;

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View style={[styles.toast, { top, backgroundColor }]}>
      <Text variant="bodyStrong" color="background" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
});
