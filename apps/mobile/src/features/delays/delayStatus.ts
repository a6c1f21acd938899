import type { Schemas } from "../../api/types";
import { getAirportCity } from "../../geo/airports";
import { getDurationMs, MINUTE_MS, type Instant } from "../../time/instant";

const MAX_REPORT_AGE_MS = 15 * MINUTE_MS;
const AUTHORITY_COUNTRIES = ["US", "PR", "VI", "GU", "MP", "AS"];

export type DelayProgram = Schemas["DelayProgram"];
export type DelayStatus = "active" | "none" | "unavailable" | "unsupported";

/** Returns the active programs, or null if `report` is missing, failed or too old to trust. */
export function getCurrentPrograms(report: Schemas["DelayReport"] | undefined, now: Instant): DelayProgram[] | null {
  const isCurrent =
    report?.status === "ok" && report.updatedAt !== null && getDurationMs(report.updatedAt, now) <= MAX_REPORT_AGE_MS;
  return isCurrent ? report.delayPrograms : null;
}

export function getDelayStatus(airport: string, programs: DelayProgram[] | null): DelayStatus {
  if (programs?.some((program) => program.airport === airport)) return "active";
  if (!AUTHORITY_COUNTRIES.includes(getAirportCity(airport).country)) return "unsupported";
  return programs ? "none" : "unavailable";
}
