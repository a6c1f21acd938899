import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { IconButton, typography } from "../design-system";
import { PrivacyScreen } from "../features/account/PrivacyScreen";
import { useSession } from "../features/account/sessionStore";
import { SignInScreen } from "../features/account/SignInScreen";
import { RoomScreen, RoomTitle } from "../features/chat/RoomScreen";
import { CalendarSetupScreen } from "../features/onboarding/CalendarSetupScreen";
import { WelcomeScreen } from "../features/onboarding/WelcomeScreen";
import { CityPickerScreen } from "../features/picks/CityPickerScreen";
import { PickFormScreen } from "../features/picks/PickFormScreen";
import { PickLocationScreen } from "../features/picks/PickLocationScreen";
import { PickScreen } from "../features/picks/PickScreen";
import { useProfile } from "../features/profile/profileStore";
import { RewardsScreen } from "../features/rewards/RewardsScreen";
import { CalendarScreen } from "../features/settings/CalendarScreen";
import { CreditsScreen } from "../features/settings/CreditsScreen";
import { useIsEntitled } from "../features/subscription/entitlementStore";
import { PaywallScreen } from "../features/subscription/PaywallScreen";
import { SubscriptionScreen } from "../features/subscription/SubscriptionScreen";
import { LayoverScreen } from "../features/trips/LayoverScreen";
import { TripPackingScreen } from "../features/trips/TripPackingScreen";
import { TripScreen } from "../features/trips/TripScreen";
import type { RootParams } from "./routeParams";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootParams>();

const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };
const TRANSPARENT_HEADER: NativeStackNavigationOptions = {
  headerTransparent: true,
  headerTitle: () => null,
  title: "",
};

export function RootNavigator(): ReactElement {
  const isSignedIn = useSession((session) => session.sessionToken !== null);
  const hasCrewId = useProfile((profile) => profile.crewId !== null);
  const isOnboarded = useProfile((profile) => profile.isOnboarded);
  const isEntitled = useIsEntitled();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={({ navigation }) => ({
        animation: isMotionReduced ? "none" : "default",
        headerShadowVisible: false,
        headerBackVisible: false,
        headerLeftBackgroundVisible: false,
        headerTitleAlign: "center",
        headerTitleStyle: {
          fontFamily: typography.title.fontFamily,
          fontSize: typography.title.fontSize,
          fontWeight: "normal",
        },
        headerLeft: () => <IconButton label="Back" icon="chevron-back" variant="raised" onPress={navigation.goBack} />,
      })}
    >
      {!isSignedIn && !hasCrewId && <Stack.Screen name="Welcome" component={WelcomeScreen} options={NO_HEADER} />}
      {!isSignedIn && (
        <Stack.Screen name="SignIn" component={SignInScreen} options={hasCrewId ? NO_HEADER : TRANSPARENT_HEADER} />
      )}
      {isSignedIn && !isOnboarded && !isEntitled && (
        <Stack.Screen name="Paywall" component={PaywallScreen} options={NO_HEADER} />
      )}
      {isSignedIn && !isOnboarded && isEntitled && (
        <Stack.Screen name="CalendarSetup" component={CalendarSetupScreen} options={NO_HEADER} />
      )}
      {isSignedIn && isOnboarded && <Stack.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />}

      {isSignedIn && isOnboarded && isEntitled && (
        <Stack.Group>
          <Stack.Screen name="Trip" component={TripScreen} options={TRANSPARENT_HEADER} />
          <Stack.Screen name="TripPacking" component={TripPackingScreen} options={{ title: "Packing" }} />
          <Stack.Screen name="Layover" component={LayoverScreen} options={TRANSPARENT_HEADER} />

          <Stack.Screen name="CityPicker" component={CityPickerScreen} options={{ title: "Choose a city" }} />
          <Stack.Screen name="Pick" component={PickScreen} options={{ title: "Crew pick" }} />
          <Stack.Screen
            name="PickForm"
            component={PickFormScreen}
            options={({ route }) => ({ title: route.params.pick ? "Edit pick" : "Add place" })}
          />
          <Stack.Screen name="PickLocation" component={PickLocationScreen} options={{ title: "Location" }} />

          <Stack.Screen
            name="Room"
            component={RoomScreen}
            options={({ route }) => ({ headerTitleAlign: "left", headerTitle: () => <RoomTitle {...route.params} /> })}
          />

          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="Rewards" component={RewardsScreen} options={{ title: "Free months" }} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </Stack.Group>
      )}

      <Stack.Screen navigationKey={`${isSignedIn} ${isEntitled}`} name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
