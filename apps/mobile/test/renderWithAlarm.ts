import { waitFor } from "@testing-library/react-native";

import { setDenverAlarm } from "./interactions";
import { renderOnboardedApp } from "./renderApp";

/** 05:30 in Denver, for a 06:30 van and a 07:15 report. */
export const FIRE_AT = "2027-02-10T12:30:00Z";

/** Launches the app on Trips with the Denver alarm set. */
export async function renderWithAlarm() {
  const app = await renderOnboardedApp();
  await setDenverAlarm("06:30");
  await waitFor(() => expect(app.listAlarmTimes()).toEqual([FIRE_AT]));
  await app.restartApp();
  return app;
}
