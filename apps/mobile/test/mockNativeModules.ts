import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@gorhom/bottom-sheet", () => {
  const mock = require("@gorhom/bottom-sheet/mock");
  const { Portal, PortalProvider } = require("@gorhom/portal");
  const { jsx } = require("react/jsx-runtime");

  // The library's mock neither reports dismissal nor renders through the provider's portal.
  class BottomSheetModal extends mock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }

    render() {
      return jsx(Portal, { children: jsx("View", { children: this.props.children }) });
    }
  }
  return { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = require("node:crypto");
  return { getRandomBytes: randomBytes, randomUUID };
});

jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock("expo-localization", () => ({
  getLocales: () => [{ temperatureUnit: "celsius", measurementSystem: "metric" }],
  getCalendars: () => [{ timeZone: "America/New_York", uses24hourClock: true }],
}));
