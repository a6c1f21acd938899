// Fails if the generated Info.plist, entitlements or manifest lack something that alarms, sign-in or privacy need.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: { "uses-permission": ManifestElement[]; application: ManifestElement[] } } };
}

function assertIncludes(description: string, actualValues: unknown[], expectedValues: string[]): void {
  assert.deepEqual(
    expectedValues.filter((value) => !actualValues.includes(value)),
    [],
    `Values are missing from ${description}: expected ${expectedValues.join(", ")}`,
  );
}

const output = execSync("npx expo config --type introspect --json", {
  cwd: "apps/mobile",
  encoding: "utf8",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
const { ios, android } = (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
const { manifest } = android.manifest;

assertIncludes(
  "the Android permissions",
  manifest["uses-permission"].map(({ $ }) => $["android:name"]?.replace("android.permission.", "")),
  ["READ_CALENDAR", "ACCESS_COARSE_LOCATION", "POST_NOTIFICATIONS", "SCHEDULE_EXACT_ALARM", "USE_FULL_SCREEN_INTENT"],
);
assertIncludes("the iOS entitlements", Object.keys(ios.entitlements), [
  "aps-environment",
  "com.apple.developer.applesignin",
  "com.apple.developer.usernotifications.time-sensitive",
]);
assertIncludes("Info.plist", Object.keys(ios.infoPlist), [
  "NSCalendarsFullAccessUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "BGTaskSchedulerPermittedIdentifiers",
]);
assertIncludes("UIBackgroundModes", ios.infoPlist.UIBackgroundModes as string[], ["processing"]);
assert.equal(
  ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription,
  undefined,
  "Info.plist asks for background location",
);
assert.equal(manifest.application[0]?.$["android:allowBackup"], "false", "android:allowBackup must be false");

console.log("The native configuration has every required permission and entitlement.");
