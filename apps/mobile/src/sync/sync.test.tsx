import { screen, waitFor } from "@testing-library/react-native";

import { setNow } from "../../test/clock";
import { renderOnboardedApp, resumeApp } from "../../test/renderApp";
import { FIRE_AT, renderWithAlarm } from "../../test/renderWithAlarm";
import { buildSampleTripEvents } from "../../test/sampleTrip";
import { updateProfile } from "../features/profile/profileStore";
import { useCalendarStatus, useScheduleStore } from "../features/schedule/scheduleStore";
import { handleAlarmResponse, runBackgroundSync } from "./backgroundTasks";

it("restores an alarm that the system has lost at launch", async () => {
  const { devStore, restartApp, listAlarmTimes } = await renderWithAlarm();
  devStore.setState({ pendingAlarms: [] });

  await restartApp();

  await waitFor(() => expect(listAlarmTimes()).toEqual([FIRE_AT]));
});

it("reads the calendar once at launch", async () => {
  // Each read stores a new `unparsedEvents` array.
  const readResults = new Set();
  const unsubscribe = useCalendarStatus.subscribe(
    (status) => status.checkedAt && readResults.add(status.unparsedEvents),
  );

  await renderOnboardedApp();

  await screen.findAllByText("20° / 20°");
  unsubscribe();
  expect(readResults.size).toBe(1);
});

it("leaves the schedule's state identical when the calendar is unchanged", async () => {
  await renderOnboardedApp();
  const previousState = useScheduleStore.getState();

  await resumeApp();

  expect(useScheduleStore.getState()).toBe(previousState);
});

describe("the pack reminder", () => {
  it("is rewritten when the forecast arrives", async () => {
    const { devStore } = await renderOnboardedApp({ server: { weatherSample: { tempC: 10 } } });

    await waitFor(() =>
      expect(devStore.getState().pendingReminders).toMatchObject([
        { body: expect.stringMatching(/Bring: sweater, charger\.$/) },
      ]),
    );
  });

  it("is not sent again when a shorter lead puts it in the future", async () => {
    const { devStore } = await renderOnboardedApp();
    await waitFor(() => expect(devStore.getState().pendingReminders).toHaveLength(1));
    setNow("2027-02-09T02:00:00Z");

    updateProfile({ packLeadHours: 2 });
    await resumeApp();

    expect(devStore.getState().pendingReminders).toEqual([]);
  });

  it("is not cancelled while the system is a few minutes late in delivering it", async () => {
    const { devStore } = await renderOnboardedApp();
    await waitFor(() => expect(devStore.getState().pendingReminders).toHaveLength(1));

    await resumeApp("2027-02-09T00:10:00Z");

    expect(devStore.getState().pendingReminders).toHaveLength(1);
  });

  it("opens the trip's list from a cold start", async () => {
    const { devStore, launchApp } = await renderOnboardedApp();
    await screen.unmountAsync();
    devStore.setState({ openedLink: devStore.getState().pendingReminders[0].link });

    await launchApp();

    expect(await screen.findByText("One bag for Feb 9 – 11")).toBeOnTheScreen();
  });
});

describe("with the app closed", () => {
  async function startBackgroundProcess() {
    const app = await renderWithAlarm();
    await screen.unmountAsync();
    return { ...app, services: await app.restartProcess() };
  }

  it.each([
    [-40, "Report in Denver is earlier"],
    [120, "Report in Denver is later"],
  ])("notifies once when report moves by %i minutes", async (denverDelayMinutes, expectedTitle) => {
    const { devStore, services } = await startBackgroundProcess();
    devStore.setState({ calendarEvents: buildSampleTripEvents({ denverDelayMinutes }) });

    await runBackgroundSync(services);
    await runBackgroundSync(services);

    expect(devStore.getState().deliveredNotifications).toMatchObject([{ title: expectedTitle }]);
  });

  it("snoozes once for a repeated tap on the notification", async () => {
    const { devStore, services } = await startBackgroundProcess();
    const response = { alarmId: devStore.getState().pendingAlarms[0].id, action: "snooze" };
    setNow(FIRE_AT);

    await handleAlarmResponse(services, response);
    await handleAlarmResponse(services, response);

    expect(devStore.getState().pendingAlarms).toMatchObject([{ snoozeLabel: "Snooze 9 min · 2 left" }]);
  });
});
