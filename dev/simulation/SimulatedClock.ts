import type { Clock, Unsubscribe } from '../../src/types/platform';

const TICK_INTERVAL_MS = 20;
const ADVANCE_STEP_MS = 500;
/** A longer delay, as in a hidden browser tab, is a suspension: its ticks are dropped. */
const MAX_CATCH_UP_MS = 2000;

/** Real time plus the time skipped by `advanceTime`. It drives the sensors and the GPS. */
export class SimulatedClock implements Clock {
  private readonly launchTimeMs: number;
  private readonly launchTimestampMs = performance.now();
  private skippedMs = 0;
  private readonly tickers = new Set<() => void>();

  constructor(launchTimeMs: number) {
    this.launchTimeMs = launchTimeMs;
  }

  getElapsedMs(): number {
    return performance.now() - this.launchTimestampMs + this.skippedMs;
  }

  getTimeMs(): number {
    return Math.round(this.launchTimeMs + this.getElapsedMs());
  }

  /** Calls `listener` soon and then every `intervalMs`, with the elapsed time of that tick. */
  subscribe(intervalMs: number, listener: (elapsedMs: number) => void): Unsubscribe {
    let nextTickMs = this.getElapsedMs();
    const emitDueTicks = (): void => {
      const elapsedMs = this.getElapsedMs();
      if (elapsedMs - nextTickMs > MAX_CATCH_UP_MS) nextTickMs = elapsedMs;
      for (; nextTickMs <= elapsedMs && this.tickers.has(emitDueTicks); nextTickMs += intervalMs) {
        listener(nextTickMs);
      }
    };
    const timer = setInterval(emitDueTicks, TICK_INTERVAL_MS);
    this.tickers.add(emitDueTicks);
    return () => {
      clearInterval(timer);
      this.tickers.delete(emitDueTicks);
    };
  }

  /** Delivers `durationMs` of samples and fixes as fast as the app consumes them. */
  async advanceTime(durationMs: number): Promise<void> {
    for (let advancedMs = 0; advancedMs < durationMs; advancedMs += ADVANCE_STEP_MS) {
      this.skippedMs += ADVANCE_STEP_MS;
      this.tickers.forEach((emitDueTicks) => emitDueTicks());
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  /** Moves the clock without delivering anything for that time. */
  skipTime(durationMs: number): void {
    this.skippedMs += durationMs;
  }
}
