import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Chip, EmptyState, RetryLine, Screen, ScrollContent } from "../../design-system";
import { formatDate, formatWeekdayAndDate } from "../../format/dates";
import { formatTimeUntil } from "../../format/durations";
import { formatCount, joinParts } from "../../format/text";
import { getAirport } from "../../geo/airports";
import { isBefore, type Instant } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { DelaySummary } from "../delays/DelaySummary";
import { useDelayReport } from "../delays/useDelayReport";
import { useFormatter } from "../profile/profileStore";
import { getReportTime, listDutyAirports, listUpcomingDuties, type Duty } from "../schedule/duties";
import { useTrips } from "../schedule/scheduleStore";
import { getForecastAvailabilityTime } from "../weather/layoverForecast";
import { isWeatherStale } from "../weather/samples";
import { WeatherFooter } from "../weather/WeatherFooter";
import { useWeather } from "../weather/weatherQuery";
import { AirportBriefingCard } from "./AirportBriefingCard";
import { buildBriefing } from "./buildBriefing";

export function BriefingScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [duty] = listUpcomingDuties(useTrips(), now);
  const availableAt = duty && getForecastAvailabilityTime(duty.legs[0].departAt);
  if (duty && availableAt && !isBefore(now, availableAt)) return <DutyBriefing duty={duty} now={now} />;

  return (
    <Screen title="Briefing">
      <ScrollContent>
        <EmptyState
          icon="partly-sunny"
          title="No duty coming up"
          message={
            availableAt
              ? `Your next duty is beyond the forecast. Its briefing starts ${formatDate(availableAt, "UTC")}.`
              : "Your briefing appears here once your calendar has a trip."
          }
          action={{ label: "See your trips", onPress: () => navigation.navigate("Tabs", { screen: "Trips" }) }}
        />
      </ScrollContent>
    </Screen>
  );
}

function DutyBriefing({ duty, now }: { duty: Duty; now: Instant }): ReactElement {
  const { formatAsOf } = useFormatter();
  const { weatherByAirport, isLoading, refetch } = useWeather(listDutyAirports(duty));
  const delayQuery = useDelayReport();
  const briefings = buildBriefing(duty, weatherByAirport);
  const { timeZone } = getAirport(duty.legs[0].from);
  const reportAt = getReportTime(duty.legs[0]);
  const [oldestFetchedAt] = briefings.flatMap(({ weather }) => weather?.fetchedAt ?? []).sort();
  const isOutdated = !isLoading && briefings.some(({ weather }) => !weather || isWeatherStale(weather, now));

  return (
    <Screen
      title="Briefing"
      subtitle={joinParts(
        formatWeekdayAndDate(reportAt, timeZone),
        formatCount(duty.legs.length, "leg"),
        oldestFetchedAt && formatAsOf(oldestFetchedAt, timeZone, now),
      )}
      accessory={
        <Chip
          tone="primary"
          label={
            isBefore(now, reportAt)
              ? `${duty.legs[0].reportAt ? "Report" : "Est. report"} in ${formatTimeUntil(reportAt, now)}`
              : "On duty"
          }
        />
      }
    >
      <ScrollContent onRefresh={() => Promise.all([refetch(), delayQuery.refetch()])}>
        <DelaySummary duty={duty} query={delayQuery} now={now} />
        {isOutdated && (
          <RetryLine
            text={oldestFetchedAt ? "This weather isn't up to date." : "Couldn't load the weather."}
            onRetry={refetch}
          />
        )}
        {briefings.map((briefing) => (
          <AirportBriefingCard key={briefing.airport} briefing={briefing} isLoading={isLoading} now={now} />
        ))}
        <WeatherFooter weatherByAirport={weatherByAirport} />
      </ScrollContent>
    </Screen>
  );
}
