import { POUNDS, RUPIAH } from '../../test/formats';
import { formatMoney } from './money';

test.each([
  [0, '£0.00'],
  [5, '£0.05'],
  [920, '£9.20'],
  [99_999, '£999.99'],
  [23_999_976, '£239,999.76'],
  [12_345_678_900, '£123,456,789.00'],
])('amountMinor=%i is shown as %s', (amountMinor, expectedText) => {
  expect(formatMoney(amountMinor, POUNDS)).toBe(expectedText);
});

test.each([
  ['Rs', 'Rs\u00a0300.00'],
  ['zł', 'zł\u00a0300.00'],
  ['रु', 'रु\u00a0300.00'],
  ['R$', 'R$300.00'],
  ['₹', '₹300.00'],
])('the symbol %s is followed by a space only if it ends in a letter', (currencySymbol, text) => {
  expect(formatMoney(30_000, { ...POUNDS, currencySymbol })).toBe(text);
});

test("an amount uses the device's separators", () => {
  const format = { ...POUNDS, decimalSeparator: ',', groupingSeparator: '.' };

  expect(formatMoney(120_050, format)).toBe('£1.200,50');
});

test('a whole-number currency has no decimals', () => {
  expect(formatMoney(38_333, RUPIAH)).toBe('Rp\u00a038,333');
});

test('a right-to-left symbol is isolated from the digits', () => {
  expect(formatMoney(1200, { ...POUNDS, currencySymbol: 'د.إ' })).toBe(
    '\u200e\u2068د.إ\u2069\u200e\u00a012.00',
  );
});
