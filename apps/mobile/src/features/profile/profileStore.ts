import { getCalendars, getLocales } from "expo-localization";
import { z } from "zod";
import { useShallow } from "zustand/shallow";

import { createFormatter, type Formatter } from "../../format/formatter";
import { createPersistedStore } from "../../storage/persistedStore";
import { CREW_ROLES, LAUNCH_AIRLINE_CODE } from "./airlines";

export const SETTING_RANGES = {
  packLeadHours: { min: 1, max: 48 },
  wakeLeadMin: { min: 15, max: 180 },
  snoozeMin: { min: 1, max: 30 },
};

function buildRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

const profileSchema = z.object({
  /** Null until the first sign-in on this install. */
  crewId: z.string().nullable(),
  airline: z.string(),
  role: z.enum(CREW_ROLES),
  isOnboarded: z.boolean(),
  calendar: z.object({ id: z.string(), title: z.string() }).nullable(),
  /** The base, then a commuter's home airport. */
  homeAirports: z.array(z.string()),
  units: z.enum(["F", "C"]),
  distanceUnit: z.enum(["mi", "km"]),
  uses24HourClock: z.boolean(),
  packLeadHours: buildRangeSchema(SETTING_RANGES.packLeadHours),
  wakeLeadMin: buildRangeSchema(SETTING_RANGES.wakeLeadMin),
  snoozeMin: buildRangeSchema(SETTING_RANGES.snoozeMin),
  delayAlerts: z.boolean(),
  customPackingItems: z.array(z.string()),
});

export type Profile = z.infer<typeof profileSchema>;

const [locale] = getLocales();

export const useProfile = createPersistedStore({
  name: "profile",
  version: 1,
  schema: profileSchema,
  initialState: {
    crewId: null,
    airline: LAUNCH_AIRLINE_CODE,
    role: "pilot",
    isOnboarded: false,
    calendar: null,
    homeAirports: [],
    units: locale.temperatureUnit === "fahrenheit" ? "F" : "C",
    distanceUnit: locale.measurementSystem === "metric" ? "km" : "mi",
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    packLeadHours: 12,
    wakeLeadMin: 60,
    snoozeMin: 9,
    delayAlerts: true,
    customPackingItems: [],
  },
});

export function getProfile(): Profile {
  return useProfile.getState();
}

export function updateProfile(changes: Partial<Profile>): void {
  useProfile.setState(changes);
}

export function useFormatter(): Formatter {
  return createFormatter(
    useProfile(useShallow(({ units, distanceUnit, uses24HourClock }) => ({ units, distanceUnit, uses24HourClock }))),
  );
}
