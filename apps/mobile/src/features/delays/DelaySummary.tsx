import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import type { Schemas } from "../../api/types";
import { Banner, RetryLine, StatusLine, Text } from "../../design-system";
import { formatTimeSince } from "../../format/durations";
import type { Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { listDutyAirports, type Duty } from "../schedule/duties";
import { getCurrentPrograms, getDelayStatus, type DelayStatus } from "./delayStatus";
import { describeProgram, describeProgramEffect } from "./describeDelay";

const PROGRAM_LABELS = { ground_stop: "Ground stop", ground_delay: "Ground delay" };

interface DelaySummaryProps {
  duty: Duty;
  query: UseQueryResult<Schemas["DelayReport"]>;
  now: Instant;
}

/** A red banner for each program at the duty's airports, and one line for each other status. */
export function DelaySummary({ duty, query, now }: DelaySummaryProps): ReactElement {
  const formatter = useFormatter();
  const airports = listDutyAirports(duty);
  const programs = getCurrentPrograms(query.data, now);
  const joinAirports = (status: DelayStatus): string | undefined =>
    airports.filter((airport) => getDelayStatus(airport, programs) === status).join(", ") || undefined;
  const [clearAirports, uncheckedAirports, unsupportedAirports] = (["none", "unavailable", "unsupported"] as const).map(
    joinAirports,
  );

  return (
    <>
      {programs
        ?.filter(({ airport }) => airports.includes(airport))
        .map((program) => (
          <Banner
            key={program.type + program.airport}
            tone="alert"
            icon="warning"
            title={`${PROGRAM_LABELS[program.type]} at ${program.airport}`}
            message={describeProgram(program, formatter)}
          >
            <Text variant="caption" color="onAlert">
              {describeProgramEffect(program, duty.legs, now)}
            </Text>
          </Banner>
        ))}
      {clearAirports && (
        <StatusLine
          icon="checkmark-circle-outline"
          text={`No ground stop or ground delay at ${clearAirports}. Checked ${formatTimeSince(query.dataUpdatedAt, now)}.`}
        />
      )}
      {uncheckedAirports && query.isFetching && <StatusLine icon="time-outline" text="Checking for ground stops…" />}
      {uncheckedAirports && !query.isFetching && (
        <RetryLine text="Could not check for ground stops." onRetry={query.refetch} />
      )}
      {unsupportedAirports && (
        <StatusLine icon="globe-outline" text={`Ground stop data doesn't cover ${unsupportedAirports}.`} />
      )}
    </>
  );
}
