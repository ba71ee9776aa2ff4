import { Clock } from '../src/platform/clock';

/** A running clock that a test can move. */
export class TestClock extends Clock {
  private offsetMs = 0;

  override getTimeMs() {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
  }

  setTime(isoTime: string) {
    this.offsetMs = Date.parse(isoTime) - Date.now();
  }
}
