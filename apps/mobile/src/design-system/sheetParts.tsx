import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radii, spacing } from "./tokens";
import { useColors } from "./useColors";

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  // `animatedIndex` runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }, opacityStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[style, styles.background, { backgroundColor: colors.background, borderColor: colors.divider }]} />
  );
}

export function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderTopWidth: 1 },
  handle: { alignSelf: "center", width: 40, height: 5, marginVertical: spacing.md, borderRadius: radii.capsule },
});
