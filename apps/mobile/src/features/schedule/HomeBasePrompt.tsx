import type { ReactElement } from "react";

import { Banner, useDisclosure } from "../../design-system";
import { updateProfile, useProfile } from "../profile/profileStore";
import { HomeAirportsSheet } from "./HomeAirportsSheet";
import { useHomeAirports } from "./scheduleStore";

/** Asks the user to confirm the inferred base. */
export function HomeBasePrompt(): ReactElement | null {
  const isConfirmed = useProfile((profile) => profile.homeAirports.length > 0);
  const [base] = useHomeAirports();
  const sheet = useDisclosure();
  if (isConfirmed || !base) return null;

  return (
    <>
      <Banner
        tone="primary"
        icon="home"
        title={`Is ${base} your base?`}
        message="Nights at home don't count as layovers."
        actions={[
          { label: "Yes", onPress: () => updateProfile({ homeAirports: [base] }) },
          { label: "No, change it", onPress: sheet.open },
        ]}
      />
      {sheet.isOpen && <HomeAirportsSheet onClose={sheet.close} />}
    </>
  );
}
