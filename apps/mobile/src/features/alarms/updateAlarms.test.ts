import { buildAlarm, buildTrip, parseInstant } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { indexAlarmTargets } from "./alarmTargets";
import { postponeAlarm, updateAlarms } from "./updateAlarms";

function toDenverInstant(time) {
  return new Date(`2027-02-10T${time}-07:00`).toISOString().replace(".000", "");
}

function updateAlarm(alarm, { report = "07:00", tripId = "trip-1", wakeLeadMin = 60, now = START_TIME } = {}) {
  const targetsById = indexAlarmTargets(
    [buildTrip({ id: tripId, inbound: { reportAt: toDenverInstant(report) } })],
    ["ATL"],
  );
  return updateAlarms([alarm], targetsById, wakeLeadMin, parseInstant(now))[0];
}

it("moves van and alarm by as much as report moves earlier", () => {
  expect(updateAlarm(buildAlarm(), { report: "06:20" })).toMatchObject({
    vanAt: toDenverInstant("05:35"),
    fireAt: toDenverInstant("04:35"),
  });
});

it("moves the alarm once for repeated reads of the same earlier report", () => {
  const moved = updateAlarm(buildAlarm(), { report: "06:20" });

  expect(updateAlarm(moved, { report: "06:20" })).toBe(moved);
});

it("keeps the alarm when report moves later", () => {
  expect(updateAlarm(buildAlarm(), { report: "10:00" })).toEqual(buildAlarm());
});

it("moves nothing when report goes from 07:00 to 10:00 to 07:30", () => {
  expect(updateAlarm(updateAlarm(buildAlarm(), { report: "10:00" }), { report: "07:30" })).toEqual(buildAlarm());
});

it("keeps the alarm when the calendar is empty", () => {
  expect(updateAlarms([buildAlarm()], new Map(), 60, parseInstant(START_TIME))).toEqual([buildAlarm()]);
});

it("rings now when the moved alarm is past and departure is ahead", () => {
  expect(updateAlarm(buildAlarm(), { report: "06:00", now: toDenverInstant("05:00") }).fireAt).toBe(
    toDenverInstant("05:00:05"),
  );
});

it("does not ring for an earlier report after departure", () => {
  const alarm = buildAlarm({ state: "done" });

  expect(updateAlarm(alarm, { report: "06:00", now: toDenverInstant("08:30") })).toBe(alarm);
});

it("follows the earlier report of a trip that replaced its own in the same city", () => {
  expect(updateAlarm(buildAlarm(), { tripId: "trip-2", report: "06:00" })).toMatchObject({
    id: "trip-2-layover",
    fireAt: toDenverInstant("04:15"),
  });
});

it("moves a reroute's alarm whose van would miss the report that the calendar adds", () => {
  const alarm = buildAlarm({ id: "trip-1-end", reportAt: null });

  expect(updateAlarm(alarm, { report: "06:00" }).vanAt).toBe(toDenverInstant("05:15"));
});

it("applies a changed wake lead", () => {
  expect(updateAlarm(buildAlarm(), { wakeLeadMin: 45 }).fireAt).toBe(toDenverInstant("05:30"));
});

it("keeps the alarm when a changed wake lead would put it in the past", () => {
  expect(updateAlarm(buildAlarm(), { wakeLeadMin: 180, now: toDenverInstant("04:00") })).toEqual(buildAlarm());
});

it("keeps an alarm's own lead when the profile's changes", () => {
  expect(updateAlarm(buildAlarm({ customLeadMin: 60 }), { wakeLeadMin: 45 }).fireAt).toBe(toDenverInstant("05:15"));
});

it("does not ring again for a user who has dismissed it and taken the van", () => {
  const alarm = buildAlarm({ state: "done" });

  expect(updateAlarm(alarm, { report: "06:55", now: toDenverInstant("07:40") })).toBe(alarm);
});

it("stays with its own report when an earlier duty takes over its target's ID", () => {
  const [, target] = indexAlarmTargets([buildTrip()], ["ATL"]).values();
  const targets = [
    { ...target, reportAt: "2027-02-09T14:00:00Z" },
    { ...target, id: "second-duty" },
  ];

  const alarms = updateAlarms(
    [buildAlarm()],
    new Map(targets.map((item) => [item.id, item])),
    60,
    parseInstant(START_TIME),
  );

  expect(alarms).toEqual([buildAlarm({ id: "second-duty" })]);
});

it("attaches to the end of a trip that has lost its next leg", () => {
  const trip = { id: "trip-1", legs: buildTrip().legs.slice(0, 1), layovers: [] };

  const alarms = updateAlarms([buildAlarm()], indexAlarmTargets([trip], ["ATL"]), 60, parseInstant(START_TIME));

  expect(alarms).toEqual([buildAlarm({ id: "trip-1-end" })]);
});

it("postpones a snoozed alarm to its full lead, with its snoozes restored", () => {
  const snoozed = buildAlarm({ state: "snoozed", snoozeCount: 3, fireAt: toDenverInstant("05:42") });

  expect(postponeAlarm(snoozed, toDenverInstant("11:00"), 60)).toMatchObject({
    fireAt: toDenverInstant("09:15"),
    snoozeCount: 0,
  });
});
