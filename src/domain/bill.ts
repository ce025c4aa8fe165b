import { calculateCharge, getAmountDueMinor, type Charge } from './charge';
import { DomainError } from './errors';
import type { RunningSession } from './session';
import { getPlayedMs, getStopTimes, type SessionTimes } from './sessionClock';
import type { RoundingMinutes } from './settings';
import { applyTimesEdit, type TimesEdit } from './timesEdit';

/** What a bill is calculated from before any edit. A FinishedSession is one. */
export interface BillBasis extends SessionTimes {
  /** Start of the pause that the session was stopped in, or null. */
  pausedAt: number | null;
  rateMinor: number;
  roundingMinutes: RoundingMinutes;
}

export interface BillEdit extends TimesEdit {
  adjustmentMinor: number;
}

export interface Bill extends Omit<BillBasis, 'pausedAt'>, Charge {
  adjustmentMinor: number;
}

export function getStopBasis(
  session: RunningSession,
  stoppedAt: number,
  roundingMinutes: RoundingMinutes,
): BillBasis {
  const { pausedAt, rateMinor } = session;
  return { ...getStopTimes(session, stoppedAt), pausedAt, rateMinor, roundingMinutes };
}

/** The forms preview with this function and the database stores its result, so the two agree. */
export function calculateBill(basis: BillBasis, edit: BillEdit, currentTime: number): Bill {
  const { rateMinor, roundingMinutes } = basis;
  const { startedAt, endedAt, pausedMs } = applyTimesEdit(basis, edit, currentTime);
  if (basis.pausedAt !== null && endedAt > basis.endedAt) {
    throw new DomainError(
      'END_AFTER_PAUSE',
      `endedAt=${endedAt} is after pausedAt=${basis.pausedAt}`,
    );
  }
  const times = { startedAt, endedAt, pausedMs };
  const charge = calculateCharge({ playedMs: getPlayedMs(times), rateMinor, roundingMinutes });
  const { adjustmentMinor } = edit;
  const bill = { ...times, ...charge, rateMinor, roundingMinutes, adjustmentMinor };
  if (getAmountDueMinor(bill) < 0) {
    throw new DomainError(
      'DISCOUNT_EXCEEDS_CHARGE',
      `adjustmentMinor=${adjustmentMinor} exceeds chargeMinor=${charge.chargeMinor}`,
    );
  }
  return bill;
}

/** True if `bill` has a discount, an extra, or times that differ from those of `basis`. */
export function isBillAdjusted(basis: BillBasis, bill: Bill): boolean {
  const timeFields = ['startedAt', 'endedAt', 'pausedMs'] as const;
  return bill.adjustmentMinor !== 0 || timeFields.some((field) => bill[field] !== basis[field]);
}
