import type { ReactElement } from "react";

import { ListRow, RowGroup, Sheet, Text, TextButton, useDisclosure } from "../../design-system";
import { formatWeekdayAndDate } from "../../format/dates";
import { formatCount, joinParts } from "../../format/text";
import { getDeviceTimeZone } from "../../platform/deviceTimeZone";
import { useCalendarStatus } from "./scheduleStore";
import type { ParseErrorCode } from "./types";

const MAX_TITLE_LENGTH = 120;

const CAUSES: Record<ParseErrorCode, string> = {
  unknown_airport: "An airport code isn't one that Nightstop knows",
  missing_flight: "It has a route but no flight number",
  missing_route: "It has a flight number but no route",
  missing_times: "It has no departure and arrival times",
  invalid_times: "Its dates or times don't add up",
  notes_too_long: "Its notes are over 20,000 characters",
};

export function UnparsedEventsLine(): ReactElement | null {
  const eventCount = useCalendarStatus((status) => status.unparsedEvents.length);
  const sheet = useDisclosure();
  if (eventCount === 0) return null;

  return (
    <>
      <TextButton
        variant="caption"
        color="textSecondary"
        label={`${formatCount(eventCount, "event")} not recognized`}
        onPress={sheet.open}
      />
      {sheet.isOpen && <UnparsedEventsSheet onClose={sheet.close} />}
    </>
  );
}

function UnparsedEventsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const unparsedEvents = useCalendarStatus((status) => status.unparsedEvents);

  return (
    <Sheet title="Not recognized" onClose={onClose}>
      <Text color="textSecondary">
        These look like flights but are in none of your trips. Check them against your company schedule.
      </Text>
      <RowGroup>
        {unparsedEvents.map(({ event, errorCode }, index) => {
          const date =
            Number.isFinite(Date.parse(event.startDate)) && formatWeekdayAndDate(event.startDate, getDeviceTimeZone());
          return (
            <ListRow
              key={index}
              title={event.title?.slice(0, MAX_TITLE_LENGTH) || "Untitled event"}
              subtitle={joinParts(date, CAUSES[errorCode])}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
