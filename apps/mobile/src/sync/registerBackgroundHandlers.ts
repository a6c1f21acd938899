import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Services } from "../platform/services";
import { handleAlarmResponse, runBackgroundSync } from "./backgroundTasks";

const SYNC_TASK_NAME = "sync-schedule";
const MIN_SYNC_INTERVAL_MINUTES = 15;

/** Must run while the entry point loads, because the system can start the app without rendering it. */
export function registerBackgroundHandlers(services: Services): void {
  services.alarmScheduler.onResponse((response) => handleAlarmResponse(services, response));

  defineTask(SYNC_TASK_NAME, async () =>
    (await runBackgroundSync(services)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  void registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MIN_SYNC_INTERVAL_MINUTES });
}
