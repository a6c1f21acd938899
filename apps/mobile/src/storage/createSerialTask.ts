/**
 * Wraps `runTask` so that runs never overlap. Calls made during a run share one further run,
 * so each caller's promise covers a run that started after the call.
 */
export function createSerialTask(runTask: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return runTask();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
