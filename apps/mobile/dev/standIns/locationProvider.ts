import type { LocationProvider } from "../../src/platform/interfaces";
import type { DevStore } from "../devStore";
import { createPermissionStandIn } from "./permission";

export function createLocationProviderStandIn(devStore: DevStore): LocationProvider {
  return {
    ...createPermissionStandIn(devStore, "locationPermission"),
    async getPosition() {
      const { position } = devStore.getState();
      if (!position) throw new Error("position is null");
      return position;
    },
  };
}
