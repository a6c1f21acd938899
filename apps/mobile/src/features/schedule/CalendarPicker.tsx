import { useQuery } from "@tanstack/react-query";
import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";

import {
  Button,
  EmptyState,
  RadioRow,
  RowGroup,
  ScrollContent,
  SkeletonCards,
  Paragraph,
  StatusLine,
  type Action,
} from "../../design-system";
import { formatCount, joinParts } from "../../format/text";
import type { CalendarReader, DeviceCalendar, PermissionStatus } from "../../platform/interfaces";
import { useServices } from "../../platform/services";
import { updateProfile, useProfile } from "../profile/profileStore";
import { CalendarAccessPrompt } from "./CalendarAccessPrompt";
import { parseCalendar } from "./readCalendar";
import { listUpcomingTrips } from "./tripQueries";

interface CalendarOption extends DeviceCalendar {
  /** Null if the calendar could not be read. */
  tripCount: number | null;
}

async function countUpcomingTrips(calendarReader: CalendarReader, calendarId: string): Promise<number> {
  const now = DateTime.utc();
  const { trips, homeAirports } = await parseCalendar(calendarReader, calendarId, now);
  return listUpcomingTrips(trips, homeAirports, now).length;
}

async function loadCalendarOptions(
  calendarReader: CalendarReader,
): Promise<{ permission: PermissionStatus; options: CalendarOption[] }> {
  const permission = await calendarReader.getPermission();
  const calendars = permission === "granted" ? await calendarReader.listCalendars() : [];
  const options = await Promise.all(
    calendars.map(async (calendar) => ({
      ...calendar,
      tripCount: await countUpcomingTrips(calendarReader, calendar.id).catch(() => null),
    })),
  );
  return { permission, options: options.sort((a, b) => (b.tripCount ?? -1) - (a.tripCount ?? -1)) };
}

function formatTripCount(tripCount: number | null): string {
  if (tripCount === null) return "Couldn't be read";
  return tripCount === 0 ? "No trips" : formatCount(tripCount, "trip");
}

interface CalendarPickerProps {
  onSelected: () => void;
  /** Offered when there is no calendar to pick. */
  skipAction?: Action;
}

/** Asks for calendar access, then lists the phone's calendars with the most trips first. */
export function CalendarPicker({ onSelected, skipAction }: CalendarPickerProps): ReactElement {
  const { calendarReader } = useServices();
  const [selectedId, setSelectedId] = useState(useProfile((profile) => profile.calendar?.id));
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ["device", "calendars"],
    queryFn: () => loadCalendarOptions(calendarReader),
    staleTime: 0,
    gcTime: 0,
  });
  const selected = data?.options.find(({ id }) => id === selectedId) ?? data?.options[0];

  function selectCalendar({ id, title }: DeviceCalendar): void {
    updateProfile({ calendar: { id, title } });
    onSelected();
  }

  if (isPending)
    return (
      <ScrollContent>
        <SkeletonCards label="Looking for trips" />
      </ScrollContent>
    );

  if (!data || !selected) {
    return (
      <ScrollContent footer={skipAction && <Button variant="plain" {...skipAction} />}>
        {data && data.permission !== "granted" ? (
          <CalendarAccessPrompt isDenied={data.permission === "denied"} onRequested={refetch} />
        ) : (
          <EmptyState
            icon="calendar-clear"
            title={isError ? "Couldn't read your calendars" : "No calendars on this phone"}
            message="Turn on calendar sync in your crew scheduling app, then try again."
            action={{ label: "Try again", onPress: () => void refetch() }}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <ScrollContent footer={<Button label="Use this calendar" onPress={() => selectCalendar(selected)} />}>
      <Paragraph>Pick the calendar that your crew schedule syncs to.</Paragraph>
      <RowGroup>
        {data.options.map(({ id, title, sourceName, tripCount }) => (
          <RadioRow
            key={id}
            icon={tripCount ? "airplane" : "calendar-clear"}
            title={title}
            subtitle={joinParts(formatTripCount(tripCount), sourceName)}
            isChecked={id === selected.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </RowGroup>
      <StatusLine icon="lock-closed" text="Nightstop only reads this calendar. Your schedule stays on this phone." />
    </ScrollContent>
  );
}
