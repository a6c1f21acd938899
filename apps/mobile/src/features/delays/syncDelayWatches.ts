import type { DateTime } from "luxon";
import { z } from "zod";
import { shallow } from "zustand/shallow";

import type { Clients } from "../../platform/services";
import { createPersistedStore } from "../../storage/persistedStore";
import { getProfile } from "../profile/profileStore";
import { getTrips } from "../schedule/scheduleStore";
import { buildDelayWatches } from "./buildDelayWatches";

const useDelayWatchStore = createPersistedStore({
  name: "delayWatches",
  version: 1,
  schema: z.object({
    /** The token under which the server may hold watches. Watches have no account, so only this can delete them. */
    pushToken: z.string().nullable(),
    /** The watches that the server has acknowledged, as JSON. */
    acknowledgedJson: z.string().nullable(),
  }),
  initialState: { pushToken: null, acknowledgedJson: null },
});

/** Records that a request is about to change the watches. It can take effect without its response arriving. */
function markUnacknowledged(pushToken: string): void {
  const state = { pushToken, acknowledgedJson: null };
  if (!shallow(useDelayWatchStore.getState(), state)) useDelayWatchStore.setState(state);
}

export async function deleteDelayWatches({ api }: Clients): Promise<void> {
  const { pushToken } = useDelayWatchStore.getState();
  if (pushToken === null) return;

  markUnacknowledged(pushToken);
  await api.DELETE("/delaywatch", { body: { pushToken } });
  useDelayWatchStore.setState({ pushToken: null });
}

export async function syncDelayWatches(clients: Clients, now: DateTime<true>): Promise<void> {
  const isEnabled = getProfile().delayAlerts && (await clients.notificationScheduler.getPermission()) === "granted";
  const watches = isEnabled ? buildDelayWatches(getTrips(), now) : [];
  if (watches.length === 0) return deleteDelayWatches(clients);

  const { pushToken, platform } = await clients.push.register();
  if (pushToken !== useDelayWatchStore.getState().pushToken) await deleteDelayWatches(clients);
  const json = JSON.stringify(watches);
  if (json === useDelayWatchStore.getState().acknowledgedJson) return;

  markUnacknowledged(pushToken);
  await clients.api.PUT("/delaywatch", { body: { pushToken, platform, watches } });
  useDelayWatchStore.setState({ acknowledgedJson: json });
}
