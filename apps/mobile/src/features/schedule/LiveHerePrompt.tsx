import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmSheet, StatusLine, useDisclosure } from "../../design-system";
import { getAirportCity } from "../../geo/airports";
import { getDurationMs } from "../../time/instant";
import { updateProfile } from "../profile/profileStore";
import { MAX_HOME_GAP_MS } from "./groupTrips";
import { useHomeAirports } from "./scheduleStore";
import type { Layover } from "./types";

/** Offers to make the airport of a layover over 36 hours a commuter's home airport. */
export function LiveHerePrompt({ layover }: { layover: Layover }): ReactElement | null {
  const navigation = useNavigation();
  const homeAirports = useHomeAirports();
  const sheet = useDisclosure();
  if (getDurationMs(layover.startAt, layover.endAt) <= MAX_HOME_GAP_MS) return null;

  function setHomeAirport(): void {
    navigation.navigate("Tabs", { screen: "Trips" }, { pop: true });
    updateProfile({ homeAirports: [...homeAirports.slice(0, 1), layover.airport] });
  }

  return (
    <>
      <StatusLine icon="home-outline" text="Not a layover?" action={{ label: "I live here", onPress: sheet.open }} />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`Is ${getAirportCity(layover.airport).name} home?`}
          message="Nights here will no longer count as layovers. You can change this in Settings."
          confirmLabel="Yes, it's home"
          confirmVariant="primary"
          onConfirm={setHomeAirport}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
