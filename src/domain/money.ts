import type { LocaleFormats } from './locale';
import type { Currency, CurrencyDecimalPlaces } from './settings';
import { isolateText, NO_BREAK_SPACE } from './text';

/** Limit of an hourly rate, a discount and an extra. */
export const MAX_AMOUNT_MINOR = 999_999;

export type MoneyFormat = Currency & Pick<LocaleFormats, 'decimalSeparator' | 'groupingSeparator'>;

export function getMinorUnitsPerMajor(decimalPlaces: CurrencyDecimalPlaces): number {
  return 10 ** decimalPlaces;
}

export function formatInteger(value: number, groupingSeparator: string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
}

/** Formats a non-negative amount without the currency symbol. */
export function formatAmount(amountMinor: number, format: MoneyFormat): string {
  const { currencyDecimalPlaces, decimalSeparator, groupingSeparator } = format;
  const minorPerMajor = getMinorUnitsPerMajor(currencyDecimalPlaces);
  const integerPart = formatInteger(Math.floor(amountMinor / minorPerMajor), groupingSeparator);
  if (currencyDecimalPlaces === 0) {
    return integerPart;
  }
  const fraction = String(amountMinor % minorPerMajor).padStart(currencyDecimalPlaces, '0');
  return integerPart + decimalSeparator + fraction;
}

export function prependSymbol(amountText: string, currencySymbol: string): string {
  const space = /[\p{L}\p{M}]$/u.test(currencySymbol) ? NO_BREAK_SPACE : '';
  return isolateText(currencySymbol) + space + amountText;
}

export function formatMoney(amountMinor: number, format: MoneyFormat): string {
  return prependSymbol(formatAmount(amountMinor, format), format.currencySymbol);
}
