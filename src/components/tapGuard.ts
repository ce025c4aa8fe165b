import { createContext } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  /** Milliseconds. The origin differs between a touch and a screen reader's activation. */
  time: number;
  /** A stepper, where every tap counts. */
  isRepeatable: boolean;
}

/** Returns whether to act on the tap. */
export type TapGuard = (tap: Tap) => boolean;

function isSecondTap(previous: Tap, tap: Tap): boolean {
  if (Math.abs(tap.time - previous.time) >= DOUBLE_TAP_INTERVAL_MS) {
    return false;
  }
  if (tap.controlId === previous.controlId) {
    return !tap.isRepeatable;
  }
  return Math.hypot(tap.x - previous.x, tap.y - previous.y) <= DOUBLE_TAP_RADIUS;
}

/**
 * Rejects the second tap of a double tap, on the same control or on whichever one has appeared at
 * that position. Quick taps on different parts of the screen all pass.
 */
export function createTapGuard(): TapGuard {
  let previousTap: Tap | null = null;
  return (tap) => {
    if (previousTap && isSecondTap(previousTap, tap)) {
      return false;
    }
    previousTap = tap;
    return true;
  };
}

export const TapGuardContext = createContext<TapGuard>(createTapGuard());
