import { TICKS_PER_SECOND } from './motion';

const MAX_CATCH_UP_MS = 250;
/** Keeps a frame of exactly n ticks from rounding down to n - 1. */
const ROUNDING_TOLERANCE = 1e-6;

/** Converts frame timestamps to whole ticks, independent of the frame rate. */
export class TickClock {
  private previousTimeMs: number | null = null;
  private fractionalTicks = 0;

  consumeTicks(timeMs: number): number {
    const elapsedMs = timeMs - (this.previousTimeMs ?? timeMs);
    this.previousTimeMs = timeMs;
    this.fractionalTicks +=
      (Math.min(elapsedMs, MAX_CATCH_UP_MS) * TICKS_PER_SECOND) / 1000;
    const tickCount = Math.floor(this.fractionalTicks + ROUNDING_TOLERANCE);
    this.fractionalTicks -= tickCount;
    return tickCount;
  }

  /** Excludes the time until the next `consumeTicks` call. */
  suspendClock(): void {
    this.previousTimeMs = null;
  }
}
