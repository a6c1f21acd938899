import { DAY_MS, HOUR_MS, MINUTE_MS } from "../durations.ts";
import { deleteExpiredMessages } from "../modules/chat/deleteExpiredMessages.ts";
import { pollDelayFeed } from "../modules/delays/pollDelayFeed.ts";
import { grantRewards } from "../modules/rewards/grantRewards.ts";
import type { Job } from "./scheduler.ts";

export const PERIODIC_JOBS: Job[] = [
  { name: "poll_delay_feed", periodMs: MINUTE_MS, run: pollDelayFeed },
  { name: "delete_expired_messages", periodMs: HOUR_MS, run: deleteExpiredMessages },
  { name: "grant_rewards", periodMs: DAY_MS, run: grantRewards },
];
