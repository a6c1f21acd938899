import { DateTime } from "luxon";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "./instant";

/** Returns the current time, updated at each multiple of `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS): DateTime<true> {
  const [now, setNow] = useState(() => DateTime.utc());

  useEffect(() => {
    const updateNow = (): void => setNow(DateTime.utc());
    const timer = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, intervalMs]);

  return now;
}
