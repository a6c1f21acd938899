import { MINUTE_MS } from "../../durations.ts";
import { parseDelayFeed, type DelaySnapshot } from "./parseDelayFeed.ts";

const DEFAULT_TIMEOUT_MS = 8_000;

/** An older snapshot means that delays could not be checked. */
export const MAX_SNAPSHOT_AGE_MS = 15 * MINUTE_MS;

export interface DelayFeed {
  fetchSnapshot(): Promise<DelaySnapshot>;
}

/** Reads the airport status XML document at `url`. */
export function createHttpDelayFeed(url: string, timeoutMs = DEFAULT_TIMEOUT_MS): DelayFeed {
  return {
    async fetchSnapshot() {
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`The delay feed responded with status ${response.status}`);
      return parseDelayFeed(await response.text());
    },
  };
}
