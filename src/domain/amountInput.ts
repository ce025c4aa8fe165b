import { convertToAsciiDigits } from './digits';
import { formatAmount, getMinorUnitsPerMajor, MAX_AMOUNT_MINOR, type MoneyFormat } from './money';
import { normalizeName } from './text';

export type AmountErrorCode =
  | 'AMBIGUOUS'
  | 'EMPTY'
  | 'NEGATIVE'
  | 'NOT_A_NUMBER'
  | 'NOT_WHOLE'
  | 'TOO_LARGE'
  | 'TOO_MANY_DECIMALS';

export type AmountResult = { amountMinor: number } | { errorCode: AmountErrorCode };

const NUMBER_CHARACTERS = /^[\d., ]*$/;
/** Groups of three, or Indian groups of two before the last, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;
/** Splits at the last dot or comma. */
const INTEGER_AND_FRACTION = /^(.*)([.,])(\d*)$/;
/** The dot of "Rs.50" belongs to the symbol; read as a decimal point it would give 0.50. */
const ABBREVIATION_DOT = /([\p{L}\p{M}/])\./gu;
/** "12,-", "12.–" and "12/-" are written for a whole amount. */
const WHOLE_AMOUNT_SUFFIX = /(\d)[.,/][-–]$/;

function normalizeAmountText(text: string): string {
  return convertToAsciiDigits(normalizeName(text))
    .replace(ABBREVIATION_DOT, '$1')
    .replace(/[٫．。]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[٬'’]/g, ' ')
    .toLowerCase();
}

function removeSymbol(text: string, symbol: string): string {
  // A symbol may itself consist of number characters, so a plain number is left as typed.
  if (NUMBER_CHARACTERS.test(text)) {
    return text;
  }
  if (text.startsWith(symbol)) {
    return text.slice(symbol.length).trim();
  }
  return text.endsWith(symbol) ? text.slice(0, -symbol.length).trim() : text;
}

function parseInteger(text: string): number | null {
  return /^\d*$/.test(text) || GROUPED_INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

function parseNumber(text: string, format: MoneyFormat): AmountResult {
  const decimalPlaces = format.currencyDecimalPlaces;
  const minorPerMajor = getMinorUnitsPerMajor(decimalPlaces);
  if (decimalPlaces > 0 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return { errorCode: 'AMBIGUOUS' };
  }
  const wholeNumber = parseInteger(text);
  if (wholeNumber !== null) {
    return { amountMinor: wholeNumber * minorPerMajor };
  }
  const [, integerText = '', separator, fraction = ''] = INTEGER_AND_FRACTION.exec(text) ?? [];
  const integerPart = parseInteger(integerText);
  if (separator === undefined || integerPart === null || integerText.includes(separator)) {
    return { errorCode: 'NOT_A_NUMBER' };
  }
  if (fraction.length > decimalPlaces) {
    return { errorCode: decimalPlaces === 0 ? 'NOT_WHOLE' : 'TOO_MANY_DECIMALS' };
  }
  return { amountMinor: integerPart * minorPerMajor + Number(fraction.padEnd(decimalPlaces, '0')) };
}

/** Accepts either separator in any locale, because a decimal keypad may offer only one of them. */
export function parseAmount(input: string, format: MoneyFormat): AmountResult {
  const symbol = normalizeAmountText(format.currencySymbol);
  const text = removeSymbol(normalizeAmountText(input), symbol).replace(WHOLE_AMOUNT_SUFFIX, '$1');
  if (text === '') {
    return { errorCode: 'EMPTY' };
  }
  if (/^[-−–]/.test(text)) {
    return { errorCode: 'NEGATIVE' };
  }
  if (!NUMBER_CHARACTERS.test(text) || !/\d/.test(text)) {
    return { errorCode: 'NOT_A_NUMBER' };
  }
  const result = parseNumber(text, format);
  const isTooLarge = 'amountMinor' in result && result.amountMinor > MAX_AMOUNT_MINOR;
  return isTooLarge ? { errorCode: 'TOO_LARGE' } : result;
}

/** The text that a field starts with. Ungrouped, so that editing one digit keeps it valid. */
export function formatAmountInput(amountMinor: number, format: MoneyFormat): string {
  return formatAmount(amountMinor, { ...format, groupingSeparator: '' });
}

export function getAmountErrorMessage(errorCode: AmountErrorCode, format: MoneyFormat): string {
  const example = formatAmountInput(1250, format);
  const limit = `The most you can enter is ${formatAmount(MAX_AMOUNT_MINOR, format)}.`;
  const messages: Record<AmountErrorCode, string> = {
    AMBIGUOUS: `This could mean two amounts. Type thousands without a separator, like 1200, or use two decimals, like ${example}.`,
    EMPTY: `Enter an amount, like ${example}.`,
    NEGATIVE: 'The amount cannot be negative.',
    NOT_A_NUMBER: `Use digits only, like ${example}.`,
    NOT_WHOLE: 'Use a whole number. Your currency is set to have no decimals.',
    TOO_LARGE:
      format.currencyDecimalPlaces === 0
        ? limit
        : `${limit} For a currency without decimals, change Amounts in Settings.`,
    TOO_MANY_DECIMALS: `Use at most two decimals, like ${example}.`,
  };
  return messages[errorCode];
}
