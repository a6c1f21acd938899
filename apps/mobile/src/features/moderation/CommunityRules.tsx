import { useState, type ReactElement } from "react";

import { Button, ListRow, RowGroup, Sheet, Text } from "../../design-system";
import { useModerationStore } from "./moderationStore";

export function CommunityRulesSheet({
  onAccept,
  onClose,
}: {
  onAccept?: () => void;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title="Community rules" onClose={onClose}>
      <RowGroup>
        <ListRow icon="heart" title="Be a good colleague" subtitle="No harassment, hate, sexual content or spam" />
        <ListRow icon="eye-off" title="Keep crew safe" subtitle="No names, room numbers or security procedures" />
        <ListRow icon="checkmark-done" title="Post what you know" subtitle="First-hand, current and not an advert" />
      </RowGroup>
      <Text color="textSecondary">
        Three reports hide a post until it's reviewed. Breaking the rules can suspend your account.
      </Text>
      {onAccept && <Button label="Agree and post" onPress={onAccept} />}
    </Sheet>
  );
}

/** Wraps `submitPost` so that the first post waits for the user to accept the rules. Render `rulesSheet`. */
export function useCommunityRules(submitPost: () => void): {
  submitAfterAccepting: () => void;
  rulesSheet: ReactElement | null;
} {
  const hasAcceptedRules = useModerationStore((state) => state.hasAcceptedRules);
  const [isOpen, setIsOpen] = useState(false);

  function acceptRules(): void {
    useModerationStore.setState({ hasAcceptedRules: true });
    setIsOpen(false);
    submitPost();
  }

  return {
    submitAfterAccepting: () => (hasAcceptedRules ? submitPost() : setIsOpen(true)),
    rulesSheet: isOpen ? <CommunityRulesSheet onAccept={acceptRules} onClose={() => setIsOpen(false)} /> : null,
  };
}
