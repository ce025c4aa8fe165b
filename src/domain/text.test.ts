import {
  countVisibleCharacters,
  getNameKey,
  isolateText,
  normalizeName,
  normalizeNote,
} from './text';

test.each([
  [' Table  1 ', 'Table 1'],
  ['Table\u00a01', 'Table 1'],
  ['Table\n\t1', 'Table 1'],
  ['Ba\u0300n 1', 'B\u00e0n 1'],
  ['\u200fTable\u200b 1\u0000', 'Table 1'],
  ['Snoo\u00adker', 'Snooker'],
  ['👨\u200d👦', '👨\u200d👦'],
])('the name %j is stored as %j', (input, expectedName) => {
  expect(normalizeName(input)).toBe(expectedName);
});

test('a note is trimmed and keeps its line breaks', () => {
  expect(normalizeNote(' Two teas\nPays Friday\n')).toBe('Two teas\nPays Friday');
});

test.each([
  ['table 1', 'Table 1'],
  ['sam ', 'Sam'],
  ['SÜD', 'Süd'],
  ['Ba\u0300n 1', 'B\u00e0n 1'],
  ['STRASSE', 'Straße'],
  ['ΝΊΚΟΣ', 'Νίκος'],
  ['ismail', 'İsmail'],
  ["O'Neil", 'O’Neil'],
  ['ＶＩＰ １', 'VIP 1'],
])('%j and %j are the same name', (firstName, secondName) => {
  expect(getNameKey(firstName)).toBe(getNameKey(secondName));
});

test.each([
  ['Table 1', 'Table 10'],
  ['Sud', 'Süd'],
  ['Bàn', 'Bán'],
])('%j and %j are different names', (firstName, secondName) => {
  expect(getNameKey(firstName)).not.toBe(getNameKey(secondName));
});

test.each([
  ['Table 1', 'Table 1'],
  ['طاولة 1', '\u200e\u2068طاولة 1\u2069\u200e'],
  ['דני', '\u200e\u2068דני\u2069\u200e'],
])('isolateText wraps %j only if it has right-to-left characters', (text, expectedText) => {
  expect(isolateText(text)).toBe(expectedText);
});

test('countVisibleCharacters leaves out the marks of isolateText', () => {
  expect(countVisibleCharacters(isolateText('د.إ'))).toBe(3);
});
