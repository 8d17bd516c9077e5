/** An ISO 8601 timestamp, or Unix milliseconds. */
export type Instant = string | number;

/** A clock that keeps ticking from the time that it was last set to. */
export const createClock = (start: Instant) => {
  let offsetMs = 0;
  const getNowMs = () => Date.now() + offsetMs;
  const setTime = (instant: Instant) => {
    offsetMs = new Date(instant).getTime() - Date.now();
  };
  setTime(start);

  return {
    getNowMs,
    setTime,
    advanceSeconds: (seconds: number) => {
      offsetMs += seconds * 1000;
    },
    /** Returns the ISO timestamp `hours` from now; negative for the past. */
    getInstantInHours: (hours: number) =>
      new Date(getNowMs() + hours * 3_600_000).toISOString(),
  };
};

export type Clock = ReturnType<typeof createClock>;
