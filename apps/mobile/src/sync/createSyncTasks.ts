import { DateTime } from "luxon";

import { loadSession } from "../features/account/sessionStore";
import { readCalendar } from "../features/schedule/readCalendar";
import type { Clients, SyncTasks } from "../platform/services";
import { createSerialTask } from "../storage/createSerialTask";
import { areStoresLoaded, loadStores, saveStores, useStorageStatus } from "../storage/persistedStore";
import { deleteOrphanedEdits } from "./deleteOrphanedEdits";
import { exchangeServerData } from "./exchangeServerData";
import { updateNotifications } from "./updateNotifications";

async function loadStoredData({ secureStorage, restoreQueries }: Clients): Promise<boolean> {
  if (!(await loadStores())) return false;
  await Promise.all([loadSession(secureStorage), restoreQueries()]);
  return true;
}

export function createSyncTasks(clients: Clients): SyncTasks {
  const runHydration = createSerialTask(async () => {
    if (areStoresLoaded()) return;
    const hasLoaded = await loadStoredData(clients).catch(() => false);
    useStorageStatus.setState({ loadState: hasLoaded ? "loaded" : "failed" });
  });

  async function hydrateState(): Promise<boolean> {
    await runHydration();
    return areStoresLoaded();
  }

  const syncNotifications = createSerialTask(async () => {
    if (!(await hydrateState())) return;
    await updateNotifications(clients, DateTime.utc());
    await saveStores();
  });

  const syncServerData = createSerialTask(() => exchangeServerData(clients, DateTime.utc()));

  const syncSchedule = createSerialTask(async () => {
    if (!(await hydrateState())) return;
    await readCalendar(clients.calendarReader, DateTime.utc());
    deleteOrphanedEdits();
    await syncNotifications();
    void syncServerData();
  });

  return { hydrateState, syncSchedule, syncNotifications, syncServerData };
}
