import { DAY_MS } from "../../durations.ts";
import type { Rewards } from "./schemas.ts";

export const QUALIFYING_AGE_MS = 7 * DAY_MS;
export const CREDITS_PER_MONTH = 3;
export const REWARD_YEAR_MS = 365 * DAY_MS;
const MAX_MONTHS_PER_YEAR = 6;

export interface RewardTotals {
  qualifyingCount: number;
  pendingCount: number;
  monthsGranted: number;
  monthsGrantedInLastYear: number;
}

function countUnspentCredits({ qualifyingCount, monthsGranted }: RewardTotals): number {
  return qualifyingCount - monthsGranted * CREDITS_PER_MONTH;
}

/** Credits beyond the yearly limit are kept, and become months when the limit allows. */
export function countGrantableMonths(totals: RewardTotals): number {
  const earnedMonthCount = Math.floor(countUnspentCredits(totals) / CREDITS_PER_MONTH);
  return Math.min(earnedMonthCount, MAX_MONTHS_PER_YEAR - totals.monthsGrantedInLastYear);
}

export function buildRewards(totals: RewardTotals): Rewards {
  const { monthsGrantedInLastYear, ...counts } = totals;
  return {
    ...counts,
    progressCount: Math.min(countUnspentCredits(totals), CREDITS_PER_MONTH),
    isYearlyLimitReached: monthsGrantedInLastYear >= MAX_MONTHS_PER_YEAR,
  };
}
