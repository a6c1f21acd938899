import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { App } from "../src/App";
import { Text, Touchable, useColors } from "../src/design-system";
import type { Services } from "../src/platform/services";
import type { DevStore } from "./devStore";
import { DeliveredNotification } from "./panel/DeliveredNotification";
import { DevPanel } from "./panel/DevPanel";

const PHONE_SIZE = { width: 390, maxHeight: 844 };
const MIN_SIDE_BY_SIDE_WIDTH = 760;

/** Lays the dev panel out beside or below the app, never over it. */
export function DevApp({ services, devStore }: { services: Services; devStore: DevStore }): ReactElement {
  const isPanelEnabled = useStore(devStore, (state) => state.isPanelEnabled);
  const [isExpanded, setIsExpanded] = useState(false);
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View style={[styles.fill, isWide && styles.sideBySide, { backgroundColor: useColors().surfaceVariant }]}>
      <View style={isWide ? styles.phone : styles.fill}>
        {isPanelEnabled && <DeliveredNotification devStore={devStore} />}
        <App services={services} />
      </View>
      {isPanelEnabled && (isWide || isExpanded) && (
        <View style={[styles.fill, isWide && styles.sidePanel]}>
          <DevPanel services={services} devStore={devStore} />
        </View>
      )}
      {isPanelEnabled && !isWide && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <Text variant="overline" color="textSecondary">
            {isExpanded ? "Close dev panel" : "Dev panel"}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  sideBySide: { flexDirection: "row", justifyContent: "center", gap: 16, padding: 16 },
  phone: { ...PHONE_SIZE, borderRadius: 32, overflow: "hidden" },
  sidePanel: { maxWidth: 420 },
  toggle: { alignItems: "center", padding: 6, marginBottom: initialWindowMetrics?.insets.bottom },
});
