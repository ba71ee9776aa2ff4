import { getChinaDate } from '@hoverbook/core/common/time';

/** The server's only source of time. Queries take it as a parameter instead of calling now(). */
export class Clock {
  getTimeMs(): number {
    return Date.now();
  }

  getDate(): Date {
    return new Date(this.getTimeMs());
  }

  /** The calendar date in Asia/Shanghai, as YYYY-MM-DD. */
  getToday(): string {
    return getChinaDate(this.getTimeMs());
  }
}
