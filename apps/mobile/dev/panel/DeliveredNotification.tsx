import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner, spacing } from "../../src/design-system";
import type { DevStore } from "../devStore";

/** Stands in for the system's notification banner. It takes its own space above the app. */
export function DeliveredNotification({ devStore }: { devStore: DevStore }): ReactElement | null {
  const notifications = useStore(devStore, (state) => state.deliveredNotifications);
  const latest = notifications.at(-1);
  if (!latest) return null;

  const deliveredNotifications = notifications.slice(0, -1);
  return (
    <View style={{ padding: spacing.sm }}>
      <Banner
        tone="primary"
        icon="notifications"
        title={latest.title}
        message={latest.body}
        actions={[
          {
            label: "Open notification",
            onPress: () => devStore.setState({ deliveredNotifications, openedLink: latest.link }),
          },
          { label: "Clear", onPress: () => devStore.setState({ deliveredNotifications }) },
        ]}
      />
    </View>
  );
}
