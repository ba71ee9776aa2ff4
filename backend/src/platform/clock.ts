/** The server's only source of time. Queries take it as a parameter instead of calling now(). */
export class Clock {
  getTimeMs(): number {
    return Date.now();
  }

  getDate(): Date {
    return new Date(this.getTimeMs());
  }
}
