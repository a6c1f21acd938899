import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CharacterCounter, IconButton, Input, radii, Row, sizes, useColors } from "../../design-system";
import { useDraft } from "../../storage/drafts";
import { useCommunityRules } from "../moderation/CommunityRules";

const MAX_TEXT_LENGTH = 1000;
const COUNTER_MIN_LENGTH = 900;

interface ComposerProps {
  roomId: string;
  cityName: string;
  canSend: boolean;
  onSend: (text: string) => void;
}

export function Composer({ roomId, cityName, canSend, onSend }: ComposerProps): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  const [draft = "", setDraft] = useDraft(`chat:${roomId}`);
  const text = draft.trim();

  const { submitAfterAccepting, rulesSheet } = useCommunityRules(() => {
    onSend(text);
    setDraft(undefined);
  });

  return (
    <>
      {text.length >= COUNTER_MIN_LENGTH && <CharacterCounter text={text} limit={MAX_TEXT_LENGTH} />}
      <Row gap="sm" align="flex-end">
        <Input
          aria-label="Message"
          placeholder={`Message ${cityName} crew`}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, { backgroundColor }]}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="primary"
          isDisabled={!canSend || text === "" || text.length > MAX_TEXT_LENGTH}
          onPress={submitAfterAccepting}
        />
      </Row>
      {rulesSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: 132, borderRadius: radii.banner },
});
