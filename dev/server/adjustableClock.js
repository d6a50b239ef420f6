/** A clock that can be moved. It starts at `startAt`, and runs on unless `isFrozen`. */
export function createAdjustableClock({ startAt = Date.now(), isFrozen = false } = {}) {
  const readBaseTime = isFrozen ? () => 0 : Date.now;
  let offsetMs = 0;

  const now = () => readBaseTime() + offsetMs;

  function setTime(instant) {
    offsetMs = new Date(instant).getTime() - readBaseTime();
  }

  setTime(startAt);
  return { now, setTime };
}
