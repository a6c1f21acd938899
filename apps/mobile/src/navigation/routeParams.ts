import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Schemas } from "../api/types";

export type TabParams = {
  Trips: undefined;
  Briefing: undefined;
  Picks: { cityId?: string; category?: Schemas["PickCategory"] } | undefined;
  Chat: undefined;
  Settings: undefined;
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

/** With `pick`, the form edits it. */
export type PickFormParams = { cityId: string; category: Schemas["PickCategory"]; pick?: Schemas["SharedPick"] };

type PicksParams = {
  CityPicker: undefined;
  Pick: { pick: Schemas["SharedPick"] };
  PickForm: PickFormParams;
  PickLocation: PickFormParams;
};

type ChatParams = {
  Room: { roomId: string; airport: string; epochDay: number };
};

type SettingsParams = {
  Rewards: undefined;
  Subscription: undefined;
  Credits: undefined;
  Calendar: undefined;
  Privacy: undefined;
};

/** Each tab's screens are pushed over the tab bar, so that any tab can open them. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & OnboardingParams &
  TripsParams &
  PicksParams &
  ChatParams &
  SettingsParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
