import { POUNDS } from '../../test/formats';
import {
  createAmountSchema,
  createCountSchema,
  currencySymbolSchema,
  noteSchema,
  playerNameSchema,
  tableNameSchema,
} from './fieldSchemas';

function getMessages(schema, input) {
  return schema.safeParse(input).error?.issues.map((issue) => issue.message);
}

describe.each([
  ['table name', 30, tableNameSchema],
  ['player name', 30, playerNameSchema],
  ['note', 200, noteSchema],
  ['currency symbol', 3, currencySymbolSchema],
])('a %s of at most %i characters', (_, maxLength, schema) => {
  test('counts an emoji as one character', () => {
    expect(schema.parse('🎱'.repeat(maxLength))).toBe('🎱'.repeat(maxLength));
  });

  test('is counted after trimming and NFC', () => {
    expect(schema.parse(` ${'e\u0301'.repeat(maxLength)} `)).toBe('\u00e9'.repeat(maxLength));
  });

  test('is refused with one more character', () => {
    expect(getMessages(schema, 'a'.repeat(maxLength + 1))).toEqual([
      `Use ${maxLength} characters or fewer.`,
    ]);
  });
});

test.each([
  ['table name', tableNameSchema, 'Enter a name.'],
  ['currency symbol', currencySymbolSchema, 'Enter a symbol, like £ or Rs.'],
])('a blank %s is refused', (_, schema, expectedMessage) => {
  expect(getMessages(schema, ' \u200b ')).toEqual([expectedMessage]);
});

test.each([
  ['player name', playerNameSchema],
  ['note', noteSchema],
])('a blank %s is stored as empty', (_, schema) => {
  expect(schema.parse('  ')).toBe('');
});

test.each([
  ['', 0],
  [' 7 ', 7],
  ['007', 7],
  ['١٢', 12],
  ['999', 999],
])('the count %j is %i', (input, expectedCount) => {
  expect(createCountSchema(999, 'Invalid.').parse(input)).toBe(expectedCount);
});

test.each(['1000', '-1', '1.5', '1e2', '1 2', 'two'])('the count %j is refused', (input) => {
  expect(getMessages(createCountSchema(999, 'Invalid.'), input)).toEqual(['Invalid.']);
});

test('an empty required amount is refused', () => {
  expect(getMessages(createAmountSchema(POUNDS), '')).toEqual(['Enter an amount, like 12.50.']);
});

test('an empty optional amount is zero', () => {
  expect(createAmountSchema(POUNDS, { isOptional: true }).parse('')).toBe(0);
});

test('an invalid optional amount is refused', () => {
  const schema = createAmountSchema(POUNDS, { isOptional: true });

  expect(getMessages(schema, '-5')).toEqual(['The amount cannot be negative.']);
});
