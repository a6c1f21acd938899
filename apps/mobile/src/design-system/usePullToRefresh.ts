import { useState } from "react";
import type { RefreshControlProps } from "react-native";

import { useColors } from "./useColors";

/** Returns props for a `RefreshControl` that spins only for a refresh that the user started. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { primary, surface } = useColors();

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: () => void handleRefresh(),
    tintColor: primary,
    colors: [primary],
    progressBackgroundColor: surface,
  };
}
