import { LRUCache } from "lru-cache";

import type { Dependencies } from "../../dependencies.ts";
import { MINUTE_MS } from "../../durations.ts";
import { ApiError } from "../../plugins/errors.ts";

const MAX_KEY_COUNT = 50_000;

export interface EventRateLimiter {
  /** Throws `rate_limited` if `key` has exceeded its limit for the current minute. */
  countEvent(key: string): void;
}

export function createEventRateLimiter({ clock, config }: Dependencies): EventRateLimiter {
  const windows = new LRUCache<string, { endMs: number; eventCount: number }>({ max: MAX_KEY_COUNT });

  return {
    countEvent(key) {
      const nowMs = clock.now().getTime();
      let window = windows.get(key);
      if (!window || window.endMs <= nowMs) {
        window = { endMs: nowMs + MINUTE_MS, eventCount: 0 };
        windows.set(key, window);
      }

      window.eventCount += 1;
      if (window.eventCount > config.WRITE_LIMIT_PER_MINUTE) {
        throw new ApiError("rate_limited", "Too many requests. Try again in 1 minute.");
      }
    },
  };
}
