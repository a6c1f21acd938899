import type { ReactElement } from "react";

import { Card, CardHeader, showToast, StatusLine } from "../../src/design-system";
import type { DelayProgram } from "../../src/features/delays/delayStatus";
import { listDutyAirports, listUpcomingDuties } from "../../src/features/schedule/duties";
import { useTrips } from "../../src/features/schedule/scheduleStore";
import type { Services } from "../../src/platform/services";
import { addMillis, HOUR_MS } from "../../src/time/instant";
import { useNow } from "../../src/time/useNow";
import type { DevStore } from "../devStore";
import { callDevRoute } from "../standIns/network";
import { OptionGroup } from "./OptionGroup";

export function DelayFeedCard({ services, devStore }: { services: Services; devStore: DevStore }): ReactElement {
  const now = useNow();
  const airports = listUpcomingDuties(useTrips(), now).slice(0, 1).flatMap(listDutyAirports);

  function setFeed(delayPrograms: DelayProgram[] | null): void {
    callDevRoute(devStore, "PUT", "/delay-feed", { delayPrograms }).then(
      () => services.queryClient.invalidateQueries({ queryKey: ["api", "delays"] }),
      (error: Error) => showToast(error.message),
    );
  }

  return (
    <Card>
      <CardHeader title="Delay feed" />
      <OptionGroup
        label="Start a ground stop"
        options={airports}
        onSelect={(airport) =>
          setFeed([
            {
              airport,
              type: "ground_stop",
              reason: "low ceilings",
              endAt: addMillis(now.startOf("hour"), 2 * HOUR_MS),
              averageDelayMinutes: null,
            },
          ])
        }
      />
      <OptionGroup
        label="Start a ground delay"
        options={airports}
        onSelect={(airport) =>
          setFeed([{ airport, type: "ground_delay", reason: "wind", endAt: null, averageDelayMinutes: 41 }])
        }
      />
      <OptionGroup
        label="Feed"
        options={["end all", "down"]}
        onSelect={(option) => setFeed(option === "down" ? null : [])}
      />
      <StatusLine
        icon="information-circle-outline"
        text="A push needs notification permission and a duty in progress, as in the “in flight” schedule."
      />
    </Card>
  );
}
