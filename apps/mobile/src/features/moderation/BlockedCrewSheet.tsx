import type { ReactElement } from "react";

import { EmptyState, ListRow, RowGroup, Sheet, TextButton } from "../../design-system";
import { unblockCrewId, useModerationStore } from "./moderationStore";

export function BlockedCrewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const crewIds = useModerationStore((state) => state.blockedCrewIds);

  return (
    <Sheet title="Blocked crew" onClose={onClose}>
      {crewIds.length === 0 ? (
        <EmptyState
          icon="people"
          title="Nobody blocked"
          message="Block a crew ID from a pick or a message to hide its posts on this phone."
          action={{ label: "Done", onPress: onClose }}
        />
      ) : (
        <RowGroup>
          {crewIds.map((crewId) => (
            <ListRow
              key={crewId}
              title={crewId}
              accessory={
                <TextButton
                  label="Unblock"
                  accessibilityLabel={`Unblock ${crewId}`}
                  onPress={() => unblockCrewId(crewId)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
