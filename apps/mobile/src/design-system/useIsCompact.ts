import { useWindowDimensions } from "react-native";

/** True on small phones, where a screen's main action would otherwise need scrolling. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 375 || height < 700;
}
