import type { Clock } from "../src/clock.ts";
import type { DelayFeed } from "../src/modules/delays/delayFeed.ts";
import type { DelayProgram } from "../src/modules/delays/schemas.ts";

export interface FakeDelayFeed extends DelayFeed {
  /** Sets the active programs. Null makes the feed fail. */
  setPrograms(programs: DelayProgram[] | null): void;
}

export function createFakeDelayFeed(clock: Clock): FakeDelayFeed {
  let delayPrograms: DelayProgram[] | null = [];

  return {
    setPrograms(programs) {
      delayPrograms = programs;
    },
    fetchSnapshot() {
      if (!delayPrograms) return Promise.reject(new Error("The fake delay feed is set to fail"));
      return Promise.resolve({ updatedAt: clock.now().toISOString(), delayPrograms });
    },
  };
}
