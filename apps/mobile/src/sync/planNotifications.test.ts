import { buildAlarm, buildTrip, buildWeather, parseInstant } from "../../test/builders";
import { START_TIME } from "../../test/clock";
import { addMillis, DAY_MS } from "../time/instant";
import { planNotifications } from "./planNotifications";

const PROFILE = {
  units: "F",
  distanceUnit: "mi",
  uses24HourClock: true,
  packLeadHours: 12,
  snoozeMin: 9,
  customPackingItems: [],
};

function buildPlan({ now = START_TIME, ...input }) {
  return planNotifications({
    alarms: [],
    trips: [buildTrip()],
    weatherByAirport: {},
    profile: PROFILE,
    now: parseInstant(now),
    ...input,
  });
}

function buildDailyTrips(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTrip({ id: `trip-${index}`, outbound: { reportAt: addMillis(START_TIME, (index + 1) * DAY_MS) } }),
  );
}

function buildDailyAlarms(count) {
  return Array.from({ length: count }, (_, index) =>
    buildAlarm({ id: `alarm-${index}`, fireAt: addMillis(START_TIME, (index + 1) * DAY_MS) }),
  );
}

describe("pack reminder", () => {
  it.each([
    ["the stated report", "2027-02-09T11:00:00Z", "2027-02-08T23:00:00Z"],
    ["one hour before departure", undefined, "2027-02-09T03:00:00Z"],
  ])("is planned once, the lead before %s", (_description, reportAt, expectedFireAt) => {
    const { reminders } = buildPlan({ trips: [buildTrip({ outbound: { reportAt } })] });

    expect(reminders.map(({ fireAt }) => fireAt)).toEqual([expectedFireAt]);
  });

  it("states high, low and items in the user's units", () => {
    const weather = buildWeather({ getSample: (time) => ({ tempC: time < "2027-02-10" ? 18 : 10 }) });

    const [reminder] = buildPlan({ weatherByAirport: { DEN: weather } }).reminders;

    expect(reminder.body).toBe("Denver: high 64°F, low 50°F. Bring: sweater, charger.");
  });

  it("says when there is no forecast yet", () => {
    expect(buildPlan({}).reminders[0].body).toMatch(/^No forecast yet for Denver/);
  });

  it("is not planned when its time has passed", () => {
    expect(buildPlan({ now: "2027-02-09T03:00:00Z" }).reminders).toEqual([]);
  });
});

describe("the limit of 64 pending notifications", () => {
  it("holds with 40 trips and 80 alarms", () => {
    const { alarms, reminders } = buildPlan({ trips: buildDailyTrips(40), alarms: buildDailyAlarms(80) });

    expect(alarms.reduce((total, alarm) => total + alarm.notificationCount, reminders.length)).toBe(64);
  });

  it("leaves the nearest alarm every repeat", () => {
    const { alarms } = buildPlan({ trips: buildDailyTrips(40), alarms: buildDailyAlarms(80).reverse() });

    expect(alarms[0]).toMatchObject({ id: "alarm-0", notificationCount: 8 });
  });

  it("fills the remainder with the nearest reminders", () => {
    const { reminders } = buildPlan({ trips: buildDailyTrips(40), alarms: buildDailyAlarms(41) });

    expect(reminders.map(({ id }) => id)).toEqual(["trip-0", "trip-1"]);
  });
});

it.each([
  [{}, "Snooze 9 min · 3 left"],
  [{ fireAt: "2027-02-10T13:10:00Z" }, "Snooze 9 min · rings after the van"],
  [{ snoozeCount: 3 }, null],
])("labels the snooze of an alarm with %j as %j", (overrides, expectedLabel) => {
  expect(buildPlan({ alarms: [buildAlarm(overrides)] }).alarms[0].snoozeLabel).toBe(expectedLabel);
});
