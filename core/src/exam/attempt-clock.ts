import { MINUTE_MS, SECOND_MS } from '../common/time';

// An open app reads the clock every second, so a longer gap means it was closed or suspended.
const MAX_OPEN_GAP_MS = 5 * SECOND_MS;
const MAX_CLOCK_DRIFT_MS = SECOND_MS;

/** An attempt's own time: the device's clock, except that it never runs backwards. */
export interface AttemptClock {
  startMs: number;
  deadlineMs: number;
  /** The attempt's time at the latest reading. */
  observedMs: number;
  /** The total by which the device's clock has been set back since the start. */
  offsetMs: number;
}

export function startClock(durationMin: number, deviceTimeMs: number): AttemptClock {
  return {
    startMs: deviceTimeMs,
    deadlineMs: deviceTimeMs + durationMin * MINUTE_MS,
    observedMs: deviceTimeMs,
    offsetMs: 0,
  };
}

/** `elapsedMs` is the monotonic time since the previous reading, or 0 after a restart. */
export function advanceClock(
  clock: AttemptClock,
  deviceTimeMs: number,
  elapsedMs: number,
): AttemptClock {
  const wallTimeMs = deviceTimeMs + clock.offsetMs;
  const expectedMs = clock.observedMs + Math.round(elapsedMs);
  const isSetBack = wallTimeMs < Math.max(clock.observedMs, expectedMs - MAX_CLOCK_DRIFT_MS);
  const observedMs = isSetBack ? expectedMs : wallTimeMs;
  return { ...clock, observedMs, offsetMs: observedMs - deviceTimeMs };
}

export function getRemainingMs({ deadlineMs, observedMs }: AttemptClock): number {
  return Math.max(0, deadlineMs - observedMs);
}

/** Whether the deadline passed between two readings without the app being open. */
export function hasExpired(previous: AttemptClock, current: AttemptClock): boolean {
  return (
    getRemainingMs(current) === 0 && current.observedMs - previous.observedMs > MAX_OPEN_GAP_MS
  );
}
