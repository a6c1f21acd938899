import * as Location from "expo-location";

import type { LocationProvider } from "../interfaces";
import { withTimeout } from "./withTimeout";

const POSITION_TIMEOUT_MS = 15_000;

export const locationProvider: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const { coords } = await withTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
    );
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
