import type { TextStyle } from "react-native";

export const lightColors = {
  background: "#F8F5EE",
  backgroundTransparent: "#F8F5EE00",
  surface: "#FFFFFF",
  surfaceVariant: "#F0EBDF",
  surfaceSelected: "#FFFFFF",
  divider: "#E4DECF",
  text: "#1C2430",
  textSecondary: "#556070",
  primary: "#2D3FB5",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E4E8FC",
  onPrimaryContainer: "#21308F",
  success: "#166A45",
  successContainer: "#DEF2E6",
  warning: "#835000",
  warningContainer: "#FDEDCB",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FCE6E3",
  sun: "#E8961A",
  precipitation: "#1F68B8",
  mapWater: "#D5E2F0",
  mapLand: "#F6F1E4",
  mapBoundary: "#D9D1BD",
  mapUrbanArea: "#ECE4D0",
  mapRoad: "#FFFFFF",

  // The same in both themes.
  alert: "#B3261E",
  onAlert: "#FFFFFF",
  accent: "#FFD166",
  onAccent: "#2B1D00",
  onGradient: "#FFFFFF",
  onGradientSecondary: "#EEF2FF",
  gradientHighlight: "rgba(255, 255, 255, 0.14)",
  gradientShade: "rgba(8, 12, 40, 0.28)",
  scrim: "rgba(10, 13, 22, 0.55)",
  transparent: "transparent",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: "#12161D",
  backgroundTransparent: "#12161D00",
  surface: "#1C222C",
  surfaceVariant: "#272F3B",
  surfaceSelected: "#414C5E",
  divider: "#313A47",
  text: "#F0ECE2",
  textSecondary: "#A9B2C0",
  primary: "#A9B7FF",
  onPrimary: "#111A54",
  primaryContainer: "#283270",
  onPrimaryContainer: "#DDE2FF",
  success: "#7FD9A8",
  successContainer: "#15372A",
  warning: "#FFC961",
  warningContainer: "#3E2E0C",
  error: "#FFB4AB",
  onError: "#5A0A05",
  errorContainer: "#4A1714",
  sun: "#FFC14D",
  precipitation: "#82BDFA",
  mapWater: "#0D1422",
  mapLand: "#222B3A",
  mapBoundary: "#364257",
  mapUrbanArea: "#2A3446",
  mapRoad: "#46546E",
};

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** The colors of chips, banners and badges. */
export const tones = {
  neutral: { background: "surfaceVariant", foreground: "text" },
  muted: { background: "surfaceVariant", foreground: "textSecondary" },
  primary: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  success: { background: "successContainer", foreground: "success" },
  warning: { background: "warningContainer", foreground: "warning" },
  error: { background: "errorContainer", foreground: "error" },
  alert: { background: "alert", foreground: "onAlert" },
  onGradient: { background: "gradientShade", foreground: "onGradient" },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const gradients = {
  night: ["#101743", "#2A3A9C", "#5A52AB"],
  clear: ["#0B4F9E", "#1368B8", "#1670C0"],
  overcast: ["#2F3B4E", "#4A5A72", "#59677E"],
  rain: ["#14304A", "#255273", "#35688A"],
} as const;

export type GradientName = keyof typeof gradients;

export const temperatureGradients = {
  cold: ["#5B8DEF", "#5BC8D8"],
  mild: ["#5BC8D8", "#F2CF5B"],
  warm: ["#F2CF5B", "#F08A3C"],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, input: 16, banner: 24, card: 28, sheet: 32, capsule: 999 };

export const sizes = { touchTarget: 44, button: 52, tabBar: 64, cardPadding: 20 };

export const durationsMs = { press: 150, transition: 250 };

export const shadows = {
  card: "0 2px 10px rgba(20, 24, 34, 0.05)",
  floating: "0 8px 24px rgba(10, 13, 22, 0.18)",
};

export const typography = {
  clock: { fontFamily: "Lexend_300Light", fontSize: 84, lineHeight: 100, letterSpacing: -2 },
  figure: { fontFamily: "Lexend_300Light", fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  display: { fontFamily: "Lexend_600SemiBold", fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: "Lexend_600SemiBold", fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: "Lexend_600SemiBold", fontSize: 17, lineHeight: 22 },
  metric: {
    fontFamily: "Inter_600SemiBold",
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.5,
    fontVariant: ["tabular-nums"],
  },
  body: { fontFamily: "Inter_400Regular", fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: "Inter_600SemiBold", fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: "Inter_600SemiBold",
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
