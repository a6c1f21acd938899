import { parseInstant } from "../../test/builders";
import { START_TIME } from "../../test/clock";
import { reconcileNotifications } from "./reconcileNotifications";

const NOW = parseInstant(START_TIME);
const REQUEST = { id: "a", fireAt: "2027-02-09T00:00:00Z", title: "Title", body: "Body" };
const DUE_REQUEST = { ...REQUEST, fireAt: START_TIME };

function createScheduler(pending) {
  const calls = [];
  return {
    calls,
    listPending: async () => pending,
    schedule: jest.fn(async ({ id }) => calls.push(`schedule ${id}`)),
    cancel: async (id) => calls.push(`cancel ${id}`),
  };
}

it.each([
  ["changes nothing when the system holds the plan", [REQUEST], [{ ...REQUEST }], []],
  ["schedules a missing request", [], [REQUEST], ["schedule a"]],
  ["cancels a request that is not planned", [REQUEST], [], ["cancel a"]],
  ["replaces a changed request", [REQUEST], [{ ...REQUEST, body: "New" }], ["cancel a", "schedule a"]],
  ["leaves a ringing request", [DUE_REQUEST], [{ ...DUE_REQUEST, body: "New" }], []],
  ["never schedules a past time", [], [DUE_REQUEST], []],
])("%s", async (_description, pending, planned, expectedCalls) => {
  const scheduler = createScheduler(pending);

  await reconcileNotifications(scheduler, planned, NOW);

  expect(scheduler.calls).toEqual(expectedCalls);
});

it("schedules the other requests when one is refused", async () => {
  const scheduler = createScheduler([]);
  scheduler.schedule.mockRejectedValueOnce(new Error("Refused"));

  await expect(reconcileNotifications(scheduler, [REQUEST, { ...REQUEST, id: "b" }], NOW)).rejects.toThrow("Refused");

  expect(scheduler.calls).toEqual(["schedule b"]);
});
