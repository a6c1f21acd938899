/** Monday 09:00 in Atlanta. The sample trip reports the next day at 07:05. */
export const START_TIME = "2027-02-08T14:00:00Z";

const getSystemTime = Date.now;

/** Moves the clock to `instant`, from where it keeps running. */
export function setNow(instant) {
  const offsetMs = Date.parse(instant) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}
