import { createContext, use, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "./tokens";

const ColorsContext = createContext(lightColors);

/** Follows the system theme with one subscription for the whole app. */
export function ColorsProvider({ children }: { children: ReactNode }): ReactElement {
  return <ColorsContext value={useColorScheme() === "dark" ? darkColors : lightColors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}
