import { addNetworkStateListener } from "expo-network";

import type { NetworkMonitor } from "../interfaces";

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
