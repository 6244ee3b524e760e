/** Timers fire only through `advance`; `wallOffsetMs` sets the wall clock without touching them. */
export function createFakeClock() {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let elapsedMs = 0;
  const clock = {
    wallOffsetMs: 0,
    getTimeMs: (): number => Date.now() + clock.wallOffsetMs,
    schedule(callback: () => void, delayMs: number) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs: number) {
      elapsedMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueMs <= elapsedMs && timers.delete(timer)) timer.callback();
      }
    },
  };
  return clock;
}
