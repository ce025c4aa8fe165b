import type { OpeningHours } from './openingHours';

export const ROUNDING_OPTIONS = [1, 5, 15] as const;
export type RoundingMinutes = (typeof ROUNDING_OPTIONS)[number];

export const DECIMAL_PLACES_OPTIONS = [2, 0] as const;
export type CurrencyDecimalPlaces = (typeof DECIMAL_PLACES_OPTIONS)[number];

export interface Currency {
  currencySymbol: string;
  currencyDecimalPlaces: CurrencyDecimalPlaces;
}

export interface Settings extends Currency {
  roundingMinutes: RoundingMinutes;
  openingHours: OpeningHours;
}
