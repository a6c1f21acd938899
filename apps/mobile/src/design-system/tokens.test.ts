import { darkColors, gradients, lightColors, tones } from "./tokens";

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ["text", "textSecondary", "primary", "warning", "error", "precipitation"];
const COLOR_PAIRS = [
  ...["background", "surface", "surfaceVariant"].flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(tones).filter((tone) => tone !== tones.onGradient),
  { foreground: "text", background: "surfaceSelected" },
  { foreground: "onPrimary", background: "primary" },
  { foreground: "onError", background: "error" },
  { foreground: "onAccent", background: "accent" },
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s theme", (_name, colors) => {
  it.each(COLOR_PAIRS)("has sufficient contrast for $foreground on $background", ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(Object.values(gradients).flat())("has sufficient contrast for secondary text on gradient stop %s", (stop) => {
  expect(getContrastRatio(lightColors.onGradientSecondary, stop)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
