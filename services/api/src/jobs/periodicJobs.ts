import { MINUTE_MS } from "../durations.ts";
import { pollDelayFeed } from "../modules/delays/pollDelayFeed.ts";
import type { Job } from "./scheduler.ts";

export const PERIODIC_JOBS: Job[] = [{ name: "poll_delay_feed", periodMs: MINUTE_MS, run: pollDelayFeed }];
