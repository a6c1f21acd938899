import type { ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routeParams";
import { CalendarPicker } from "../schedule/CalendarPicker";

export function CalendarScreen({ navigation }: ScreenProps<"Calendar">): ReactElement {
  return <CalendarPicker onSelected={() => navigation.goBack()} />;
}
