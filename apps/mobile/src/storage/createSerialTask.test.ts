import { createSerialTask } from "./createSerialTask";

it("follows a run with one more for all the calls made during it", async () => {
  const events = [];
  const runTask = createSerialTask(async () => {
    events.push("start");
    await new Promise(setImmediate);
    events.push("end");
  });
  runTask();
  await Promise.resolve();

  await Promise.all([runTask(), runTask(), runTask()]);

  expect(events).toEqual(["start", "end", "start", "end"]);
});

it("runs again after a failure", async () => {
  const runTask = createSerialTask(jest.fn().mockRejectedValueOnce(new Error("Failed")).mockResolvedValue(undefined));
  await runTask().catch(() => undefined);

  await expect(runTask()).resolves.toBeUndefined();
});
