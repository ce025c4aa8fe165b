import { currencyFormSchema, isDeleteConfirmation } from './settingsForm';

test.each([
  ['£', '£'],
  [' Rs ', 'Rs'],
  ['CHF', 'CHF'],
])('currencyFormSchema stores "%s" as "%s"', (currencySymbol, expected) => {
  expect(currencyFormSchema.parse({ currencySymbol })).toEqual({ currencySymbol: expected });
});

test.each([
  [' ', 'Enter a symbol, like £ or Rs.'],
  ['EURO', 'Use 3 characters or fewer.'],
])('currencyFormSchema rejects "%s" at its field', (currencySymbol, message) => {
  expect(currencyFormSchema.safeParse({ currencySymbol }).error.issues).toMatchObject([
    { path: ['currencySymbol'], message },
  ]);
});

test.each(['DELETE', 'DELETE ', 'Delete'])('isDeleteConfirmation accepts "%s"', (text) => {
  expect(isDeleteConfirmation(text)).toBe(true);
});

test.each(['', 'DELET', 'DEL ETE', 'DELETE ALL'])('isDeleteConfirmation rejects "%s"', (text) => {
  expect(isDeleteConfirmation(text)).toBe(false);
});
