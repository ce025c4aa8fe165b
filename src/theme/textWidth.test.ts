import { getFittedFontSize } from './textWidth';

test.each([
  ['£9.20', 288, 40],
  ['£9.20', Infinity, 40],
  ['Rp 23,999,976', 288, 36],
  ['£239,999.76', 100, 15],
  ['\u2068£\u2069239,999.76', 100, 15],
])('%s in %d points gets font size %i of at most 40', (text, availableWidth, expected) => {
  expect(getFittedFontSize(text, availableWidth, 40)).toBe(expected);
});

test('a text narrower than minWidthEm gets the font size for minWidthEm', () => {
  expect(getFittedFontSize('£9.20', 100, 40, 5)).toBe(20);
});
