import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { SheetProvider, useColors } from "../design-system";
import { AlarmOverlay } from "../features/alarms/AlarmOverlay";
import { useServices } from "../platform/services";
import { openLink } from "./openLink";
import { RootNavigator } from "./RootNavigator";
import type { RootParams } from "./routeParams";

function useNavigationTheme(): Theme {
  const { primary, background, text, divider, error } = useColors();
  const colors = { primary, background, card: background, text, border: divider, notification: error };
  return { ...DefaultTheme, dark: useColorScheme() === "dark", colors };
}

export function AppNavigation(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  const { notificationScheduler } = useServices();
  const theme = useNavigationTheme();

  useEffect(() => {
    if (isReady) return notificationScheduler.onOpen((link) => openLink(navigationRef, link));
  }, [isReady, navigationRef, notificationScheduler]);

  return (
    <AlarmOverlay>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
        <SheetProvider>
          <RootNavigator />
        </SheetProvider>
      </NavigationContainer>
    </AlarmOverlay>
  );
}
