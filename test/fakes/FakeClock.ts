import type { Clock } from '../../src/services/services';

/** Moves only when a test moves it, independently of Jest's timers. */
export class FakeClock implements Clock {
  private timeMs: number;

  /** A `timestamp` without an offset is local time. */
  constructor(timestamp: string) {
    this.timeMs = new Date(timestamp).getTime();
  }

  getNow(): Date {
    return new Date(this.timeMs);
  }

  advanceSeconds(seconds: number): void {
    this.timeMs += seconds * 1000;
  }
}
