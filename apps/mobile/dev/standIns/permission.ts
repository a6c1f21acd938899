import type { PermissionStatus } from "../../src/platform/interfaces";
import type { DevState, DevStore } from "../devStore";

type PermissionKey = Extract<keyof DevState, `${string}Permission`>;

interface PermissionMethods {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** As on a phone, the prompt appears only while the permission is undetermined. */
export function createPermissionStandIn(devStore: DevStore, key: PermissionKey): PermissionMethods {
  return {
    getPermission: async () => devStore.getState()[key],
    async requestPermission() {
      const state = devStore.getState();
      if (state[key] === "undetermined") devStore.setState({ [key]: state.promptResponse });
      return devStore.getState()[key];
    },
  };
}
