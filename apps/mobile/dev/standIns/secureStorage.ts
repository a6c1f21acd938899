import type { SecureStorage } from "../../src/platform/interfaces";
import type { DevState, DevStore } from "../devStore";

export function createSecureStorageStandIn(devStore: DevStore): SecureStorage {
  function getSecrets(): DevState["secrets"] {
    const { secrets, isSecureStorageFailing } = devStore.getState();
    if (isSecureStorageFailing) throw new Error("isSecureStorageFailing is true");
    return secrets;
  }

  return {
    getItem: async (key) => getSecrets()[key] ?? null,
    setItem: async (key, value) => devStore.setState({ secrets: { ...getSecrets(), [key]: value } }),
    deleteItem: async (key) => devStore.setState({ secrets: { ...getSecrets(), [key]: undefined } }),
    clear: async () => devStore.setState({ secrets: {} }),
  };
}
