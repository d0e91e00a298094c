import type { Clock } from '../../server/src/adapters/clock';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  private timeMs: number;

  constructor(startTime: Date | string) {
    this.timeMs = new Date(startTime).getTime();
  }

  now(): Date {
    return new Date(this.timeMs);
  }

  setTime(time: Date | string): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceSeconds(seconds: number): void {
    this.timeMs += Math.round(seconds * 1000);
  }
}
