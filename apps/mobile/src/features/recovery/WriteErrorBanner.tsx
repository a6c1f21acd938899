import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { Banner, spacing, useBottomInset } from "../../design-system";
import { saveStores } from "../../storage/persistedStore";

const RETRY_INTERVAL_MS = 5_000;

/** Shown while changes exist only in memory. It retries the write for as long as it is mounted. */
export function WriteErrorBanner(): ReactElement {
  useEffect(() => {
    const timer = setInterval(() => void saveStores(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={{ padding: spacing.lg, paddingTop: 0, paddingBottom: useBottomInset() }}>
      <Banner
        tone="error"
        title="Your last change isn't saved"
        message="Free up space on this phone. Nightstop keeps trying."
      />
    </View>
  );
}
