import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { create } from "zustand";

import { Column } from "./layout";

const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Hosts sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <BottomSheetModalProvider>
      <Column fill aria-hidden={useOpenSheetCount() > 0}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
