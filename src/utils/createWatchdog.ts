export interface Watchdog {
  /** Starts the timeout anew, also after it has expired. */
  reset(): void;
  stop(): void;
}

/** Calls `onTimeout` when `timeoutMs` passes without a call of `reset`. */
export function createWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
  let timer = setTimeout(onTimeout, timeoutMs);
  return {
    reset() {
      clearTimeout(timer);
      timer = setTimeout(onTimeout, timeoutMs);
    },
    stop: () => clearTimeout(timer),
  };
}
