import { useState, type ReactElement } from "react";
import { z } from "zod";

import { TextField } from "../../src/design-system";
import type { CalendarEvent } from "../../src/platform/interfaces";

const textSchema = z.string().nullable().default(null);

const eventsSchema = z.array(
  z.object({
    id: z.string(),
    title: textSchema,
    notes: textSchema,
    location: textSchema,
    startDate: z.string(),
    endDate: z.string(),
    allDay: z.boolean().default(false),
    timeZone: textSchema,
  }),
);

const pastedSchema = z.union([eventsSchema, z.object({ events: eventsSchema }).transform(({ events }) => events)]);

/** Accepts a JSON array of calendar events, or a whole calendar fixture. */
export function PastedEventsField({ onPaste }: { onPaste: (events: CalendarEvent[]) => void }): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function parseEvents(json: string): void {
    try {
      onPaste(pastedSchema.parse(JSON.parse(json)));
      setErrorMessage(undefined);
    } catch {
      setErrorMessage("Expected a JSON array of events with id, title, startDate and endDate.");
    }
  }

  return (
    <TextField
      label="Calendar events as JSON"
      placeholder="Paste events or a fixture"
      errorMessage={errorMessage}
      onChangeText={parseEvents}
    />
  );
}
