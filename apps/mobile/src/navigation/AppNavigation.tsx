import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { useColors } from "../design-system";
import { RootNavigator } from "./RootNavigator";

function useNavigationTheme(): Theme {
  const { primary, background, text, divider, error } = useColors();
  const colors = { primary, background, card: background, text, border: divider, notification: error };
  return { ...DefaultTheme, dark: useColorScheme() === "dark", colors };
}

export function AppNavigation(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
