import { useState, type ReactElement } from "react";

import { ErrorBanner } from "../../api/ErrorBanner";
import { buildTextSchema } from "../../api/textSchema";
import { useCityMutation } from "../../api/useCityMutation";
import { Button, Sheet, StatusLine, TextField } from "../../design-system";
import { useDraft } from "../../storage/drafts";
import { useCommunityRules } from "../moderation/CommunityRules";
import { formatCrewGroup } from "../profile/airlines";
import { useProfile } from "../profile/profileStore";

const MAX_TEXT_LENGTH = 500;

const textSchema = buildTextSchema(MAX_TEXT_LENGTH, "Say where and how to catch the van.");

interface VanSheetProps {
  cityId: string;
  hotelName: string;
  initialText: string;
  onClose: () => void;
}

export function VanSheet({ cityId, hotelName, initialText, onClose }: VanSheetProps): ReactElement {
  const { airline, role } = useProfile();
  const [text = initialText, setText] = useDraft(`van:${cityId}:${hotelName}`);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = textSchema.safeParse(text).error?.issues[0]?.message;

  const { mutate, error, isPending } = useCityMutation({
    cityId,
    sendRequest: (api) => api.PUT("/vans", { body: { city: cityId, hotelName, airline, role, text } }),
    updateStores: () => setText(undefined),
    confirmation: "Van instructions posted",
    onSuccess: onClose,
  });
  const { submitAfterAccepting, rulesSheet } = useCommunityRules(mutate);

  function submitForm(): void {
    setIsSubmitted(true);
    if (!errorMessage) submitAfterAccepting();
  }

  return (
    <Sheet title="Van instructions" notice={<ErrorBanner title="Couldn't post" error={error} />} onClose={onClose}>
      <StatusLine
        icon="people-outline"
        text={`For ${formatCrewGroup({ airline, role })}. Posting shares the hotel's name, ${hotelName}, but not your crew ID or dates.`}
      />
      <TextField
        label="Where to catch the van"
        placeholder="Level, door, island, and whether to call first"
        multiline
        value={text}
        onChangeText={setText}
        characterLimit={MAX_TEXT_LENGTH}
        errorMessage={isSubmitted ? errorMessage : undefined}
      />
      <Button label="Post instructions" isLoading={isPending} onPress={submitForm} />
      {rulesSheet}
    </Sheet>
  );
}
