import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ColorsProvider, Column, fontSources, ToastHost, useColors } from "./design-system";
import { LoadErrorScreen, RenderErrorScreen } from "./features/recovery/recoveryScreens";
import { WriteErrorBanner } from "./features/recovery/WriteErrorBanner";
import { AppNavigation } from "./navigation/AppNavigation";
import { ServicesContext, type Services } from "./platform/services";
import { useStorageStatus } from "./storage/persistedStore";
import { startSyncTriggers } from "./sync/startSyncTriggers";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => startSyncTriggers(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ColorsProvider>
                <AppContent />
              </ColorsProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const loadState = useStorageStatus((status) => status.loadState);
  const hasWriteError = useStorageStatus((status) => status.hasWriteError);
  const backgroundColor = useColors().background;
  const isReady = loadState !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Column fill style={{ backgroundColor }}>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        {loadState === "loaded" ? <AppNavigation /> : <LoadErrorScreen />}
      </ErrorBoundary>
      {hasWriteError && <WriteErrorBanner />}
      <ToastHost />
    </Column>
  );
}
