const DEFAULT_START_TIME = new Date(2027, 0, 12, 19, 0).getTime();

/** A clock that only moves when told to. Times are milliseconds since the epoch. */
export function createFakeClock(startTime = DEFAULT_START_TIME) {
  let currentTime = startTime;
  return {
    getTime: () => currentTime,
    advance(durationMs) {
      currentTime += durationMs;
    },
    setTime(time) {
      currentTime = time;
    },
  };
}
