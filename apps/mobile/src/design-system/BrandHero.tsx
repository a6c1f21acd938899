import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Gradient } from "./Gradient";
import { Column } from "./layout";
import { NightSky } from "./NightSky";
import { Text } from "./Text";
import { radii, spacing } from "./tokens";

export function BrandHero({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Gradient name="night" style={[styles.hero, { paddingTop: useSafeAreaInsets().top }]}>
      <NightSky />
      <Column gap="sm" style={styles.text}>
        <Text variant="overline" color="onGradientSecondary">
          Nightstop
        </Text>
        <Text role="heading" variant="display" color="onGradient">
          {title}
        </Text>
        <Text color="onGradientSecondary">{message}</Text>
      </Column>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  text: { padding: spacing.xl, paddingTop: 0 },
});
