import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { HasTabBarContext } from "../design-system";
import { BriefingScreen } from "../features/briefing/BriefingScreen";
import { RoomListScreen } from "../features/chat/RoomListScreen";
import { PicksScreen } from "../features/picks/PicksScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { useIsEntitled } from "../features/subscription/entitlementStore";
import { PaywallScreen } from "../features/subscription/PaywallScreen";
import { TripsScreen } from "../features/trips/TripsScreen";
import type { TabParams } from "./routeParams";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const isEntitled = useIsEntitled();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <HasTabBarContext value>{isEntitled ? children : <PaywallScreen />}</HasTabBarContext>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Briefing" component={BriefingScreen} />
      <Tab.Screen name="Picks" component={PicksScreen} />
      <Tab.Screen name="Chat" component={RoomListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
