import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { ErrorBanner } from "../../api/ErrorBanner";
import type { Schemas } from "../../api/types";
import { Button, RadioRow, RowGroup, Sheet, showToast, Text } from "../../design-system";
import { useServices } from "../../platform/services";
import { markReported } from "./moderationStore";

const REASONS = ["Wrong or out of date", "Spam or advertising", "Offensive or harassing", "Puts crew at risk"];

const TITLES: Record<Schemas["ReportTargetType"], string> = {
  pick: "Report this pick",
  message: "Report this message",
  van: "Report instructions",
  hotel: "Report hotel details",
};

interface ReportSheetProps {
  targetType: Schemas["ReportTargetType"];
  targetId: string;
  /** Replaces the HTTP request. Chat reports over its socket. */
  sendReport?: (reason: string) => Promise<void>;
  onReported?: () => void;
  onClose: () => void;
}

export function ReportSheet({ targetType, targetId, sendReport, onReported, onClose }: ReportSheetProps): ReactElement {
  const { api, queryClient } = useServices();
  const [selectedReason, setSelectedReason] = useState<string>();

  const { mutate, error, isPending } = useMutation({
    mutationFn: (reason: string): Promise<unknown> =>
      sendReport?.(reason) ?? api.POST("/reports", { body: { targetType, targetId, reason } }),
    onSuccess() {
      markReported(targetId);
      // An older entry can take the reported one's position.
      void queryClient.invalidateQueries({ queryKey: ["api", "city"] });
      showToast("Reported. Thanks for looking out for crew.");
      onClose();
      onReported?.();
    },
  });

  return (
    <Sheet title={TITLES[targetType]} onClose={onClose}>
      <Text color="textSecondary">You'll stop seeing it now. The author isn't told who reported it.</Text>
      <RowGroup>
        {REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={reason}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
      <ErrorBanner title="Couldn't send your report" error={error} />
      <Button
        label="Send report"
        variant="destructive"
        isDisabled={!selectedReason}
        isLoading={isPending}
        onPress={() => selectedReason && mutate(selectedReason)}
      />
    </Sheet>
  );
}
