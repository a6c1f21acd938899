import { useState, type ReactElement } from "react";

import { copyText, ListRow, RowGroup, Sheet, Text } from "../../design-system";
import { blockCrewId } from "../moderation/moderationStore";
import { ReportSheet } from "../moderation/ReportSheet";
import { removeFromOutbox } from "./outboxStore";
import type { RoomMessage } from "./useRoom";

interface MessageActionsSheetProps {
  message: RoomMessage;
  sendReport: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function MessageActionsSheet({
  message: { id, crewId, text, isOwn, delivery },
  sendReport,
  onClose,
}: MessageActionsSheetProps): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) return <ReportSheet targetType="message" targetId={id} sendReport={sendReport} onClose={onClose} />;

  function runAndClose(runAction: () => void): void {
    runAction();
    onClose();
  }

  return (
    <Sheet title={isOwn ? "Your message" : crewId} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>
        {text}
      </Text>
      <RowGroup>
        <ListRow icon="copy" title="Copy text" onPress={() => runAndClose(() => copyText(text, "Copied"))} />
        {delivery === "failed" && (
          <ListRow
            icon="trash"
            title="Discard unsent message"
            onPress={() => runAndClose(() => removeFromOutbox([id]))}
          />
        )}
        {!isOwn && <ListRow icon="flag" title="Report message" onPress={() => setIsReporting(true)} />}
        {!isOwn && (
          <ListRow
            icon="ban"
            title="Block this crew ID"
            subtitle="Hides its messages and picks on this phone"
            onPress={() => runAndClose(() => blockCrewId(crewId))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
