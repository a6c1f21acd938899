import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Banner,
  EmptyState,
  Icon,
  sizes,
  SkeletonCards,
  spacing,
  Text,
  Touchable,
  type Action,
} from "../../design-system";
import { formatTimeSince } from "../../format/durations";
import { useServices } from "../../platform/services";
import type { Instant } from "../../time/instant";
import { useCalendarStatus } from "../schedule/scheduleStore";

interface CalendarErrorContent {
  title: string;
  message: string;
  action: Action;
}

function useCalendarErrorContent(): CalendarErrorContent | undefined {
  const navigation = useNavigation();
  const { syncSchedule } = useServices();
  const openPicker = (): void => navigation.navigate("Calendar");

  switch (useCalendarStatus((status) => status.errorCode)) {
    case "permission_denied":
      return {
        title: "Calendar access is off",
        message: "Nightstop needs it to read your schedule.",
        action: { label: "Connect calendar", onPress: openPicker },
      };
    case "not_selected":
      return {
        title: "No calendar picked",
        message: "Pick the one that your crew schedule syncs to.",
        action: { label: "Pick a calendar", onPress: openPicker },
      };
    case "calendar_missing":
      return {
        title: "Your calendar is gone",
        message: "It's no longer on this phone. Pick the one that has your schedule now.",
        action: { label: "Change calendar", onPress: openPicker },
      };
    case "read_failed":
      return {
        title: "Couldn't read your calendar",
        message: "Check that it's visible in your calendar app.",
        action: { label: "Try again", onPress: () => void syncSchedule() },
      };
    case null:
      return undefined;
  }
}

export function CalendarErrorBanner(): ReactElement | null {
  const errorContent = useCalendarErrorContent();
  if (!errorContent) return null;
  return (
    <Banner
      tone="warning"
      title={errorContent.title}
      message={`${errorContent.message} These trips may be out of date.`}
      actions={[errorContent.action]}
    />
  );
}

export function NoTrips(): ReactElement {
  const navigation = useNavigation();
  const errorContent = useCalendarErrorContent();
  const hasChecked = useCalendarStatus((status) => status.checkedAt !== null);

  if (errorContent) return <EmptyState icon="calendar" {...errorContent} />;
  if (!hasChecked) return <SkeletonCards label="Reading your calendar" />;
  return (
    <EmptyState
      icon="airplane"
      title="No trips found in this calendar"
      message="Trips appear here once your schedule syncs to it."
      action={{ label: "Change calendar", onPress: () => navigation.navigate("Calendar") }}
    />
  );
}

export function CheckCalendarButton({ now }: { now: Instant }): ReactElement {
  const checkedAt = useCalendarStatus((status) => status.checkedAt);
  const { mutate, isPending } = useMutation({ mutationFn: useServices().syncSchedule });
  const label = checkedAt ? `Checked ${formatTimeSince(checkedAt, now)}` : "Check now";

  return (
    <Touchable
      aria-label={`Check calendar. ${label}`}
      aria-busy={isPending}
      onPress={() => mutate()}
      style={styles.checkButton}
    >
      <Icon name="refresh" size={16} />
      <Text variant="caption" color="textSecondary">
        {isPending ? "Checking…" : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkButton: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
