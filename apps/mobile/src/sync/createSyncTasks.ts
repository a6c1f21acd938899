import { DateTime } from "luxon";

import { syncServerData } from "./syncServerData";
import { loadSession } from "../features/account/sessionStore";
import { readCalendar } from "../features/schedule/readCalendar";
import type { Clients, SyncTasks } from "../platform/services";
import { createSerialTask } from "../storage/createSerialTask";
import { loadStores, saveStores, useStorageStatus } from "../storage/persistedStore";

function isLoaded(): boolean {
  return useStorageStatus.getState().loadState === "loaded";
}

async function loadStoredData({ secureStorage, restoreQueries }: Clients): Promise<boolean> {
  if (!(await loadStores())) return false;
  await Promise.all([loadSession(secureStorage), restoreQueries()]);
  return true;
}

export function createSyncTasks(clients: Clients): SyncTasks {
  const runHydration = createSerialTask(async () => {
    if (isLoaded()) return;
    const hasLoaded = await loadStoredData(clients).catch(() => false);
    useStorageStatus.setState({ loadState: hasLoaded ? "loaded" : "failed" });
  });

  async function hydrateState(): Promise<boolean> {
    await runHydration();
    return isLoaded();
  }

  const runServerSync = createSerialTask(() => syncServerData(clients, DateTime.utc()));

  const syncSchedule = createSerialTask(async () => {
    if (!(await hydrateState())) return;
    await readCalendar(clients.calendarReader, DateTime.utc());
    await saveStores();
    void runServerSync();
  });

  return { hydrateState, syncSchedule };
}
