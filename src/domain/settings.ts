import type { OpeningHours } from './openingHours';

export const ROUNDING_OPTIONS = [1, 5, 15] as const;
export type RoundingMinutes = (typeof ROUNDING_OPTIONS)[number];

export type CurrencyDecimalPlaces = 0 | 2;

export interface Currency {
  currencySymbol: string;
  currencyDecimalPlaces: CurrencyDecimalPlaces;
}

export interface Settings extends Currency {
  roundingMinutes: RoundingMinutes;
  openingHours: OpeningHours;
}
