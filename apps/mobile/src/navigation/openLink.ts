import type { NavigationContainerRef } from "@react-navigation/native";

import type { RootParams } from "./routeParams";

/** Opens a notification's `link`. Without a session or an entitlement, the screen that asks for one stays. */
export function openLink(navigation: NavigationContainerRef<RootParams>, link: string): void {
  const [destination, tripId] = link.split("/");
  if (!navigation.getRootState()?.routeNames.includes("TripPacking")) return;

  if (destination === "packing" && tripId) navigation.navigate("TripPacking", { tripId });
  else navigation.navigate("Tabs", { screen: destination === "briefing" ? "Briefing" : "Trips" }, { pop: true });
}
