import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Trips: undefined;
};

type OnboardingParams = {
  Welcome: undefined;
  SignIn: undefined;
  Paywall: undefined;
  CalendarSetup: undefined;
};

type TripsParams = {
  Trip: { tripId: string };
  TripPacking: { tripId: string };
  Layover: { layoverId: string };
};

type SettingsParams = {
  Calendar: undefined;
  Privacy: undefined;
};

/** Each tab's screens are pushed over the tab bar, so that any tab can open them. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & OnboardingParams &
  TripsParams &
  SettingsParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
