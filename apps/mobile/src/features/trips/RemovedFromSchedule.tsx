import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "../../design-system";

/** Shown when the calendar drops the trip or layover that a screen or notification points to. */
export function RemovedFromSchedule(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="swap-horizontal"
      title="No longer on your schedule"
      message="Your calendar changed, and this isn't in it any more."
      action={{
        label: "See your trips",
        onPress: () => navigation.navigate("Tabs", { screen: "Trips" }, { pop: true }),
      }}
    />
  );
}
