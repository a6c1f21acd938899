import type { ReactElement, ReactNode } from "react";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: "destructive" | "primary";
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = "destructive",
  cancelLabel = "Cancel",
  isLoading,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button label={confirmLabel} variant={confirmVariant} isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
