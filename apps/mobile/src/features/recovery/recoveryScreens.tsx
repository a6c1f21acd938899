import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { ConfirmSheet, EmptyState, SheetProvider, TextButton, useDisclosure } from "../../design-system";
import { useServices } from "../../platform/services";
import { deleteUnreadableStores } from "../../storage/persistedStore";

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="construct"
      title="Something went wrong"
      message="Your trips are safe, and alarms that you've set still ring."
      action={{ label: "Reopen Nightstop", onPress: () => resetErrorBoundary() }}
    />
  );
}

export function LoadErrorScreen(): ReactElement {
  const { hydrateState } = useServices();
  const resetSheet = useDisclosure();

  function resetData(): void {
    void deleteUnreadableStores().then(hydrateState, hydrateState);
  }

  return (
    <SheetProvider>
      <EmptyState
        icon="file-tray"
        title="Couldn't open your saved data"
        message="Nothing has been changed, and alarms that you've set still ring."
        action={{ label: "Try again", onPress: () => void hydrateState() }}
      >
        <TextButton label="Reset saved data" color="error" onPress={resetSheet.open} />
      </EmptyState>
      {resetSheet.isOpen && (
        <ConfirmSheet
          title="Reset saved data?"
          message="This deletes the part that can't be opened, which may include notes and alarms. Check your alarms afterwards. Trips come back from your calendar."
          confirmLabel="Reset"
          onConfirm={resetData}
          onClose={resetSheet.close}
        />
      )}
    </SheetProvider>
  );
}
