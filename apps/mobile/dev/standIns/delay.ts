import type { DevStore } from "../devStore";

const SLOW_RESPONSE_MS = 5_000;

/** Waits five seconds if the mode under `key` is "slow", or for as long as it is "stalled". */
export function waitForMode(devStore: DevStore, key: "networkMode" | "calendarMode" | "billingMode"): Promise<void> {
  const mode = devStore.getState()[key];
  if (mode === "slow") return new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  if (mode !== "stalled") return Promise.resolve();

  return new Promise((resolve) => {
    const unsubscribe = devStore.subscribe((state) => {
      if (state[key] === "stalled") return;
      unsubscribe();
      resolve();
    });
  });
}
