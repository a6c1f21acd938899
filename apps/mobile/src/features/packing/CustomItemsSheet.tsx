import { useState, type ReactElement } from "react";

import { IconButton, ListRow, RowGroup, Sheet, Text, TextField } from "../../design-system";
import { capitalizeText } from "../../format/text";
import { updateProfile, useProfile } from "../profile/profileStore";

const MAX_LABEL_LENGTH = 40;

function validateLabel(label: string, labels: string[]): string | undefined {
  if (label === "") return "Enter an item, such as Passport.";
  if (label.length > MAX_LABEL_LENGTH) return `Use ${MAX_LABEL_LENGTH} characters or fewer.`;
  if (labels.some((other) => other.toLowerCase() === label.toLowerCase())) return "That's already on your list.";
  return undefined;
}

export function CustomItemsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const labels = useProfile((profile) => profile.customPackingItems);
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function addItem(): void {
    const label = capitalizeText(text.trim().replace(/\s+/g, " "));
    const message = validateLabel(label, labels);
    setErrorMessage(message);
    if (message) return;
    updateProfile({ customPackingItems: [...labels, label] });
    setText("");
  }

  function removeItem(label: string): void {
    updateProfile({ customPackingItems: labels.filter((other) => other !== label) });
  }

  return (
    <Sheet title="Your own items" hasUnsavedChanges={text.trim() !== ""} onClose={onClose}>
      <Text color="textSecondary">These go on the list for every trip, whatever the weather.</Text>
      <TextField
        label="New item"
        placeholder="Passport, running shoes…"
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={addItem}
        submitBehavior="submit"
        returnKeyType="done"
        accessory={<IconButton label="Add item" icon="add-circle" onPress={addItem} />}
      />
      {labels.length > 0 && (
        <RowGroup>
          {labels.map((label) => (
            <ListRow
              key={label}
              title={label}
              accessory={
                <IconButton label={`Remove ${label}`} icon="trash-outline" onPress={() => removeItem(label)} />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
