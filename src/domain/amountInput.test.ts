import fc from 'fast-check';
import { POUNDS, RUPIAH } from '../../test/formats';
import { formatAmountInput, getAmountErrorMessage, parseAmount } from './amountInput';

test.each([
  ['12', 1200],
  ['12.', 1200],
  ['12.0', 1200],
  [' 12.00 ', 1200],
  ['12,00', 1200],
  ['012', 1200],
  ['£12', 1200],
  ['£ 12', 1200],
  ['12£', 1200],
  ['12,-', 1200],
  ['12.–', 1200],
  ['12/-', 1200],
  ['12.5', 1250],
  ['12,5', 1250],
  ['.5', 50],
  ['£.5', 50],
  ['19.99', 1999],
  ['0', 0],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1 200,50', 120_050],
  ['1\u202f200,50', 120_050],
  ['1’200.50', 120_050],
  ['9,999.99', 999_999],
  ['١٢٫٥', 1250],
  ['۱۲٫۵', 1250],
  ['१२.५', 1250],
  ['１２．５', 1250],
  ['12。5', 1250],
  ['\u200f12.50\u200e', 1250],
])('%j is amountMinor=%i', (input, amountMinor) => {
  expect(parseAmount(input, POUNDS)).toEqual({ amountMinor });
});

test.each([
  ['50.000', 'AMBIGUOUS'],
  ['1,200', 'AMBIGUOUS'],
  ['12.345', 'AMBIGUOUS'],
  ['', 'EMPTY'],
  ['  ', 'EMPTY'],
  ['£', 'EMPTY'],
  ['-5', 'NEGATIVE'],
  ['−5', 'NEGATIVE'],
  ['-£5', 'NEGATIVE'],
  ['£-5', 'NEGATIVE'],
  ['1e3', 'NOT_A_NUMBER'],
  ['abc', 'NOT_A_NUMBER'],
  ['.', 'NOT_A_NUMBER'],
  [',-', 'NOT_A_NUMBER'],
  ['12-', 'NOT_A_NUMBER'],
  ['$12', 'NOT_A_NUMBER'],
  ['50p', 'NOT_A_NUMBER'],
  ['10%', 'NOT_A_NUMBER'],
  ['12 50', 'NOT_A_NUMBER'],
  ['12..5', 'NOT_A_NUMBER'],
  ['1.200.50', 'NOT_A_NUMBER'],
  ['12,50.00', 'NOT_A_NUMBER'],
  ['0.125', 'TOO_MANY_DECIMALS'],
  ['12.3456', 'TOO_MANY_DECIMALS'],
  ['10000', 'TOO_LARGE'],
  ['10,000.00', 'TOO_LARGE'],
  ['99999999999999999999999', 'TOO_LARGE'],
])('%j is refused as %s', (input, errorCode) => {
  expect(parseAmount(input, POUNDS)).toEqual({ errorCode });
});

test.each([
  ['Rs', 'Rs 50', 5000],
  ['Rs', 'rs50', 5000],
  ['Rs', 'Rs.50', 5000],
  ['Rs', 'Rs. 50.50', 5050],
  ['Rs', 'Rs.50/-', 5000],
  ['Rs.', 'Rs.50', 5000],
  ['Rs.', 'Rs 50', 5000],
  ['kr', '50 kr.', 5000],
  ['kr', '50,- kr', 5000],
  ['kr.', '50 kr', 5000],
  ['R$', 'r$ 50,50', 5050],
  ['د.إ', '٥٠ د.إ', 5000],
  ['1', '150', 15_000],
])('with the symbol %s, %j is amountMinor=%i', (currencySymbol, input, amountMinor) => {
  expect(parseAmount(input, { ...POUNDS, currencySymbol })).toEqual({ amountMinor });
});

test.each([
  ['50.000', 50_000],
  ['50,000', 50_000],
  ['50000', 50_000],
  ['50 000', 50_000],
  ['Rp 50.000', 50_000],
  ['Rp. 50.000,-', 50_000],
  ['1,50,000', 150_000],
  ['999,999', 999_999],
])('in a whole-number currency, %j is amountMinor=%i', (input, amountMinor) => {
  expect(parseAmount(input, RUPIAH)).toEqual({ amountMinor });
});

test.each([
  ['12.50', 'NOT_WHOLE'],
  ['12.00', 'NOT_WHOLE'],
  ['50,000.00', 'NOT_WHOLE'],
  ['1.000.000', 'TOO_LARGE'],
])('in a whole-number currency, %j is refused as %s', (input, errorCode) => {
  expect(parseAmount(input, RUPIAH)).toEqual({ errorCode });
});

test('the text that a field starts with has no grouping separator', () => {
  expect(formatAmountInput(120_050, { ...POUNDS, decimalSeparator: ',' })).toBe('1200,50');
});

test('the text that a field starts with parses to the same amount', () => {
  const formatArbitrary = fc.record({
    currencySymbol: fc.constant('£'),
    currencyDecimalPlaces: fc.constantFrom(0, 2),
    decimalSeparator: fc.constantFrom('.', ',', '٫'),
  });

  fc.assert(
    fc.property(fc.nat(999_999), formatArbitrary, (amountMinor, format) => {
      expect(parseAmount(formatAmountInput(amountMinor, format), format)).toEqual({ amountMinor });
    }),
    { seed: 147, numRuns: 300 },
  );
});

test.each([
  [
    'AMBIGUOUS',
    'This could mean two amounts. Type thousands without a separator, like 1200, or use two decimals, like 12.50.',
  ],
  ['EMPTY', 'Enter an amount, like 12.50.'],
  ['NEGATIVE', 'The amount cannot be negative.'],
  ['NOT_A_NUMBER', 'Use digits only, like 12.50.'],
  ['TOO_MANY_DECIMALS', 'Use at most two decimals, like 12.50.'],
  [
    'TOO_LARGE',
    'The most you can enter is 9,999.99. For a currency without decimals, change Amounts in Settings.',
  ],
])('the message for %s names the cause', (errorCode, expectedMessage) => {
  expect(getAmountErrorMessage(errorCode, POUNDS)).toBe(expectedMessage);
});

test.each([
  ['NOT_WHOLE', 'Use a whole number. Your currency is set to have no decimals.'],
  ['TOO_LARGE', 'The most you can enter is 999,999.'],
])('in a whole-number currency, the message for %s names the cause', (errorCode, expected) => {
  expect(getAmountErrorMessage(errorCode, RUPIAH)).toBe(expected);
});
