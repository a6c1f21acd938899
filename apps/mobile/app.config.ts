import type { ExpoConfig } from "expo/config";
import path from "node:path";

const APPLICATION_ID = "app.nightstop";
const NIGHT_COLOR = "#101743";

const notifeeMavenDirectory = path.join(
  path.dirname(require.resolve("@notifee/react-native/package.json")),
  "android/libs",
);

const config: ExpoConfig = {
  name: "Nightstop",
  slug: "nightstop",
  scheme: "nightstop",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would copy the schedule off the phone and let a reinstall claim the old crew ID.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/images/mark.png",
      monochromeImage: "./assets/images/mark.png",
      backgroundColor: NIGHT_COLOR,
    },
    permissions: ["POST_NOTIFICATIONS", "SCHEDULE_EXACT_ALARM", "USE_FULL_SCREEN_INTENT"],
  },
  plugins: [
    "expo-apple-authentication",
    "expo-background-task",
    "expo-font",
    "expo-localization",
    ["expo-build-properties", { android: { extraMavenRepos: [notifeeMavenDirectory] } }],
    [
      "expo-calendar",
      {
        calendarPermission: "Nightstop reads your crew schedule to find trips and layovers. It stays on this phone.",
        remindersPermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Nightstop sorts nearby places by distance. Your location stays on this phone.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification.png",
        color: NIGHT_COLOR,
        defaultChannel: "trip-updates",
        sounds: ["./assets/sounds/wake_alarm.wav"],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-splash-screen", { image: "./assets/images/mark.png", imageWidth: 240, backgroundColor: NIGHT_COLOR }],
  ],
};

export default config;
