import type { TableType } from './table';

export interface ReportDay {
  /** Local 'yyyy-MM-dd'. */
  day: string;
  revenueMinor: number;
}

export interface ReportTable {
  id: string;
  name: string;
  type: TableType;
  retired: boolean;
  utilisationPercent: number | null;
}

/** Percentages and the average are whole numbers, or null when their denominator is zero. */
export interface Report {
  sessionCount: number;
  revenueMinor: number;
  paidMinor: number;
  owedMinor: number;
  averageMinutes: number | null;
  revenueMinorByType: Record<TableType, number>;
  minutesByType: Record<TableType, number>;
  snookerRevenuePercent: number | null;
  snookerMinutesPercent: number | null;
  overallUtilisationPercent: number | null;
  days: ReportDay[];
  tables: ReportTable[];
}

/** Rounds half up. Both arguments are non-negative. */
export function divideRounded(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : Math.round(numerator / denominator);
}

export function calculatePercent(part: number, total: number): number | null {
  return divideRounded(100 * part, total);
}
