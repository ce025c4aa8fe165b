import type { RoundingMinutes } from './settings';
import { MINUTE_MS } from './time';

export const MIN_SPLIT_COUNT = 2;
export const MAX_SPLIT_COUNT = 8;

export interface ChargeInput {
  playedMs: number;
  rateMinor: number;
  roundingMinutes: RoundingMinutes;
}

export interface Charge {
  billedMinutes: number;
  chargeMinor: number;
}

export function calculateCharge({ playedMs, rateMinor, roundingMinutes }: ChargeInput): Charge {
  // Under one minute bills one minute at every rounding.
  const billedMinutes =
    playedMs < MINUTE_MS
      ? 1
      : Math.ceil(playedMs / (roundingMinutes * MINUTE_MS)) * roundingMinutes;
  // Math.round rounds a non-negative half up, and a half is exact in floating point.
  return { billedMinutes, chargeMinor: Math.round((billedMinutes * rateMinor) / 60) };
}

export function getAmountDueMinor(bill: { chargeMinor: number; adjustmentMinor: number }): number {
  return bill.chargeMinor + bill.adjustmentMinor;
}

/** Returns shareCount shares that sum to amountMinor, the larger ones first. */
export function splitAmount(amountMinor: number, shareCount: number): number[] {
  const shareMinor = Math.floor(amountMinor / shareCount);
  const remainderMinor = amountMinor % shareCount;
  return Array.from({ length: shareCount }, (_, index) =>
    index < remainderMinor ? shareMinor + 1 : shareMinor,
  );
}
