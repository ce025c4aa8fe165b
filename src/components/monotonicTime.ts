// React Native provides this global, but its type definitions omit it.
declare const performance: { now: () => number };

/** Milliseconds for interface timing. Unlike the billing clock, it never jumps. */
export function getMonotonicTime(): number {
  return performance.now();
}
