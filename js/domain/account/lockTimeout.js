export const LOCK_TIMEOUT_MS = 60_000;
// Network time corrections move the wall clock by less than this.
const CLOCK_TOLERANCE_MS = 2000;

/**
 * Returns whether the app must lock after being inactive from `start` to `end`. Both are `{wallMs, monotonicMs}`.
 *
 * Neither clock is sufficient: anyone can set the wall clock back, and the monotonic clock stops while the device
 * sleeps. A wall clock that advanced less than the monotonic one was set back, which locks the app.
 */
export function hasLockTimedOut(start, end) {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs >= LOCK_TIMEOUT_MS || wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
}
