import { Platform } from "react-native";

import { openUrl } from "../design-system";

/** Searches for `query` in the phone's own maps app. */
export function openInMaps(query: string): void {
  openUrl(`${Platform.OS === "ios" ? "maps:" : "geo:0,0"}?q=${encodeURIComponent(query)}`);
}
