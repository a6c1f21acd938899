import type { ColorName, GradientName, IconName } from "../../design-system";
import type { WeatherCondition, WeatherSample } from "./samples";

export interface ConditionStyle {
  label: string;
  icon: IconName;
  color: ColorName;
  gradient: GradientName;
}

export type Sky = Pick<WeatherSample, "condition" | "isDay">;

const RAIN = { icon: "rainy", color: "precipitation", gradient: "rain" } as const;
const SNOW = { icon: "snow", color: "precipitation", gradient: "night" } as const;
const CLOUD = { icon: "cloud", color: "textSecondary", gradient: "overcast" } as const;

const CONDITION_STYLES: Record<WeatherCondition, ConditionStyle> = {
  clear: { label: "Clear", icon: "sunny", color: "sun", gradient: "clear" },
  mostly_clear: { label: "Mostly clear", icon: "sunny", color: "sun", gradient: "clear" },
  partly_cloudy: { label: "Partly cloudy", icon: "partly-sunny", color: "sun", gradient: "clear" },
  overcast: { label: "Overcast", ...CLOUD },
  fog: { label: "Fog", ...CLOUD },
  drizzle: { label: "Drizzle", ...RAIN },
  freezing_drizzle: { label: "Freezing drizzle", ...RAIN },
  light_rain: { label: "Light rain", ...RAIN },
  rain: { label: "Rain", ...RAIN },
  heavy_rain: { label: "Heavy rain", ...RAIN },
  freezing_rain: { label: "Freezing rain", ...RAIN },
  showers: { label: "Showers", ...RAIN },
  snow: { label: "Snow", ...SNOW },
  snow_showers: { label: "Snow showers", ...SNOW },
  thunderstorms: { label: "Thunderstorms", ...RAIN, icon: "thunderstorm" },
};

const UNKNOWN_STYLE: ConditionStyle = { ...CLOUD, label: "Sky unknown", icon: "thermometer-outline" };

export function getConditionStyle({ condition, isDay }: Sky): ConditionStyle {
  // A newer server can send a condition that this version does not list.
  const style = (condition && CONDITION_STYLES[condition]) ?? UNKNOWN_STYLE;
  if (isDay !== false || style.color !== "sun") return style;
  return {
    ...style,
    icon: style.icon === "sunny" ? "moon" : "cloudy-night",
    color: "textSecondary",
    gradient: "night",
  };
}

function isPrecipitating(sky: Sky): boolean {
  return getConditionStyle(sky).color === "precipitation";
}

/** Returns the most frequent precipitation if it lasts two hours or more, else the most frequent daytime sky. */
export function summarizeSky(samples: Sky[]): Sky {
  const wetSamples = samples.filter(isPrecipitating);
  const daylightSamples = samples.filter(({ isDay }) => isDay !== false);
  const drySamples = daylightSamples.length > 0 ? daylightSamples : samples;
  const hourCounts = new Map<WeatherCondition, number>();
  for (const { condition } of wetSamples.length >= 2 ? wetSamples : drySamples) {
    if (condition) hourCounts.set(condition, (hourCounts.get(condition) ?? 0) + 1);
  }

  const [mostFrequent] = [...hourCounts].sort(([, a], [, b]) => b - a);
  return { condition: mostFrequent?.[0] ?? null, isDay: daylightSamples.length > 0 };
}
