// Without this, Expo installs its native fetch, which returns no data under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "@shopify",
  "@notifee",
  "d3-",
  "internmap",
  "react-error-boundary",
  "standard-navigation",
];

function buildProject(displayName, platform, testPattern, setupFilesAfterEnv) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [testPattern],
    setupFiles: ["<rootDir>/test/mockNativeModules.ts"],
    setupFilesAfterEnv,
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    buildProject("unit", "ios", "**/*.test.ts", []),
    buildProject("ios", "ios", "**/*.test.tsx", ["<rootDir>/test/setUpScreenTests.ts"]),
    buildProject("android", "android", "**/*.test.tsx", ["<rootDir>/test/setUpScreenTests.ts"]),
  ],
};
